import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../../../hooks/useAdapters';
import { selectActiveJobId } from '../../../../store/resumeFill';

/** Returns the two ways to start AI fill. One job runs at a time, while isFilling is true. */
export function useFillActions() {
    const navigation = useNavigation();
    const { documentPicker } = useAdapters();
    return {
        isFilling: Boolean(useSelector(selectActiveJobId)),
        async choosePdf() {
            const file = await documentPicker.pickDocument('resume');
            if (file) {
                navigation.navigate('ResumeFill', { file });
            }
        },
        openNotes: () => navigation.navigate('ResumeNotes'),
    };
}
