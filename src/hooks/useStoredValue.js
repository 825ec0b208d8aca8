import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectStoredValue, setStoredValue } from '../store/storedValuesSlice';

/** Like useState, but the value is kept per account across restarts. undefined deletes it. */
export function useStoredValue(key) {
    const store = useStore();
    const storedValue = useSelector(state => selectStoredValue(state, key));
    const setValue = useCallback(
        update => {
            const value =
                typeof update === 'function'
                    ? update(selectStoredValue(store.getState(), key))
                    : update;
            store.dispatch(setStoredValue({ key, value }));
        },
        [key, store],
    );
    return [storedValue, setValue];
}
