import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { CharacterBody } from '../../assets/character/CharacterBody';
import { FACES } from '../../assets/character/faces';
import { TOOLS } from '../../assets/character/tools';

/** Hayani. expression, tool and cap are keys of FACES, TOOLS and illustrationColors. */
export function CharacterView({ size = 160, expression = 'idle', tool, cap = 'mint' }) {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 200 200">
                <G strokeLinecap="round" strokeLinejoin="round">
                    {TOOLS[tool]}
                    <CharacterBody cap={cap} />
                    {FACES[expression]}
                </G>
            </Svg>
        </View>
    );
}
