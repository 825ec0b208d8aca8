import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatBusinessNumber } from '../../../components/recruiter/clinicFormatting';
import {
    ActionButton,
    DiscardGuard,
    FormField,
    FormSection,
    ScreenLayout,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSubmitClinicMutation } from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { ClinicFormLoader } from './ClinicFormLoader';
import { CertificateField } from './CertificateField';
import { buildContactValues, ContactFields } from './ContactFields';

const EMPTY_VALUES = {
    name: '',
    businessNumber: '',
    certificateKey: null,
    phone: '',
    address: '',
    position: null,
};

/** @returns {import('../../../services/generated/types').ClinicRequest} */
function buildFormValues(clinic) {
    return {
        name: clinic.name,
        businessNumber: formatBusinessNumber(clinic.businessNumber),
        certificateKey: clinic.certificateKey,
        ...buildContactValues(clinic),
    };
}

function VerificationForm({ title, clinic }) {
    const { t } = useTranslation('recruiter');
    const { region } = useCurrentUser();
    const [submitClinic] = useSubmitClinicMutation();
    const form = useForm({
        defaultValues: clinic ? buildFormValues(clinic) : { ...EMPTY_VALUES, region },
    });
    const { hasChanges, exitEditor } = useEditorExit(form);

    const submitForm = useFormSubmit(form, async clinicRequest => {
        await submitClinic({ clinicRequest }).unwrap();
        exitEditor(t('clinic.submitted'));
    });

    return (
        <ScreenLayout
            title={title}
            footer={<ActionButton label={t('clinic.submit')} onPress={submitForm} />}
        >
            <FormSection title={t('clinic.businessTitle')}>
                <FormField
                    control={form.control}
                    name="name"
                    constraints={CONSTRAINTS.ClinicRequest.name}
                    label={t('clinic.fields.name')}
                    placeholder={t('clinic.placeholders.name')}
                />
                <FormField
                    control={form.control}
                    name="businessNumber"
                    constraints={CONSTRAINTS.ClinicRequest.businessNumber}
                    isRequired
                    label={t('clinic.fields.businessNumber')}
                    placeholder={t('clinic.placeholders.businessNumber')}
                    patternMessage={t('clinic.businessNumberFormat')}
                    inputMode="numeric"
                />
                <FormField
                    control={form.control}
                    name="certificateKey"
                    component={CertificateField}
                    isRequired
                    label={t('clinic.fields.certificate')}
                    hint={t('certificate.hint')}
                />
            </FormSection>
            <ContactFields form={form} />
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

export function ClinicVerificationScreen() {
    const { t } = useTranslation('recruiter');
    return <ClinicFormLoader title={t('clinic.verificationTitle')} Form={VerificationForm} />;
}
