import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showToast } from '../../services/toast.service';
import { ActionButton, BottomSheet, ChoiceRow, FormField, ListSection } from '../ui';

/**
 * Asks for one of reasonOptions and an optional note, and closes when onSend({reason, note})
 * resolves. Other props go to BottomSheet.
 */
export function ReportSheet({ reasonOptions, noteConstraints, onSend, onClose, ...sheetProps }) {
    const { t } = useTranslation('together');
    const form = useForm({ defaultValues: { reason: null, note: '' } });
    const reason = useWatch({ control: form.control, name: 'reason' });
    const sendReport = useFormSubmit(form, async values => {
        await onSend(values);
        showToast(t('report.sent'));
        onClose();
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
            <FormField
                control={form.control}
                name="note"
                label={t('report.note')}
                constraints={noteConstraints}
            />
        </BottomSheet>
    );
}
