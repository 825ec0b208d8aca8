// Each drawing is on a 100 × 100 canvas and inherits its outline.
import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';

const TOOTH =
    'M50 18c-7-7-34-10-34 19 0 13 4 20 6 30 2 11 5 22 13 22 9 0 7-17 15-17s6 17 15 17c8 0 11-11 13-22 2-10 6-17 6-30 0-29-27-26-34-19z';

function drawSmile(x, y) {
    return (
        <G>
            <Circle cx={x - 10} cy={y} r={3} fill={palette.outline} stroke="none" />
            <Circle cx={x + 10} cy={y} r={3} fill={palette.outline} stroke="none" />
            <Path d={`M${x - 4} ${y + 5}q4 5 8 0`} strokeWidth={2.75} />
        </G>
    );
}

export const OBJECT_STICKERS = {
    toothbrush: (
        <G transform="rotate(-35 50 50)">
            <Rect x={60} y={38} width={30} height={18} rx={3} fill={palette.white} />
            <Path d="M70 43v9M80 43v9" strokeWidth={2.5} />
            <Path d="M60 38c-4-11 7-14 14-11 6 2 10 0 13-4 6 6 5 12 2 15z" fill={palette.mint} />
            <Rect x={2} y={54} width={92} height={13} rx={6.5} fill={palette.coral} />
        </G>
    ),
    toothpaste: (
        <G transform="rotate(20 50 50)">
            <Rect x={40} y={8} width={20} height={15} rx={3} fill={palette.sky} />
            <Path d="M35 22h30l9 58H26z" fill={palette.white} />
            <Rect x={25} y={76} width={50} height={11} rx={3} fill={palette.mint} />
            {drawSmile(50, 51)}
        </G>
    ),
    mirror: (
        <G transform="rotate(35 50 50)">
            <Rect x={44} y={46} width={12} height={52} rx={6} fill={palette.mint} />
            <Circle cx={50} cy={28} r={24} fill={palette.glass} />
            <Path d="M38 28l12-12M47 34l10-10" stroke={palette.white} strokeWidth={4.5} />
        </G>
    ),
    floss: (
        <G>
            <Path d="M42 28C40 4 72 4 70 22s22 18 22 0" stroke={palette.sky} />
            <Rect x={14} y={28} width={58} height={62} rx={16} fill={palette.white} />
            <Path d="M14 46v-2a16 16 0 0 1 16-16h26a16 16 0 0 1 16 16v2z" fill={palette.lavender} />
            {drawSmile(43, 64)}
        </G>
    ),
    mask: (
        <G>
            <Path d="M22 36C0 26 0 70 22 62M78 36c22-10 22 34 0 26" stroke={palette.mint} />
            <Path d="M20 32q30-14 60 0v32q-30 24-60 0z" fill={palette.sky} />
            <Path d="M32 41h36M32 51h36M36 61q14 5 28 0" stroke={palette.white} />
        </G>
    ),
    implant: (
        <G>
            <Path d="M37 50h26l-4 34q-9 14-18 0z" fill={palette.shade} />
            <Path d="M33 63l34-3M35 73l30-3M38 83l24-3" />
            <Path
                d="M50 13C34 2 17 12 22 33c3 16 10 19 28 19s25-3 28-19C83 12 66 2 50 13z"
                fill={palette.white}
            />
            {drawSmile(50, 30)}
        </G>
    ),
    braces: (
        <G>
            <Path d={TOOTH} fill={palette.white} />
            <Path d="M10 52q40 10 80 0" />
            <Rect x={41} y={49} width={18} height={15} rx={4} fill={palette.pink} />
            {drawSmile(50, 33)}
        </G>
    ),
    xray: (
        <G>
            <Rect x={12} y={10} width={76} height={80} rx={12} fill={palette.sky} />
            <Rect x={21} y={19} width={58} height={62} rx={6} fill={palette.outline} />
            <Path
                d={TOOTH}
                transform="translate(20 20) scale(0.6)"
                fill={palette.glass}
                stroke="none"
            />
            <Path d="M42 62l2-18h12l2 18" stroke={palette.sky} />
        </G>
    ),
    coffee: (
        <G>
            <Path d="M34 24q-6-7 0-15M52 24q-6-7 0-15" stroke={palette.coral} />
            <Path d="M70 42c30-4 30 38-4 34l2-10c15 2 15-15 2-14z" fill={palette.cream} />
            <Path d="M12 34h62v30c0 16-10 24-24 24H36c-14 0-24-8-24-24z" fill={palette.cream} />
            <Path d="M12 34h62v11H12z" fill={palette.gold} />
            {drawSmile(43, 62)}
        </G>
    ),
    apple: (
        <G>
            <Path
                d="M50 30C26 16 8 34 13 58c5 26 23 36 37 29 14 7 32-3 37-29 5-24-13-42-37-28z"
                fill={palette.coral}
            />
            <Path d="M50 30q0-12-6-18" />
            <Path d="M52 22q4-16 22-13-3 16-22 13z" fill={palette.mint} />
            {drawSmile(50, 56)}
        </G>
    ),
    cake: (
        <G>
            <Path d="M50 6q11 14 0 17-11-3 0-17z" fill={palette.gold} strokeWidth={2.5} />
            <Rect x={45} y={26} width={10} height={18} rx={2} fill={palette.sky} />
            <Rect x={14} y={42} width={72} height={47} rx={9} fill={palette.cream} />
            <Path
                d="M14 55v-4a9 9 0 0 1 9-9h54a9 9 0 0 1 9 9v4q-9 11-18 0-9 11-18 0-9 11-18 0-9 11-18 0z"
                fill={palette.pink}
            />
            {drawSmile(50, 72)}
        </G>
    ),
    heart: (
        <G>
            <Path
                d="M50 88C20 68 8 52 8 37c0-25 32-31 42-8 10-23 42-17 42 8 0 15-12 31-42 51z"
                fill={palette.pink}
            />
            <Path d="M19 36q1-9 9-10" stroke={palette.white} />
            {drawSmile(50, 49)}
        </G>
    ),
    star: (
        <G>
            <Path d="M50 8l14 25 29 6-20 22 4 29-27-12-27 12 4-29L7 39l29-6z" fill={palette.gold} />
            {drawSmile(50, 51)}
        </G>
    ),
    sun: (
        <G>
            <Path
                d="M50 6v9M50 85v9M6 50h9M85 50h9M19 19l6 6M75 75l6 6M19 81l6-6M75 25l6-6"
                stroke={palette.coral}
                strokeWidth={5}
            />
            <Circle cx={50} cy={50} r={27} fill={palette.gold} />
            {drawSmile(50, 48)}
        </G>
    ),
    rain: (
        <G>
            <Path d="M31 77l-4 11M52 77l-4 11M73 77l-4 11" stroke={palette.sky} strokeWidth={6} />
            <Path
                d="M26 66C3 66 2 36 25 34 28 7 67 5 72 32c27 0 28 34 3 34z"
                fill={palette.glass}
            />
            {drawSmile(49, 44)}
        </G>
    ),
    moon: (
        <G>
            <Path d="M46 10a40 40 0 1 0 42 52C58 72 34 42 46 10z" fill={palette.gold} />
            <Path d="M22 54q5 6 11 1M36 71q5 4 10 1" strokeWidth={2.75} />
            <Path
                d="M73 15l4 10 10 4-10 4-4 10-4-10-10-4 10-4z"
                fill={palette.lavender}
                strokeWidth={2.5}
            />
        </G>
    ),
};

export const UNKNOWN_STICKER = (
    <G>
        <Rect x={16} y={16} width={68} height={68} rx={18} fill={palette.shade} />
        {drawSmile(50, 47)}
    </G>
);
