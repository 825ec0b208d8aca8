import { G } from 'react-native-svg';
import { CharacterBody } from '../character/CharacterBody';
import { FACES } from '../character/faces';
import { TOOLS } from '../character/tools';

function drawCharacter(expression, cap, tool) {
    return (
        <G transform="translate(-8 -8) scale(0.54)">
            {TOOLS[tool]}
            <CharacterBody cap={cap} />
            {FACES[expression]}
        </G>
    );
}

export const CHARACTER_STICKERS = {
    'hayani-happy': drawCharacter('happy', 'mint'),
    'hayani-love': drawCharacter('loving', 'pink'),
    'hayani-crying': drawCharacter('crying', 'sky'),
    'hayani-sleepy': drawCharacter('sleepy', 'lavender'),
    'hayani-angry': drawCharacter('angry', 'coral'),
    'hayani-checkup': drawCharacter('idle', 'mint', 'mirror'),
    'hayani-study': drawCharacter('worried', 'gold', 'book'),
    'hayani-crown': drawCharacter('happy', 'sky', 'crown'),
};
