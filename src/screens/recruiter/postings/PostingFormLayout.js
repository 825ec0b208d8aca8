import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, ScreenLayout } from '../../../components/ui';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { usePreviewPostingMutation } from '../../../services/generated/endpoints';
import { PostingFields } from './PostingFields';
import { buildPostingRequest } from './postingFormValues';

/** The screen of a posting form. onSubmit receives valid values; children precede the fields. */
export function PostingFormLayout({ title, form, submitLabel, onSubmit, children }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const [previewPosting] = usePreviewPostingMutation();
    const submitForm = useFormSubmit(form, onSubmit);
    const openPreview = useFormSubmit(form, async values => {
        const postingRequest = buildPostingRequest(values);
        const posting = await previewPosting({ postingRequest }).unwrap();
        navigation.navigate('PostingPreview', { posting });
    });
    return (
        <ScreenLayout
            title={title}
            actionLabel={t('actions.preview')}
            onAction={openPreview}
            footer={<ActionButton label={submitLabel} onPress={submitForm} />}
        >
            {children}
            <FormProvider {...form}>
                <PostingFields />
            </FormProvider>
        </ScreenLayout>
    );
}
