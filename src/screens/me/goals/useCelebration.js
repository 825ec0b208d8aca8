import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../hooks/useAdapters';
import { showSpeech } from '../../../store/speechSlice';

/** Returns a function that plays the success haptic and has the character say speechKey. */
export function useCelebration() {
    const dispatch = useDispatch();
    const { haptics } = useAdapters();
    return function celebrateProgress(speechKey) {
        haptics.playSuccess();
        dispatch(showSpeech(speechKey));
    };
}
