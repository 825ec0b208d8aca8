import { useTranslation } from 'react-i18next';
import { disconnectSdk } from '../services/providerSdk.service';
import { showToast } from '../services/toast.service';
import { useAdapters } from './useAdapters';
import { useServices } from './useServices';

/** Returns a function that deletes the account on the server, then its data on this device. */
export function useDeleteAccount() {
    const { t } = useTranslation('settings');
    const { signIn } = useAdapters();
    const { http, session, eraseLocalData } = useServices();
    return async function deleteAccount({ deleteContent }) {
        // The deletion ends the session, which aborts the account's requests and mutations. This
        // request has its own signal so that its response is still handled.
        const { needsManualAppleRevocation } = await http.sendRequest({
            method: 'DELETE',
            url: '/users/me',
            params: { deleteContent },
            signal: new AbortController().signal,
        });
        Object.values(signIn).forEach(disconnectSdk);
        await Promise.all([session.end(), eraseLocalData()]);
        const message = t(
            needsManualAppleRevocation ? 'deletion.doneExceptApple' : 'deletion.done',
        );
        // A toast at the bottom would cover the sign-in buttons.
        showToast(message, 'success', 'top');
    };
}
