import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/app/ButtonRow';
import { ClinicDetails } from '../../../components/recruiter/ClinicDetails';
import { TONES_BY_CLINIC_STATUS } from '../../../components/recruiter/clinicFormatting';
import { getVisibleData, InlineBanner, QueryContent, ScreenLayout } from '../../../components/ui';
import { useGetClinicReviewQuery } from '../../../services/generated/endpoints';
import { ReviewDecisionButton } from './ReviewDecisionButton';

/** @param {{clinic: import('../../../services/generated/types').ClinicReviewDetail}} props */
function ReviewBody({ clinic }) {
    const { t } = useTranslation('recruiter');
    const { status, reviewReason, duplicateStatuses } = clinic;
    const duplicateLabels = duplicateStatuses.map(each => t(`ClinicStatus.${each}`));
    return (
        <>
            <InlineBanner
                tone={TONES_BY_CLINIC_STATUS[status]}
                icon="shield-search"
                message={t(`review.guidance.${status}`)}
            />
            {reviewReason ? (
                <InlineBanner
                    icon="history"
                    title={t('review.lastReason')}
                    message={reviewReason}
                />
            ) : null}
            {duplicateLabels.length > 0 && (
                <InlineBanner
                    tone="critical"
                    icon="alert-circle-outline"
                    message={t('review.duplicate', { statuses: duplicateLabels.join(', ') })}
                />
            )}
            <ClinicDetails clinic={clinic} />
        </>
    );
}

export function AdminClinicReviewScreen({ route }) {
    const { t } = useTranslation('recruiter');
    const clinicQuery = useGetClinicReviewQuery({ clinicId: route.params.clinicId });
    const clinic = getVisibleData(clinicQuery);
    const footer = clinic?.allowedStatuses.length > 0 && (
        <ButtonRow>
            {clinic.allowedStatuses.map(status => (
                <ReviewDecisionButton key={status} clinic={clinic} status={status} />
            ))}
        </ButtonRow>
    );
    return (
        <ScreenLayout
            title={t('review.detailTitle')}
            footer={footer}
            onRefresh={clinicQuery.refetch}
        >
            <QueryContent query={clinicQuery}>{() => <ReviewBody clinic={clinic} />}</QueryContent>
        </ScreenLayout>
    );
}
