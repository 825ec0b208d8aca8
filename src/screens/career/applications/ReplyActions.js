import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Badge, ConfirmSheet, HStack, VStack } from '../../../components/ui';
import { useReplyToApplicationMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';

/** Accept and Decline for an interview or offer, or the reply that was given. */
export function ReplyActions({ application }) {
    const { t } = useTranslation('career');
    const [replyToApplication] = useReplyToApplicationMutation();
    const [isDeclining, setIsDeclining] = useState(false);
    const { id: applicationId, status, reply, updatedAt } = application;

    async function sendReply(nextReply) {
        await replyToApplication({
            applicationId,
            replyRequest: { reply: nextReply, updatedAt },
        }).unwrap();
        showToast(t('reply.sent'));
    }

    if (reply) {
        const isAccepted = reply === 'accepted';
        return (
            <HStack>
                <Badge
                    tone={isAccepted ? 'brand' : 'neutral'}
                    icon={isAccepted ? 'check' : 'close'}
                    label={t(`reply.${status}.${reply}`)}
                />
            </HStack>
        );
    }
    if (!application.canReply) {
        return null;
    }
    return (
        <HStack gap="sm">
            <ActionButton
                label={t('reply.decline')}
                variant="outlined"
                size="medium"
                onPress={() => setIsDeclining(true)}
            />
            <VStack isFlexible>
                <ActionButton
                    label={t(`reply.${status}.accept`)}
                    size="medium"
                    onPress={() => sendReply('accepted')}
                />
            </VStack>
            <ConfirmSheet
                isOpen={isDeclining}
                title={t(`reply.${status}.declineTitle`)}
                description={t('reply.declineDescription')}
                confirmLabel={t('reply.confirmDecline')}
                isDestructive
                onConfirm={() => sendReply('declined')}
                onClose={() => setIsDeclining(false)}
            />
        </HStack>
    );
}
