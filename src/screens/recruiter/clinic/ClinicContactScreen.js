import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, DiscardGuard, InlineBanner, ScreenLayout } from '../../../components/ui';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUpdateClinicContactMutation } from '../../../services/generated/endpoints';
import { ClinicFormLoader } from './ClinicFormLoader';
import { buildContactValues, ContactFields } from './ContactFields';

function ContactForm({ title, clinic }) {
    const { t } = useTranslation('recruiter');
    const [updateContact] = useUpdateClinicContactMutation();
    const form = useForm({ defaultValues: buildContactValues(clinic) });
    const { hasChanges, exitEditor } = useEditorExit(form);

    const submitForm = useFormSubmit(form, async clinicContactRequest => {
        await updateContact({ clinicContactRequest }).unwrap();
        exitEditor(t('clinic.contactSaved'));
    });

    return (
        <ScreenLayout
            title={title}
            footer={<ActionButton label={t('actions.save')} onPress={submitForm} />}
        >
            <InlineBanner message={t('clinic.contactNotice')} />
            <ContactFields form={form} />
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

export function ClinicContactScreen() {
    const { t } = useTranslation('recruiter');
    return <ClinicFormLoader title={t('clinic.editTitle')} Form={ContactForm} />;
}
