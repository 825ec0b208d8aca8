import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { AppText, ErrorText, HStack, UncontrolledInput, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { entryInputStyle } from '../../../theme/journalTokens';
import { MAX_ENTRY_LENGTH } from '../../../utils/entryValidation';
import { getFieldErrorMessage } from '../../../utils/errorMessages';

/** text excludes the stickers, which do not count toward the length. */
export function EntryTextField({ inputKey, inputProps, text, violation }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const length = countGraphemes(text);
    return (
        <VStack gap="xs">
            <UncontrolledInput
                key={inputKey}
                aria-label={t('editor.text')}
                placeholder={t('editor.placeholder')}
                multiline
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                style={[entryInputStyle, styles.input]}
                {...inputProps}
            />
            <HStack gap="md" justify="flex-end" align="flex-start">
                {violation && (
                    <ErrorText message={getFieldErrorMessage(violation)} style={styles.error} />
                )}
                <AppText
                    variant="caption"
                    color={length > MAX_ENTRY_LENGTH ? 'critical' : undefined}
                    isTabular
                >
                    {length} / {MAX_ENTRY_LENGTH}
                </AppText>
            </HStack>
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    // The maximum keeps the counter and the error above the keyboard; longer text scrolls.
    input: { marginTop: spacing.lg, minHeight: 120, maxHeight: 150, textAlignVertical: 'top' },
    error: { flex: 1 },
}));
