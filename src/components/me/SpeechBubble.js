import { View } from 'react-native';
import { createStyles, illustrationColors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../ui';
import { PopInView } from './PopInView';

/** tailSide is "bottom" or "left". */
export function SpeechBubble({ text, tailSide }) {
    const styles = useStyles();
    return (
        <PopInView key={text} style={styles.bubble}>
            <View style={[styles.tail, styles[tailSide]]} />
            <AppText
                weight="semiBold"
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.text}
            >
                {text}
            </AppText>
        </PopInView>
    );
}

const useStyles = createStyles(() => ({
    bubble: {
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        paddingVertical: 10,
        borderRadius: radii.card,
        backgroundColor: illustrationColors.white,
        boxShadow: shadows.floating,
    },
    tail: {
        position: 'absolute',
        width: 14,
        height: 14,
        borderRadius: 2,
        backgroundColor: illustrationColors.white,
        transform: [{ rotate: '45deg' }],
    },
    text: { color: illustrationColors.outline },
    bottom: { bottom: -6 },
    left: { left: -5 },
}));
