import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet, SwitchRow } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLastMapArea } from '../../hooks/useLastMapArea';
import { useRequestPosition } from '../../hooks/useRequestPosition';
import { generatedApi, useSaveLocationMutation } from '../../services/generated/endpoints';
import { sendOptimisticMutation } from '../../store/optimisticMutation';
import { formatDate } from '../../utils/formatting';
import { getKstDate } from '../../utils/kstDate';

// The cached user changes first, or an open map would refetch with the device's position.
function withdrawConsent() {
    return sendOptimisticMutation({
        query: generatedApi.endpoints.getCurrentUser,
        updateData: user => ({ ...user, lat: null, lng: null, locationSavedAt: null }),
        mutation: generatedApi.endpoints.deleteLocation,
    });
}

/** Gives or withdraws consent to store the user's location. */
export function LocationRow() {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const { links, location } = useAdapters();
    const { lat, locationSavedAt } = useCurrentUser();
    const requestPosition = useRequestPosition();
    const [saveLocation] = useSaveLocationMutation();
    const [, setLastMapArea] = useLastMapArea();
    const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(false);
    const [requestedValue, setRequestedValue] = useState(false);

    // Without this update, the switch would jump back until the user query has refetched.
    async function storeUpdatedUser(mutation) {
        const user = await mutation.unwrap();
        dispatch(generatedApi.util.updateQueryData('getCurrentUser', undefined, () => user));
    }

    const [setConsent, isSaving] = useAsyncAction(async hasConsent => {
        setRequestedValue(hasConsent);
        if (!hasConsent) {
            await dispatch(withdrawConsent());
            setLastMapArea(undefined);
            return;
        }
        if (!(await location.requestPermission())) {
            setIsPermissionSheetOpen(true);
            return;
        }
        const coordinates = await requestPosition();
        if (coordinates) {
            await storeUpdatedUser(saveLocation({ coordinates }));
        }
    });

    return (
        <>
            <SwitchRow
                icon="crosshairs-gps"
                title={t('onboarding:region.useLocation')}
                description={
                    locationSavedAt
                        ? t('locationConsent.saved', {
                              date: formatDate(getKstDate(locationSavedAt)),
                          })
                        : t('locationConsent.description')
                }
                value={isSaving ? requestedValue : lat !== null}
                onChange={setConsent}
            />
            <ConfirmSheet
                isOpen={isPermissionSheetOpen}
                title={t('locationConsent.deniedTitle')}
                description={t('locationConsent.deniedDescription')}
                confirmLabel={t('actions.openSettings')}
                onConfirm={links.openAppSettings}
                onClose={() => setIsPermissionSheetOpen(false)}
            />
        </>
    );
}
