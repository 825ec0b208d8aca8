import NativeDateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// The library's component resets the open dialog's selection whenever its parent renders.
function AndroidDialog({ mode, ...options }) {
    const openDialog = useEffectEvent(() => DateTimePickerAndroid.open({ mode, ...options }));
    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);
    return null;
}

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

    const pickerProps = {
        mode,
        value: parseISO(mode === 'date' ? value : `2000-01-01T${value}`),
        minimumDate: minimumDate && parseISO(minimumDate),
        onValueChange: handleValueChange,
    };
    return isDialog ? (
        <AndroidDialog {...pickerProps} onDismiss={onClose} />
    ) : (
        <NativeDateTimePicker {...pickerProps} display="spinner" locale={language} />
    );
}
