import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls listener with each WebSocket event of the given type while the component is mounted. */
export function useRealtimeEvent(type, listener) {
    const { realtime } = useServices();
    const handleEvent = useEffectEvent(listener);
    useEffect(() => realtime.subscribe(type, event => handleEvent(event)), [realtime, type]);
}
