import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { formatDate, formatTime } from '../../utils/formatting';
import { getKstDate } from '../../utils/kstDate';
import { PickerField } from './PickerField';

const DEFAULT_TIME = '09:00';

/**
 * Edits a YYYY-MM-DD value (mode="date") or an HH:mm value (mode="time") with the system picker.
 * frame is the component that draws the field. It takes the props of PickerField.
 */
export function DateTimeField({
    mode = 'date',
    value,
    minimumDate,
    onChange,
    frame: Frame = PickerField,
    ...fieldProps
}) {
    const { t, i18n } = useTranslation();
    const { DateTimePicker } = useAdapters();
    const [isOpen, setIsOpen] = useState(false);
    const isDate = mode === 'date';
    const formatValue = isDate ? formatDate : formatTime;
    const defaultValue = isDate ? minimumDate ?? getKstDate() : DEFAULT_TIME;

    function togglePicker() {
        Keyboard.dismiss();
        // The iOS wheel reports no value until it moves, so its initial value is adopted here.
        // Android's dialog reports it on OK, and Cancel must leave the field empty.
        if (!value && Platform.OS !== 'android') {
            onChange(defaultValue);
        }
        setIsOpen(!isOpen);
    }

    return (
        <Frame
            text={value && formatValue(value)}
            placeholder={t('actions.select')}
            icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
            onPress={togglePicker}
            {...fieldProps}
        >
            {isOpen && (
                <DateTimePicker
                    mode={mode}
                    value={value || defaultValue}
                    minimumDate={minimumDate}
                    language={i18n.language}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </Frame>
    );
}
