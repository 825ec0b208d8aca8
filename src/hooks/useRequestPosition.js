import { useTranslation } from 'react-i18next';
import { showToast } from '../services/toast.service';
import { useAdapters } from './useAdapters';

// About 100 m. A more precise position never leaves the device.
const roundCoordinate = degrees => Number(degrees.toFixed(3));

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
        return { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) };
    };
}
