// The furniture and colours of the character's room.
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';

export const ROOM_COLORS = {
    light: { wall: palette.cream, floor: '#F6E3C6', trim: palette.white, wood: '#E5C69B' },
    dark: { wall: '#3B4A5E', floor: '#56607A', trim: '#77839F', wood: '#8E8299' },
};
export const METER_COLORS = { hunger: '#F0A23C', affection: '#F0788C' };

const NIGHT_SKY = '#2B3563';
const LEAF = '#7CC79B';
const TERRACOTTA = '#E89B7C';

export function RoomWindow({ isNight, colors }) {
    return (
        <Svg width={78} height={98} viewBox="0 0 78 98">
            <Rect
                x={3}
                y={3}
                width={72}
                height={92}
                rx={34}
                fill={isNight ? NIGHT_SKY : palette.glass}
            />
            {isNight ? (
                <G fill={palette.gold}>
                    <Path d="M57 19a10 10 0 1 0 8 15 9 9 0 0 1-8-15z" />
                    <Circle cx={22} cy={30} r={1.8} />
                    <Circle cx={26} cy={68} r={1.4} />
                    <Circle cx={56} cy={63} r={1.8} />
                </G>
            ) : (
                <G>
                    <Circle cx={55} cy={30} r={8} fill={palette.gold} />
                    <Path
                        d="M14 72a5 5 0 0 1 2-10 7 7 0 0 1 13 1 4.5 4.5 0 0 1 1 9z"
                        fill={palette.white}
                    />
                </G>
            )}
            <G fill="none" stroke={colors.trim} strokeWidth={5}>
                <Rect x={3} y={3} width={72} height={92} rx={34} />
                <Path d="M39 3v92M3 49h72" strokeWidth={4} />
            </G>
        </Svg>
    );
}

export function RoomPlant() {
    return (
        <Svg width={52} height={92} viewBox="0 0 52 92">
            <Path
                d="M26 58C6 44 0 24 5 8c14 6 22 26 21 50zM26 58C23 34 31 10 48 2c6 20-2 44-22 56z"
                fill={LEAF}
            />
            <Path d="M7 56h38l-5 35H12z" fill={TERRACOTTA} />
        </Svg>
    );
}

export function RoomShelf({ colors }) {
    return (
        <Svg width={64} height={40} viewBox="0 0 64 40">
            <Rect x={6} y={6} width={9} height={28} rx={2} fill={palette.mint} />
            <Rect x={16} y={11} width={8} height={23} rx={2} fill={palette.lavender} />
            <Path d="M45 20l4-16" stroke={palette.coral} strokeWidth={3} strokeLinecap="round" />
            <Rect x={50} y={3} width={5} height={8} rx={1.5} fill={palette.white} />
            <Path d="M36 18h18l-2 16H38z" fill={palette.sky} />
            <Rect y={34} width={64} height={5} rx={2.5} fill={colors.wood} />
        </Svg>
    );
}
