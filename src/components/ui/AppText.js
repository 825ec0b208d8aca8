import { Text } from 'react-native';
import { fontFamilies, textVariants, useTheme } from '../../theme';

export const MAX_FONT_SCALE = 2;

const DEFAULT_COLORS = { secondary: 'foregroundSecondary', caption: 'foregroundTertiary' };

/** variant, weight and color are keys of textVariants, fontFamilies and the theme's colors. */
export function AppText({
    variant = 'body',
    weight,
    color,
    align,
    isTabular,
    style,
    ...textProps
}) {
    const { colors } = useTheme();
    const textStyle = [
        textVariants[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'foreground'], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
    ];
    return (
        <Text
            style={textStyle}
            lineBreakStrategyIOS="hangul-word"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...textProps}
        />
    );
}
