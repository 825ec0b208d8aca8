// The character without a face or tool, on a 200 × 200 canvas.
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';

export function CharacterBody({ cap }) {
    return (
        <G>
            <Ellipse cx={100} cy={187} rx={52} ry={7} fill={palette.outline} opacity={0.1} />
            <G fill={palette.white} stroke={palette.outline} strokeWidth={4}>
                <Path d="M46 116q-20 6-19 17 3 9 24 0" />
                <Path d="M153 118q18-10 24-1 3 11-27 18" />
                <Path d="M100 40c-12-12-64-20-64 38 0 26 8 40 12 60 4 22 8 46 24 46 18 0 12-34 28-34s10 34 28 34c16 0 20-24 24-46 4-20 12-34 12-60 0-58-52-50-64-38z" />
            </G>
            <Path
                d="M158 92c-3 20-8 32-11 48-3 18-6 36-16 39 6-14 8-34 12-52 3-12 9-22 15-35z"
                fill={palette.shade}
            />
            <Path
                d="M36 78c0-58 52-50 64-42 12-8 64-16 64 42-36-14-92-14-128 0z"
                fill={palette[cap]}
                stroke={palette.outline}
                strokeWidth={4}
            />
            <Path
                d="M100 43l2.6 6.4L109 52l-6.4 2.6L100 61l-2.6-6.4L91 52l6.4-2.6z"
                fill={palette.white}
            />
            <G fill={palette.white} opacity={0.6}>
                <Circle cx={58} cy={55} r={3} />
                <Circle cx={76} cy={44} r={3} />
                <Circle cx={124} cy={44} r={3} />
                <Circle cx={142} cy={55} r={3} />
            </G>
            <Ellipse cx={62} cy={117} rx={9} ry={6} fill={palette.blush} />
            <Ellipse cx={138} cy={117} rx={9} ry={6} fill={palette.blush} />
        </G>
    );
}
