import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, FormField } from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useReviewClinicMutation } from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { showToast } from '../../../services/toast.service';

/** Sets the status of clinic after a confirmation, which asks for a reason unless it approves. */
export function ReviewDecisionButton({ clinic, status }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const [reviewClinic] = useReviewClinicMutation();
    const [isOpen, setIsOpen] = useState(false);
    const form = useForm({ defaultValues: { status, reason: '' } });
    const isApproval = status === 'approved';
    const tone = isApproval ? 'brand' : 'critical';
    const getText = key => t(`review.decisions.${status}.${key}`, { clinicName: clinic.name });

    function openSheet() {
        // A refetch behind the open sheet must not change the submission that is decided.
        form.setValue('submittedAt', clinic.submittedAt);
        setIsOpen(true);
    }

    const submitForm = useFormSubmit(form, async clinicReviewRequest => {
        await reviewClinic({ clinicId: clinic.id, clinicReviewRequest }).unwrap();
        setIsOpen(false);
        showToast(getText('done'));
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    });

    return (
        <>
            <ActionButton
                label={getText('button')}
                variant={isApproval ? 'filled' : 'outlined'}
                tone={tone}
                onPress={openSheet}
            />
            <BottomSheet
                isOpen={isOpen}
                title={getText('title')}
                description={getText('description')}
                footer={
                    <>
                        <ActionButton label={getText('confirm')} tone={tone} onPress={submitForm} />
                        <ActionButton
                            label={t('actions.cancel')}
                            variant="tinted"
                            tone="neutral"
                            onPress={() => setIsOpen(false)}
                        />
                    </>
                }
                onClose={() => setIsOpen(false)}
            >
                {!isApproval && (
                    <FormField
                        control={form.control}
                        name="reason"
                        constraints={CONSTRAINTS.ClinicReviewRequest.reason}
                        isRequired
                        label={t('review.reason')}
                        hint={t('review.reasonHint')}
                        multiline
                    />
                )}
            </BottomSheet>
        </>
    );
}
