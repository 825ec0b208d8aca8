import { useTranslation } from 'react-i18next';
import { showToast } from '../services/toast.service';
import { roundPosition } from '../utils/geography';
import { useAdapters } from './useAdapters';

/** Returns a function that resolves to the device's {lat, lng}, or shows why not and resolves to null. */
export function useRequestPosition() {
    const { t } = useTranslation();
    const { location } = useAdapters();
    return async function requestPosition() {
        if (!(await location.requestPermission())) {
            showToast(t('location.denied'), 'info');
            return null;
        }
        const position = await location.getPosition();
        if (!position) {
            showToast(t('location.unavailable'), 'info');
            return null;
        }
        return roundPosition(position);
    };
}
