import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';

export const TOOLS = {
    mirror: (
        <G stroke={palette.outline}>
            <Path d="M170 136l10-50" strokeWidth={7} />
            <Path d="M170 136l10-50" stroke={palette.shade} strokeWidth={2} />
            <Circle cx={182} cy={75} r={12} fill={palette.glass} strokeWidth={4} />
            <Path d="M177 76l6-6" stroke={palette.white} strokeWidth={3} />
        </G>
    ),
    brush: (
        <G>
            <Path d="M170 138l12-66" stroke={palette.coral} strokeWidth={7} />
            <Rect
                x={184}
                y={68}
                width={11}
                height={22}
                rx={3}
                fill={palette.white}
                stroke={palette.outline}
                strokeWidth={3}
                transform="rotate(10 184 68)"
            />
        </G>
    ),
    chart: (
        <G stroke={palette.outline} transform="rotate(8 178 105)">
            <Rect
                x={162}
                y={82}
                width={32}
                height={42}
                rx={5}
                fill={palette.cream}
                strokeWidth={3.5}
            />
            <Path d="M170 96h16M170 105h11" strokeWidth={3} />
        </G>
    ),
    crown: (
        <Path
            d="M162 112l-2-24 10 9 8-14 8 14 10-9-2 24z"
            fill={palette.gold}
            stroke={palette.outline}
            strokeWidth={3.5}
        />
    ),
    book: (
        <G stroke={palette.outline} strokeWidth={3.5} transform="rotate(10 178 102)">
            <Rect x={162} y={78} width={31} height={42} rx={4} fill={palette.sky} />
            <Path d="M169 78v42" />
            <Path d="M176 90h10M176 98h6" stroke={palette.white} strokeWidth={3} />
        </G>
    ),
};
