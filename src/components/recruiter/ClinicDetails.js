import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/formatting';
import { DetailRow, ListSection, SectionHeader, VStack } from '../ui';
import { CertificateImage } from './CertificateImage';
import { formatBusinessNumber } from './clinicFormatting';
import { ClinicMap } from './ClinicMap';
import { usePinDescription } from './usePinDescription';

/**
 * Everything that a recruiter submitted for verification.
 * @param {{clinic: import('../../services/generated/types').ClinicResponse}} props
 */
export function ClinicDetails({ clinic }) {
    const { t } = useTranslation('recruiter');
    const pinDescription = usePinDescription(clinic, clinic.region);
    return (
        <>
            <ListSection>
                <DetailRow
                    icon="office-building-outline"
                    label={t('clinic.details.name')}
                    value={clinic.name}
                />
                <DetailRow
                    icon="card-account-details-outline"
                    label={t('clinic.details.businessNumber')}
                    value={formatBusinessNumber(clinic.businessNumber)}
                />
                <DetailRow
                    icon="phone-outline"
                    label={t('clinic.fields.phone')}
                    value={clinic.phone}
                />
                <DetailRow
                    icon="map-marker-outline"
                    label={t('clinic.fields.address')}
                    value={clinic.address}
                    note={pinDescription}
                />
                <DetailRow
                    icon="calendar-blank-outline"
                    label={t('clinic.details.submittedAt')}
                    value={formatDateTime(clinic.submittedAt, 'full')}
                />
            </ListSection>
            {clinic.certificateKey ? (
                <VStack gap="sm">
                    <SectionHeader title={t('clinic.fields.certificate')} />
                    <CertificateImage mediaKey={clinic.certificateKey} />
                </VStack>
            ) : null}
            <ClinicMap position={clinic} />
        </>
    );
}
