import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, ChipGroup, InlineBanner } from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useChangeApplicantStatusMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { getFieldErrorMessage } from '../../../utils/errorMessages';
import { buildKstInstant, getKstDate, getKstTime } from '../../../utils/kstDate';
import { InterviewFields } from './InterviewFields';

function buildFormValues({ id, status, allowedStatuses, interviewAt, interviewNote }) {
    return {
        applicationId: id,
        status: allowedStatuses.find(each => each !== status) ?? status,
        interviewDate: interviewAt ? getKstDate(interviewAt) : '',
        interviewTime: interviewAt ? getKstTime(interviewAt) : '',
        interviewNote,
    };
}

/** @returns {import('../../../services/generated/types').StatusRequest} */
function buildStatusRequest({ status, interviewDate, interviewTime, interviewNote }) {
    if (status !== 'interview') {
        return { status };
    }
    const interviewAt = interviewDate ? buildKstInstant(interviewDate, interviewTime) : null;
    return { status, interviewAt, interviewNote };
}

/** @param {{applicant: import('../../../services/generated/types').Applicant}} props */
export function StatusSheet({ applicant, isOpen, onClose }) {
    const { t } = useTranslation('recruiter');
    const [changeStatus] = useChangeApplicantStatusMutation();
    const form = useForm({ values: buildFormValues(applicant) });
    const status = form.watch('status');
    const isRescheduling = status === 'interview' && applicant.status === 'interview';
    const action = isRescheduling ? 'reschedule' : status;

    const submitForm = useFormSubmit(form, async values => {
        try {
            const statusRequest = buildStatusRequest(values);
            await changeStatus({ applicationId: values.applicationId, statusRequest }).unwrap();
        } catch (error) {
            // The form splits interviewAt into two fields.
            if (error.fields?.interviewAt) {
                const message = getFieldErrorMessage(error.fields.interviewAt);
                form.setError('interviewTime', { message });
            }
            throw error;
        }
        onClose();
        showToast(t(`status.done.${action}`));
    });

    return (
        <BottomSheet
            isOpen={isOpen}
            title={t('status.title', { name: applicant.name ?? t('applicants.anonymous') })}
            description={t('status.description')}
            footer={
                <ActionButton
                    label={t(`status.submit.${action}`)}
                    tone={status === 'rejected' ? 'critical' : 'brand'}
                    onPress={submitForm}
                />
            }
            onClose={onClose}
        >
            <ChipGroup
                options={applicant.allowedStatuses.map(value => ({
                    value,
                    label: t(`stages.${value}`),
                }))}
                value={status}
                onChange={value => form.setValue('status', value)}
            />
            {status === 'interview' && <InterviewFields form={form} />}
            {status === 'offered' && (
                <InlineBanner tone="brand" icon="party-popper" message={t('status.offerHint')} />
            )}
            {status === 'rejected' && (
                <InlineBanner
                    tone="critical"
                    icon="alert-circle-outline"
                    title={t('status.rejectionTitle')}
                    message={t('status.rejectionWarning')}
                />
            )}
        </BottomSheet>
    );
}
