import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';

const line = { fill: 'none', stroke: palette.outline, strokeWidth: 3.75 };

const HEART_EYE = 'c-14-9-9-21 0-14 9-7 14 5 0 14z';

export const FACES = {
    idle: (
        <G>
            <Ellipse cx={76} cy={103} rx={5.5} ry={7} fill={palette.outline} />
            <Ellipse cx={124} cy={103} rx={5.5} ry={7} fill={palette.outline} />
            <Circle cx={78} cy={100} r={2} fill={palette.white} />
            <Circle cx={126} cy={100} r={2} fill={palette.white} />
            <Path d="M92 114q8 9 16 0" {...line} />
        </G>
    ),
    happy: (
        <G>
            <Path d="M69 105q7-10 14 0M117 105q7-10 14 0" {...line} />
            <Path
                d="M90 112h20q0 15-10 15t-10-15z"
                fill={palette.outline}
                stroke={palette.outline}
                strokeWidth={2}
            />
            <Path d="M94 123q6-6 12 0-6 6-12 0" fill={palette.coral} />
        </G>
    ),
    worried: (
        <G>
            <Ellipse cx={76} cy={105} rx={5.5} ry={6} fill={palette.outline} />
            <Ellipse cx={124} cy={105} rx={5.5} ry={6} fill={palette.outline} />
            <Path d="M67 95l13-4M133 95l-13-4M92 121q8-8 16 0" {...line} />
            <Path d="M134 108q7 10 0 12-7-2 0-12" fill={palette.sky} />
        </G>
    ),
    sleepy: (
        <G>
            <Path d="M69 103q7 7 14 0M117 103q7 7 14 0" {...line} />
            <Ellipse cx={100} cy={119} rx={4} ry={5} fill={palette.outline} />
        </G>
    ),
    blinking: <Path d="M70 104h12M118 104h12M92 114q8 9 16 0" {...line} />,
    chewing: (
        <G>
            <Circle cx={62} cy={117} r={11} fill={palette.blush} />
            <Circle cx={138} cy={117} r={11} fill={palette.blush} />
            <Path d="M69 105q7-10 14 0M117 105q7-10 14 0M89 117q5.5 7 11 0 5.5 7 11 0" {...line} />
        </G>
    ),
    loving: (
        <G>
            <Path
                d={`M76 111${HEART_EYE}M124 111${HEART_EYE}`}
                fill={palette.coral}
                stroke={palette.outline}
                strokeWidth={2.5}
            />
            <Path d="M90 116q10 13 20 0" {...line} />
        </G>
    ),
    crying: (
        <G>
            <Path d="M75 107v22M125 107v22" stroke={palette.sky} strokeWidth={9} />
            <Path d="M67 103h17M116 103h17M91 122q9-10 18 0" {...line} />
        </G>
    ),
    angry: (
        <G>
            <Circle cx={77} cy={106} r={5.5} fill={palette.outline} />
            <Circle cx={123} cy={106} r={5.5} fill={palette.outline} />
            <Path d="M67 91l18 8M133 91l-18 8M92 123l8-6 8 6" {...line} />
        </G>
    ),
};
