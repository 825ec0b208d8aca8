import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../utils/errorMessages';

const TOAST_DURATION_MS = 3500;

let latestToast = { expiresAt: 0 };

/** Shows the latest toast for its remaining time. A closing sheet hands its toast on this way. */
export function resumeToast() {
    const { type, message, position, expiresAt } = latestToast;
    if (expiresAt > Date.now()) {
        Toast.show({ type, text1: message, position, visibilityTime: expiresAt - Date.now() });
    }
}

/** type is 'success', 'info' or 'error'. position is 'bottom' or 'top'. */
export function showToast(message, type = 'success', position = 'bottom') {
    latestToast = { type, message, position, expiresAt: Date.now() + TOAST_DURATION_MS };
    resumeToast();
    AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
    showToast(getErrorMessage(error), 'error');
}
