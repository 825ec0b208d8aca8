import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/**
 * Edits a wall-clock value: YYYY-MM-DD for mode="date" and HH:mm for mode="time".
 * iOS shows an inline wheel. Android shows a dialog and calls onClose when it ends.
 */
export function DateTimePicker({ mode, value, minimumDate, language, onChange, onClose }) {
    const isDialog = Platform.OS === 'android';

    function handleValueChange(_, date) {
        if (isDialog) {
            onClose();
        }
        onChange(format(date, VALUE_PATTERNS[mode]));
    }

    return (
        <NativeDateTimePicker
            mode={mode}
            display={isDialog ? 'default' : 'spinner'}
            locale={language}
            value={parseISO(mode === 'date' ? value : `2000-01-01T${value}`)}
            minimumDate={minimumDate && parseISO(minimumDate)}
            onValueChange={handleValueChange}
            onDismiss={onClose}
        />
    );
}
