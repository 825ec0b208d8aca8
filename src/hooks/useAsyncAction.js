import { useRef, useState } from 'react';
import { showErrorToast } from '../services/toast.service';
import { logError } from '../utils/logger';

/**
 * Returns [runAction, isRunning]. While a promise returned by action is pending, further calls
 * are ignored. A rejection is shown as a toast.
 */
export function useAsyncAction(action) {
    // The ref blocks a second tap that arrives before the next render.
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    async function runAction(...actionArguments) {
        if (isRunningRef.current) {
            return;
        }
        const result = action(...actionArguments);
        if (typeof result?.then !== 'function') {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await result;
        } catch (error) {
            if (!error?.code) {
                logError('Action failed', error);
            }
            showErrorToast(error);
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return [runAction, isRunning];
}
