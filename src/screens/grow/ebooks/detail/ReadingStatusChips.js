import { ChipGroup } from '../../../../components/ui';
import { useEnumOptions } from '../../../../hooks/useEnumOptions';
import { useSetReadingStatusMutation } from '../../../../services/generated/endpoints';
import { useEntryField } from './useEntryField';

/** Choosing a status adds the book to the reading list. */
export function ReadingStatusChips({ ebookId, savedStatus }) {
    const [setReadingStatus] = useSetReadingStatusMutation();
    const [selectedStatus, changeStatus] = useEntryField(savedStatus, status =>
        setReadingStatus({ ebookId, readingStatusRequest: { status } }),
    );
    return (
        <ChipGroup
            options={useEnumOptions('ReadingStatus')}
            value={selectedStatus}
            onChange={changeStatus}
        />
    );
}
