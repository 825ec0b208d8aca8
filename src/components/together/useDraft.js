import { nanoid } from 'nanoid';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useStoredValue } from '../../hooks/useStoredValue';

/**
 * Keeps unsent text across restarts. draft is {values, clientId} or undefined. clientId changes
 * with values, so the server recognises a retry and never mistakes new text for one.
 */
export function useDraft(key) {
    const [draft, setDraft] = useStoredValue(key);
    const saveDraft = useCallback(
        values =>
            setDraft(current =>
                shallowEqual(current?.values, values)
                    ? current
                    : { values: { ...values }, clientId: nanoid() },
            ),
        [setDraft],
    );
    // Text that was typed while the request was pending is kept.
    const deleteSentDraft = () =>
        setDraft(current => (current?.clientId === draft.clientId ? undefined : current));
    return { draft, saveDraft, deleteSentDraft };
}
