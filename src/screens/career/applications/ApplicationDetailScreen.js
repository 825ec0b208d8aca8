import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { InterviewNotice } from '../../../components/career/InterviewNotice';
import { StatusTimeline } from '../../../components/career/StatusTimeline';
import { useMarkTargetRead } from '../../../components/notifications/useMarkTargetRead';
import {
    Card,
    InlineBanner,
    ListRow,
    ListSection,
    QueryContent,
    ScreenLayout,
    SectionHeader,
    SkeletonCard,
    SkeletonSections,
    VStack,
} from '../../../components/ui';
import {
    useGetApplicationQuery,
    useSendUpdatedResumeMutation,
} from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { selectDraftStatus } from '../../../store/resumeDraft';
import { ApplicationSummary } from './ApplicationSummary';
import { ReplyActions } from './ReplyActions';
import { TermsComparison } from './TermsComparison';
import { WithdrawButton } from './WithdrawButton';

const SKELETON = (
    <SkeletonSections rowCounts={[2, 3]}>
        <SkeletonCard hasLeading blockHeights={[24, 44]} />
    </SkeletonSections>
);

function ApplicationNotices({ application }) {
    const { t } = useTranslation('career');
    const [sendUpdatedResume] = useSendUpdatedResumeMutation();
    const hasUnsavedDraft = useSelector(selectDraftStatus) !== null;

    async function updateResume() {
        await sendUpdatedResume({ applicationId: application.id }).unwrap();
        showToast(t('applications.resumeUpdated'));
    }

    return (
        <>
            {application.hasChangedTerms && (
                <InlineBanner
                    tone="caution"
                    icon="alert-outline"
                    message={t('applications.termsChangedNotice')}
                />
            )}
            {application.posting.status === 'closed' && (
                <InlineBanner message={t('applications.postingClosedNotice')} />
            )}
            {application.canUpdateResume && !hasUnsavedDraft && (
                <InlineBanner
                    tone="brand"
                    icon="file-refresh-outline"
                    message={t('applications.resumeChanged')}
                    actionLabel={t('applications.sendUpdate')}
                    onAction={updateResume}
                />
            )}
        </>
    );
}

function ApplicationBody({ application }) {
    const { t } = useTranslation('career');
    const navigation = useNavigation();
    const { id: applicationId, postingId } = application;
    return (
        <>
            <Card gap="md">
                <ApplicationSummary application={application} />
                <InterviewNotice application={application} />
                <ReplyActions application={application} />
            </Card>
            <ApplicationNotices application={application} />
            <VStack gap="sm">
                <SectionHeader title={t('applications.timeline')} />
                <StatusTimeline history={application.history} />
            </VStack>
            <TermsComparison application={application} />
            <ListSection>
                <ListRow
                    icon="bullhorn-outline"
                    title={t('applications.viewPosting')}
                    onPress={() => navigation.navigate('JobDetail', { postingId })}
                />
                {application.resumeSnapshot && (
                    <ListRow
                        icon="file-document-outline"
                        title={t('applications.sentResume')}
                        onPress={() => navigation.navigate('SentResume', { applicationId })}
                    />
                )}
            </ListSection>
            {application.canWithdraw && <WithdrawButton application={application} />}
        </>
    );
}

export function ApplicationDetailScreen({ route }) {
    const { t } = useTranslation('career');
    const applicationQuery = useGetApplicationQuery({ applicationId: route.params.applicationId });
    useMarkTargetRead(route.params.applicationId);
    return (
        <ScreenLayout title={t('applications.detailTitle')} onRefresh={applicationQuery.refetch}>
            <QueryContent query={applicationQuery} skeleton={SKELETON}>
                {application => <ApplicationBody application={application} />}
            </QueryContent>
        </ScreenLayout>
    );
}
