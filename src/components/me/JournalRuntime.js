// Mounted above all screens while signed in.
import { useEffect } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { startSyncScheduler } from '../../services/journal/syncScheduler';
import { SpeechOverlay } from './SpeechOverlay';

export function JournalRuntime() {
    const { journal, realtime } = useServices();
    const { connectivity } = useAdapters();
    useEffect(
        () => startSyncScheduler({ journal, realtime, connectivity }),
        [connectivity, journal, realtime],
    );
    return <SpeechOverlay />;
}
