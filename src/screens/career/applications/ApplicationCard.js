import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InterviewNotice } from '../../../components/career/InterviewNotice';
import { AppText, Badge, Card, HStack, Touchable, VStack } from '../../../components/ui';
import { formatRelativeTime } from '../../../utils/formatting';
import { ApplicationSummary } from './ApplicationSummary';
import { ReplyActions } from './ReplyActions';
import { WithdrawButton } from './WithdrawButton';

/** @param {{application: import('../../../services/generated/types').ApplicationResponse}} props */
export function ApplicationCard({ application }) {
    const { t } = useTranslation('career');
    const navigation = useNavigation();
    const { id: applicationId, status, history, hasChangedTerms } = application;
    const isPostingClosed = application.posting.status === 'closed';
    return (
        <Card gap="md">
            <Touchable onPress={() => navigation.navigate('ApplicationDetail', { applicationId })}>
                <ApplicationSummary application={application} />
            </Touchable>
            <InterviewNotice application={application} />
            {(hasChangedTerms || isPostingClosed) && (
                <HStack gap="sm" isWrapping>
                    {hasChangedTerms && (
                        <Badge
                            tone="caution"
                            icon="alert-outline"
                            label={t('applications.termsChanged')}
                        />
                    )}
                    {isPostingClosed && <Badge label={t('applications.postingClosed')} />}
                </HStack>
            )}
            <ReplyActions application={application} />
            {!application.canReply && (
                <HStack gap="sm">
                    <VStack isFlexible>
                        <AppText variant="caption">
                            {t(`applications.lastChange.${status}`, {
                                time: formatRelativeTime(history.at(-1).changedAt),
                            })}
                        </AppText>
                    </VStack>
                    {application.canWithdraw && (
                        <WithdrawButton application={application} size="small" />
                    )}
                </HStack>
            )}
        </Card>
    );
}
