// Choices that belong to the device and outlive a sign-out.
import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
    name: 'preferences',
    // language=null follows the device.
    initialState: { language: null, lastSignInProvider: null },
    reducers: {
        updatePreferences: (state, { payload }) => ({ ...state, ...payload }),
    },
    selectors: { selectPreferences: state => state },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
