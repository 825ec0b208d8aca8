import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui';
import { useRequestPosition } from '../../../hooks/useRequestPosition';
import { useSaveLocationMutation } from '../../../services/generated/endpoints';

/** Asks for the same consent as onboarding and Settings. A saved location records it. */
export function LocationConsentSheet({ isOpen, onClose }) {
    const { t } = useTranslation('career');
    const requestPosition = useRequestPosition();
    const [saveLocation] = useSaveLocationMutation();
    const isOpenRef = useRef(isOpen);
    useEffect(() => {
        isOpenRef.current = isOpen;
    }, [isOpen]);

    async function saveDevicePosition() {
        const coordinates = await requestPosition();
        // The user can cancel while the device determines its position.
        if (coordinates && isOpenRef.current) {
            await saveLocation({ coordinates }).unwrap();
        }
    }

    return (
        <ConfirmSheet
            isOpen={isOpen}
            title={t('map.consentTitle')}
            description={t('onboarding:region.locationFootnote')}
            confirmLabel={t('map.consentAction')}
            onConfirm={saveDevicePosition}
            onClose={onClose}
        />
    );
}
