import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/useAdapters';
import { OFFLINE_CODE } from '../../services/apiError';
import { useCreateNonceMutation } from '../../services/generated/endpoints';
import { signOutOfSdk } from '../../services/providerSdk.service';
import { showToast } from '../../services/toast.service';
import { getErrorMessage } from '../../utils/errorMessages';
import { startForegroundTimer } from '../../utils/foregroundTimer';
import { logError } from '../../utils/logger';

// An SDK call can stay pending forever. After this much foreground time another attempt may
// start. Until one does, the pending call's result is still accepted, since the user may be typing.
const SDK_TIMEOUT_MS = 8000;

const CODES_WITH_OWN_MESSAGE = [
    OFFLINE_CODE,
    'rate_limited',
    'identity_in_use',
    'provider_already_linked',
];

/**
 * Returns authorizeProvider(provider), which obtains a credential from the provider's SDK and
 * passes it to submitCredential(provider, credential). Cancellation and failure show a toast.
 */
export function useProviderAuthorization(submitCredential, { toastPosition } = {}) {
    const { t } = useTranslation('auth');
    const adapters = useAdapters().signIn;
    const [createNonce] = useCreateNonceMutation();
    const [busyProvider, setBusyProvider] = useState(null);
    const latestAttemptRef = useRef(null);
    // Apple sends fullName only once, so a retry repeats what the server has not acknowledged.
    const unacknowledgedCredentials = useRef({}).current;

    useEffect(
        () => () => {
            latestAttemptRef.current = null;
        },
        [],
    );

    const isLatest = attempt => attempt === latestAttemptRef.current;

    function setIsBusy(attempt, isBusy) {
        attempt.isBusy = isBusy;
        if (isLatest(attempt)) {
            setBusyProvider(isBusy ? attempt.provider : null);
        }
    }

    async function runAttempt(attempt) {
        const { provider } = attempt;
        // Requested for every provider, so that an offline user is told before an SDK opens.
        const { nonce } = await createNonce().unwrap();
        const cancelTimer = startForegroundTimer(() => setIsBusy(attempt, false), SDK_TIMEOUT_MS);
        const credential = await adapters[provider].signIn({ nonce }).finally(cancelTimer);
        if (!isLatest(attempt)) {
            return;
        }
        if (!credential) {
            showToast(t('cancelled'), 'info', toastPosition);
            return;
        }
        setIsBusy(attempt, true);
        const mergedCredential = { ...unacknowledgedCredentials[provider], ...credential };
        unacknowledgedCredentials[provider] = mergedCredential;
        await submitCredential(provider, mergedCredential);
        delete unacknowledgedCredentials[provider];
    }

    function showFailure(provider, error) {
        const message = CODES_WITH_OWN_MESSAGE.includes(error.code)
            ? getErrorMessage(error)
            : t('failed', { provider: t(`Provider.${provider}`) });
        showToast(message, 'error', toastPosition);
    }

    async function authorizeProvider(provider) {
        if (latestAttemptRef.current?.isBusy) {
            return;
        }
        const attempt = { provider };
        latestAttemptRef.current = attempt;
        setIsBusy(attempt, true);
        try {
            await runAttempt(attempt);
        } catch (error) {
            logError(`Authorization failed with provider=${provider} code=${error.code}`, error);
            if (isLatest(attempt)) {
                showFailure(provider, error);
                // A refused account must not stay in the SDK, where a deletion would revoke it.
                signOutOfSdk(adapters[provider]);
            }
        } finally {
            setIsBusy(attempt, false);
        }
    }

    return { authorizeProvider, busyProvider };
}
