import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';

const line = { fill: 'none', stroke: palette.outline, strokeWidth: 3.75 };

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
};
