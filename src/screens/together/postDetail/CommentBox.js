import { useTranslation } from 'react-i18next';
import { SuspensionBanner } from '../../../components/together/SuspensionBanner';
import { useDraft } from '../../../components/together/useDraft';
import { ErrorText, HStack, IconButton, UncontrolledInput } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useCreateCommentMutation } from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { getFieldErrorMessage } from '../../../utils/errorMessages';
import { findViolation } from '../../../utils/fieldValidation';

/** Owns its text, so a keystroke renders no comment row. onSent receives the new comment. */
export function CommentBox({ postId, onSent }) {
    const { t } = useTranslation('together');
    const styles = useStyles();
    const { isSuspended } = useCurrentUser();
    const [createComment] = useCreateCommentMutation();
    const { draft, saveDraft, deleteSentDraft } = useDraft(`commentDraft/${postId}`);
    const body = draft?.values.body ?? '';
    const violation = findViolation(body, CONSTRAINTS.CommentRequest.body);

    async function sendComment() {
        const commentRequest = { body, clientId: draft.clientId };
        const comment = await createComment({ postId, commentRequest }).unwrap();
        deleteSentDraft();
        onSent(comment);
    }

    if (isSuspended) {
        return <SuspensionBanner />;
    }
    return (
        <>
            {violation && violation.code !== 'missing' && (
                <ErrorText message={getFieldErrorMessage(violation)} />
            )}
            <HStack gap="sm" align="flex-end">
                <UncontrolledInput
                    aria-label={t('comments.placeholder')}
                    placeholder={t('comments.placeholder')}
                    value={body}
                    onChangeText={text => saveDraft({ body: text })}
                    multiline
                    style={styles.input}
                />
                <IconButton
                    icon="arrow-up"
                    label={t('comments.send')}
                    color="onBrand"
                    isDisabled={Boolean(violation)}
                    onPress={sendComment}
                    style={[styles.sendButton, violation && styles.disabledSendButton]}
                />
            </HStack>
        </>
    );
}

const useStyles = createStyles(colors => ({
    input: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        maxHeight: 120,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        paddingBottom: spacing.md,
        borderRadius: radii.sheet,
        backgroundColor: colors.screenBackground,
    },
    sendButton: { borderRadius: radii.pill, backgroundColor: colors.brand },
    disabledSendButton: { backgroundColor: colors.mutedBackground },
}));
