import { useEffect, useReducer } from 'react';

const RENDER_INTERVAL_MS = 15000;

/** Returns the current time and renders again periodically. */
export function useCurrentTime() {
    const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
    useEffect(() => {
        const interval = setInterval(requestRender, RENDER_INTERVAL_MS);
        return () => clearInterval(interval);
    }, []);
    return Date.now();
}
