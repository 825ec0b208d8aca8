import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showToast } from '../../services/toast.service';
import { ActionButton, BottomSheet, ChoiceRow, FormField, ListSection } from '../ui';

/**
 * Asks for one of reasonOptions and a note, and closes when onSend(values) resolves.
 * noteField holds the props of the note's FormField. Other props go to BottomSheet.
 */
export function ReportSheet({ reasonOptions, noteField, onSend, onClose, ...sheetProps }) {
    const { t } = useTranslation();
    const form = useForm({ defaultValues: { reason: null, [noteField.name]: '' } });
    const reason = useWatch({ control: form.control, name: 'reason' });
    const sendReport = useFormSubmit(form, async values => {
        await onSend(values);
        showToast(t('report.sent'));
        onClose();
        form.reset();
    });

    return (
        <BottomSheet
            footer={
                <ActionButton label={t('report.send')} isDisabled={!reason} onPress={sendReport} />
            }
            onClose={onClose}
            {...sheetProps}
        >
            <ListSection>
                {reasonOptions.map(({ value, label }) => (
                    <ChoiceRow
                        key={value}
                        title={label}
                        isChecked={value === reason}
                        onPress={() => form.setValue('reason', value)}
                    />
                ))}
            </ListSection>
            <FormField control={form.control} {...noteField} />
        </BottomSheet>
    );
}
