import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/app/ButtonRow';
import { InterviewNotice } from '../../../components/career/InterviewNotice';
import { StatusTimeline } from '../../../components/career/StatusTimeline';
import { useMarkTargetRead } from '../../../components/notifications/useMarkTargetRead';
import { ResumeView } from '../../../components/resume/ResumeView';
import {
    ActionButton,
    AppText,
    Card,
    getVisibleData,
    QueryContent,
    ScreenLayout,
    SectionHeader,
    SkeletonCard,
    SkeletonSections,
    VStack,
} from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useGetApplicantQuery } from '../../../services/generated/endpoints';
import { ApplicantSummary } from './ApplicantSummary';
import { StatusSheet } from './StatusSheet';

const SKELETON = (
    <SkeletonSections>
        <SkeletonCard hasLeading blockHeights={[56]} />
    </SkeletonSections>
);

/** @param {{applicant: import('../../../services/generated/types').ApplicantDetail}} props */
function ApplicantBody({ applicant }) {
    const { t } = useTranslation('recruiter');
    return (
        <>
            <Card gap="md">
                <ApplicantSummary applicant={applicant}>
                    <AppText variant="caption">
                        {t('applicants.appliedTo', { title: applicant.postingTitle })}
                    </AppText>
                </ApplicantSummary>
                <InterviewNotice application={applicant} />
            </Card>
            {applicant.resumeSnapshot && (
                <ResumeView
                    resume={applicant.resumeSnapshot}
                    matchedTags={applicant.matchedTags}
                    experienceMonthCount={applicant.experienceMonths}
                />
            )}
            <VStack gap="sm">
                <SectionHeader title={t('career:applications.timeline')} />
                <StatusTimeline history={applicant.history} />
            </VStack>
            <AppText variant="caption" align="center">
                {t('applicants.retention')}
            </AppText>
        </>
    );
}

export function ApplicantDetailScreen({ route }) {
    const { t } = useTranslation('recruiter');
    const { links } = useAdapters();
    const [isChangingStatus, setIsChangingStatus] = useState(false);
    const applicantQuery = useGetApplicantQuery({ applicationId: route.params.applicationId });
    useMarkTargetRead(route.params.applicationId);
    const applicant = getVisibleData(applicantQuery);
    const phone = applicant?.resumeSnapshot?.phone;
    const canChangeStatus = applicant?.allowedStatuses.length > 0;

    const actions = (
        <ButtonRow>
            {phone ? (
                <ActionButton
                    label={t('applicants.call')}
                    icon="phone-outline"
                    variant="outlined"
                    onPress={() => links.dialNumber(phone)}
                />
            ) : null}
            {canChangeStatus && (
                <ActionButton
                    label={t('status.change')}
                    onPress={() => setIsChangingStatus(true)}
                />
            )}
        </ButtonRow>
    );
    return (
        <ScreenLayout
            title={t('applicants.detailTitle')}
            footer={phone || canChangeStatus ? actions : null}
            onRefresh={applicantQuery.refetch}
        >
            <QueryContent query={applicantQuery} skeleton={SKELETON}>
                {() => <ApplicantBody applicant={applicant} />}
            </QueryContent>
            {applicant && (
                <StatusSheet
                    applicant={applicant}
                    isOpen={isChangingStatus && canChangeStatus}
                    onClose={() => setIsChangingStatus(false)}
                />
            )}
        </ScreenLayout>
    );
}
