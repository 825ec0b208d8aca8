import { useForm } from 'react-hook-form';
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
import { useReportPostingMutation } from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { showToast } from '../../../services/toast.service';

export function ReportPostingSheet({ postingId, isOpen, onClose }) {
    const { t } = useTranslation('recruiter');
    const reasonOptions = useEnumOptions('PostingReportReason');
    const [reportPosting] = useReportPostingMutation();
    const form = useForm({ defaultValues: { reason: null, details: '' } });
    const reason = form.watch('reason');

    const submitForm = useFormSubmit(form, async postingReportRequest => {
        await reportPosting({ postingId, postingReportRequest }).unwrap();
        onClose();
        showToast(t('report.sent'));
    });

    return (
        <BottomSheet
            isOpen={isOpen}
            title={t('report.title')}
            description={t('report.description')}
            footer={
                <ActionButton
                    label={t('report.submit')}
                    isDisabled={!reason}
                    onPress={submitForm}
                />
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
                name="details"
                constraints={CONSTRAINTS.PostingReportRequest.details}
                label={t('report.details')}
                placeholder={t('report.detailsPlaceholder')}
                multiline
            />
        </BottomSheet>
    );
}
