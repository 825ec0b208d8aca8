import { useTranslation } from 'react-i18next';
import { AppText, Touchable } from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import { OutcomeIcon } from './OutcomeIcon';

const TEXT_COLORS = { correct: 'brand', incorrect: 'critical' };

function getOptionState({ isSelected, isCorrect, isLocked }) {
    if (isCorrect) {
        return 'correct';
    }
    if (isSelected) {
        return isLocked ? 'incorrect' : 'selected';
    }
    return 'idle';
}

export function AnswerOption({ label, isSelected, isCorrect, isLocked, onPress }) {
    const { t } = useTranslation('quiz');
    const styles = useStyles();
    const state = getOptionState({ isSelected, isCorrect, isLocked });
    const hasOutcome = state === 'correct' || state === 'incorrect';
    return (
        <Touchable
            role="radio"
            aria-label={hasOutcome ? `${label}, ${t(`outcome.${state}`)}` : label}
            aria-checked={isSelected}
            disabled={isLocked}
            onPress={onPress}
            style={[styles.option, styles[state]]}
        >
            <AppText weight="medium" color={TEXT_COLORS[state]} style={styles.label}>
                {label}
            </AppText>
            {hasOutcome && <OutcomeIcon isCorrect={isCorrect} />}
        </Touchable>
    );
}

const useStyles = createStyles(colors => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: 52,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderWidth: 1,
        borderRadius: radii.button,
        backgroundColor: colors.cardBackground,
    },
    idle: { borderColor: colors.separator },
    selected: { borderColor: colors.foreground, boxShadow: `0 0 0 1px ${colors.foreground}` },
    correct: { borderColor: colors.brand, backgroundColor: colors.brandTint },
    incorrect: { borderColor: colors.critical, backgroundColor: colors.criticalTint },
    label: { flex: 1 },
}));
