import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { hideSpeech, selectSpeech } from '../../store/speechSlice';
import { createStyles, radii, shadows, spacing } from '../../theme';
import { CharacterView, VStack } from '../ui';
import { PopInView } from './PopInView';
import { SpeechBubble } from './SpeechBubble';
import { useOutfit } from './useOutfit';

const SPEECH_DURATION_MS = 3000;

/** Announces and expires each message, and shows it above any screen but the character's room. */
export function SpeechOverlay() {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const dispatch = useDispatch();
    const outfit = useOutfit();
    const { message, isRoomVisible } = useSelector(selectSpeech);
    const text = message && t(`speech.${message.key}`);

    useEffect(() => {
        if (!message) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(text);
        const timer = setTimeout(() => dispatch(hideSpeech()), SPEECH_DURATION_MS);
        return () => clearTimeout(timer);
    }, [dispatch, message, text]);

    if (!message || isRoomVisible) {
        return null;
    }
    return (
        <VStack align="center" style={[styles.overlay, { top }]}>
            <PopInView style={styles.plate}>
                <CharacterView size={52} expression="happy" {...outfit} />
                <SpeechBubble text={text} tailSide="left" />
            </PopInView>
        </VStack>
    );
}

const useStyles = createStyles(colors => ({
    overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
    plate: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radii.sheet,
        backgroundColor: colors.brandTint,
        boxShadow: shadows.floating,
    },
}));
