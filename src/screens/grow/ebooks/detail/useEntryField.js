import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { generatedApi } from '../../../../services/generated/endpoints';
import { showErrorToast } from '../../../../services/toast.service';

/**
 * Returns [value, changeValue] for a field of a reading list entry. A chosen value shows at once
 * and gives way to savedValue when saveValue has failed or the list has been refetched.
 */
export function useEntryField(savedValue, saveValue) {
    const dispatch = useDispatch();
    const [pendingValue, setPendingValue] = useState();

    async function changeValue(value) {
        setPendingValue(value);
        const { error } = await saveValue(value);
        if (error) {
            showErrorToast(error);
        } else {
            const options = { subscribe: false, forceRefetch: true };
            await dispatch(generatedApi.endpoints.getReadingList.initiate(undefined, options));
        }
        setPendingValue(current => (current === value ? undefined : current));
    }

    return [pendingValue ?? savedValue, changeValue];
}
