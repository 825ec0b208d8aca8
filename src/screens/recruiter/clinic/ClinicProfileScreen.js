import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components/ui';
import { useGetOwnClinicQuery } from '../../../services/generated/endpoints';
import { VerificationStatus } from './VerificationStatus';

export function ClinicProfileScreen() {
    const { t } = useTranslation('recruiter');
    const clinicQuery = useGetOwnClinicQuery();
    return (
        <ScreenLayout title={t('clinic.profileTitle')} onRefresh={clinicQuery.refetch}>
            <VerificationStatus clinicQuery={clinicQuery} />
        </ScreenLayout>
    );
}
