import { useTranslation } from 'react-i18next';
import { AppText, HStack, VStack } from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import { OutcomeIcon } from './OutcomeIcon';

function AnswerLine({ label, text, isCorrect }) {
    const styles = useStyles();
    const color = isCorrect ? 'brand' : 'critical';
    return (
        <HStack
            gap="sm"
            accessible
            style={[styles.line, isCorrect ? styles.correct : styles.incorrect]}
        >
            <OutcomeIcon isCorrect={isCorrect} size={18} />
            <AppText weight="medium" color={color} style={styles.text}>
                {text}
            </AppText>
            <AppText variant="caption" color={color}>
                {label}
            </AppText>
        </HStack>
    );
}

/**
 * An answered question's chosen option, correct option and explanation.
 * @param {{question: import('../../../services/generated/types').LearnerQuestion}} props
 */
export function AnswerReview({ question: { options, result } }) {
    const { t } = useTranslation('quiz');
    return (
        <VStack gap="md">
            <VStack gap="xs">
                {!result.isCorrect && (
                    <AnswerLine
                        label={t('review.yourAnswer')}
                        text={options[result.selectedIndex]}
                        isCorrect={false}
                    />
                )}
                <AnswerLine
                    label={t('outcome.correct')}
                    text={options[result.answerIndex]}
                    isCorrect
                />
            </VStack>
            <AppText color="foregroundSecondary">{result.explanation}</AppText>
        </VStack>
    );
}

const useStyles = createStyles(colors => ({
    line: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.input },
    correct: { backgroundColor: colors.brandTint },
    incorrect: { backgroundColor: colors.criticalTint },
    text: { flex: 1 },
}));
