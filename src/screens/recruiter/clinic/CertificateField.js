import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/app/ButtonRow';
import { CertificateImage } from '../../../components/recruiter/CertificateImage';
import { ActionButton, FieldFrame, InlineBanner } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useServices } from '../../../hooks/useServices';

const ICONS_BY_SOURCE = { camera: 'camera-outline', library: 'image-outline' };

/** A form field whose value is a media key. It uploads a photo as soon as it is picked. */
export function CertificateField({ label, hint, error, value, onChange, ref }) {
    const { t } = useTranslation('recruiter');
    const { links, photoPicker } = useAdapters();
    const { media } = useServices();
    const [pickerStatus, setPickerStatus] = useState(null);

    async function uploadCertificate(source) {
        const { status, photos } = await photoPicker.pickPhotos({ source, limit: 1 });
        setPickerStatus(status);
        if (status === 'picked') {
            onChange(await media.uploadMedia(photos[0], 'certificate'));
        }
    }

    return (
        <FieldFrame ref={ref} label={label} hint={hint} error={error}>
            {value ? <CertificateImage mediaKey={value} aspectRatio={4 / 3} /> : null}
            <ButtonRow>
                {Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
                    <ActionButton
                        key={source}
                        label={t(`certificate.${source}`)}
                        icon={icon}
                        variant="outlined"
                        size="medium"
                        onPress={() => uploadCertificate(source)}
                    />
                ))}
            </ButtonRow>
            {pickerStatus === 'denied' && (
                <InlineBanner
                    tone="caution"
                    message={t('certificate.denied')}
                    actionLabel={t('actions.openSettings')}
                    onAction={links.openAppSettings}
                />
            )}
            {pickerStatus === 'failed' && (
                <InlineBanner tone="caution" message={t('certificate.failed')} />
            )}
        </FieldFrame>
    );
}
