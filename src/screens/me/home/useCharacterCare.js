import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../hooks/useAdapters';
import {
    generatedApi,
    useFeedCharacterMutation,
    useGetCharacterQuery,
    usePetCharacterMutation,
} from '../../../services/generated/endpoints';
import { showSpeech } from '../../../store/speechSlice';

// Hunger decays and the pet count resets on the server, without an event.
const POLLING_INTERVAL_MS = 60000;

export function useCharacterCare() {
    const dispatch = useDispatch();
    const { haptics } = useAdapters();
    const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
    const query = useGetCharacterQuery(undefined, { pollingInterval });
    const [sendFeed] = useFeedCharacterMutation();
    const [sendPet] = usePetCharacterMutation();

    async function performCare(sendMutation, speechKey) {
        const character = await sendMutation().unwrap();
        dispatch(generatedApi.util.updateQueryData('getCharacter', undefined, () => character));
        dispatch(showSpeech(speechKey));
        haptics.playTap();
    }

    return {
        query,
        feedCharacter: () => performCare(sendFeed, 'fed'),
        petCharacter: () => performCare(sendPet, 'petted'),
    };
}
