// Small per-account values that survive a restart, such as drafts.
import { createSlice } from '@reduxjs/toolkit';

export const storedValuesSlice = createSlice({
    name: 'storedValues',
    initialState: {},
    reducers: {
        /** value=undefined deletes the key. */
        setStoredValue(state, { payload: { key, value } }) {
            if (value === undefined) {
                delete state[key];
            } else {
                state[key] = value;
            }
        },
    },
    selectors: { selectStoredValue: (state, key) => state[key] },
});

export const { setStoredValue } = storedValuesSlice.actions;
export const { selectStoredValue } = storedValuesSlice.selectors;
