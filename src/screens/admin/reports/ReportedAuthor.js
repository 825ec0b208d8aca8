import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorAvatar } from '../../../components/together/AuthorAvatar';
import { formatNickname } from '../../../components/together/authorFormatting';
import { AppText, Badge, ConfirmSheet, HStack, TextButton, VStack } from '../../../components/ui';
import { useSuspendUserMutation } from '../../../services/generated/endpoints';

/** @param {{author: import('../../../services/generated/types').ModeratedUser | null}} props */
export function ReportedAuthor({ author }) {
    const { t } = useTranslation('together');
    const [suspendUser] = useSuspendUserMutation();
    const [isConfirming, setIsConfirming] = useState(false);
    const nickname = formatNickname(author);
    const isSuspended = Boolean(author?.suspendedAt);
    return (
        <>
            <HStack gap="sm">
                <AuthorAvatar author={author} size={28} />
                <VStack isFlexible>
                    <AppText variant="secondary" weight="medium">
                        {nickname}
                    </AppText>
                </VStack>
                {isSuspended && <Badge tone="caution" label={t('moderation.suspendedBadge')} />}
                {author && !isSuspended && (
                    <TextButton
                        variant="secondary"
                        color="critical"
                        label={t('moderation.suspend.label')}
                        onPress={() => setIsConfirming(true)}
                    />
                )}
            </HStack>
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('moderation.suspend.title', { nickname })}
                description={t('moderation.suspend.description')}
                confirmLabel={t('moderation.suspend.confirm')}
                isDestructive
                onConfirm={() => suspendUser({ userId: author.id }).unwrap()}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
