// Creates a pick, or edits the one named by route.params.ebookId.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/app/ButtonRow';
import {
    ActionButton,
    DeleteAction,
    DiscardGuard,
    FormLoader,
    IconButton,
    ScreenLayout,
} from '../../../components/ui';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
    useCreateEbookMutation,
    useDeleteEbookDraftMutation,
    useGetAdminEbookQuery,
    useUpdateEbookMutation,
} from '../../../services/generated/endpoints';
import { CoverField } from './CoverField';
import { EbookFields } from './EbookFields';
import { buildEbookRequest, buildFormValues } from './ebookFormValues';
import { PickActivity } from './PickActivity';

// The names, in admin.json, of the buttons that save with isPublished false and true.
const ACTION_NAMES_BY_STATUS = {
    draft: { hide: 'saveDraft', show: 'publish' },
    published: { hide: 'unpublish', show: 'save' },
    unpublished: { hide: 'save', show: 'publish' },
};

function EbookForm({ pick }) {
    const { t } = useTranslation('admin');
    const navigation = useNavigation();
    const [createEbook] = useCreateEbookMutation();
    const [updateEbook] = useUpdateEbookMutation();
    const [deleteDraft] = useDeleteEbookDraftMutation();
    const [isUploading, setIsUploading] = useState(false);
    const form = useForm({ defaultValues: buildFormValues(pick?.ebook) });
    const { hasChanges, exitEditor } = useEditorExit(form);
    const { id: ebookId, status = 'draft' } = pick?.ebook ?? {};
    const actionNames = ACTION_NAMES_BY_STATUS[status];
    const isBusy = isUploading || form.formState.isSubmitting;

    async function saveEbook(values, isPublished) {
        const ebookRequest = buildEbookRequest(values, isPublished);
        await (pick
            ? updateEbook({ ebookId, ebookRequest })
            : createEbook({ ebookRequest })
        ).unwrap();
        exitEditor(t(`editor.results.${isPublished ? actionNames.show : actionNames.hide}`));
    }
    const submitHidden = useFormSubmit(form, values => saveEbook(values, false));
    const submitPublished = useFormSubmit(form, values => saveEbook(values, true));
    const showPreview = useFormSubmit(form, values =>
        navigation.navigate('AdminEbookPreview', { ebook: buildEbookRequest(values, true) }),
    );

    async function deleteAndExit() {
        await deleteDraft({ ebookId }).unwrap();
        exitEditor(t('editor.results.delete'));
    }

    const actions = (
        <>
            {pick && status === 'draft' && (
                <DeleteAction title={t('editor.deleteTitle')} onDelete={deleteAndExit} />
            )}
            <IconButton icon="eye-outline" label={t('actions.preview')} onPress={showPreview} />
        </>
    );
    const footer = (
        <ButtonRow>
            <ActionButton
                variant="outlined"
                label={t(`editor.actions.${actionNames.hide}`)}
                isDisabled={isBusy}
                onPress={submitHidden}
            />
            <ActionButton
                label={t(`editor.actions.${actionNames.show}`)}
                isDisabled={isBusy}
                onPress={submitPublished}
            />
        </ButtonRow>
    );
    return (
        <ScreenLayout
            title={t(pick ? 'editor.edit' : 'editor.new')}
            actions={actions}
            footer={footer}
        >
            {pick && <PickActivity pick={pick} />}
            <CoverField control={form.control} onUploadingChange={setIsUploading} />
            <EbookFields control={form.control} />
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

export function EbookEditorScreen({ route }) {
    const { t } = useTranslation('admin');
    const ebookId = route.params?.ebookId;
    const pickQuery = useGetAdminEbookQuery({ ebookId }, { skip: !ebookId });
    if (!ebookId) {
        return <EbookForm />;
    }
    // The form reads its values once, while the counts above it follow each refetch.
    return (
        <FormLoader title={t('editor.edit')} query={pickQuery}>
            {() => <EbookForm pick={pickQuery.currentData} />}
        </FormLoader>
    );
}
