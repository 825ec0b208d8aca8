import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    BottomSheet,
    ChoiceRow,
    FormField,
    ListSection,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useReportContentMutation } from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { showToast } from '../../../services/toast.service';

/** @param {{reference: import('../../../services/generated/types').ContentReference}} props */
export function ReportSheet({ reference, isOpen, onClose }) {
    const { t } = useTranslation('together');
    const reasonOptions = useEnumOptions('ContentReportReason');
    const [reportContent] = useReportContentMutation();
    const form = useForm({ defaultValues: { reason: null, note: '' } });
    const reason = useWatch({ control: form.control, name: 'reason' });
    const sendReport = useFormSubmit(form, async values => {
        await reportContent({ contentReportRequest: { ...reference, ...values } }).unwrap();
        showToast(t('report.sent'));
        onClose();
    });

    return (
        <BottomSheet
            isOpen={isOpen}
            title={t(`report.titles.${reference.targetType}`)}
            description={t('report.description')}
            footer={
                <ActionButton label={t('report.send')} isDisabled={!reason} onPress={sendReport} />
            }
            onClose={onClose}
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
                constraints={CONSTRAINTS.ContentReportRequest.note}
            />
        </BottomSheet>
    );
}
