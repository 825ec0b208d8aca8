// What the character is saying. Its room shows the bubble when visible, and an overlay otherwise.
import { createSlice } from '@reduxjs/toolkit';

export const speechSlice = createSlice({
    name: 'speech',
    initialState: { message: null, isRoomVisible: false },
    reducers: {
        /** payload is a key of `speech` in me.json. */
        showSpeech(state, { payload }) {
            state.message = { key: payload };
        },
        hideSpeech(state) {
            state.message = null;
        },
        setRoomVisibility(state, { payload }) {
            state.isRoomVisible = payload;
        },
    },
    selectors: { selectSpeech: state => state },
});

export const { hideSpeech, setRoomVisibility, showSpeech } = speechSlice.actions;
export const { selectSpeech } = speechSlice.selectors;
