// Creates a collection, or edits the one named by route.params.collectionId.
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    DeleteAction,
    DiscardGuard,
    FormField,
    FormLoader,
    ScreenLayout,
} from '../../../components/ui';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
    useCreateEbookCollectionMutation,
    useDeleteEbookCollectionMutation,
    useGetEbookCurationQuery,
    useUpdateEbookCollectionMutation,
} from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { CollectionEbooksField } from './CollectionEbooksField';

const FIELD_CONSTRAINTS = CONSTRAINTS.EbookCollectionRequest;
const EMPTY_COLLECTION = { title: '', description: '', ebooks: [] };

function CollectionForm({ collection = EMPTY_COLLECTION }) {
    const { t } = useTranslation('admin');
    const collectionId = collection.id;
    const [createCollection] = useCreateEbookCollectionMutation();
    const [updateCollection] = useUpdateEbookCollectionMutation();
    const [deleteCollection] = useDeleteEbookCollectionMutation();
    const form = useForm({ defaultValues: collection });
    const { hasChanges, exitEditor } = useEditorExit(form);
    const bindField = name => ({
        control: form.control,
        name,
        label: t(`collection.fields.${name}`),
    });

    const submitCollection = useFormSubmit(form, async ({ title, description, ebooks }) => {
        const ebookCollectionRequest = { title, description, ebookIds: ebooks.map(({ id }) => id) };
        const saveCollection = collectionId ? updateCollection : createCollection;
        await saveCollection({ collectionId, ebookCollectionRequest }).unwrap();
        exitEditor(t('collection.saved'));
    });

    async function deleteAndExit() {
        await deleteCollection({ collectionId }).unwrap();
        exitEditor(t('collection.deleted'));
    }

    return (
        <ScreenLayout
            title={t(collectionId ? 'collection.edit' : 'collection.new')}
            actions={
                collectionId && (
                    <DeleteAction
                        title={t('collection.deleteTitle')}
                        description={t('collection.deleteDescription')}
                        onDelete={deleteAndExit}
                    />
                )
            }
            footer={<ActionButton label={t('actions.save')} onPress={submitCollection} />}
        >
            <FormField {...bindField('title')} constraints={FIELD_CONSTRAINTS.title} />
            <FormField {...bindField('description')} constraints={FIELD_CONSTRAINTS.description} />
            <FormField
                {...bindField('ebooks')}
                constraints={FIELD_CONSTRAINTS.ebookIds}
                component={CollectionEbooksField}
            />
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

export function CollectionEditorScreen({ route }) {
    const { t } = useTranslation('admin');
    const collectionId = route.params?.collectionId;
    const curationQuery = useGetEbookCurationQuery(undefined, { skip: !collectionId });
    if (!collectionId) {
        return <CollectionForm />;
    }
    return (
        <FormLoader title={t('collection.edit')} query={curationQuery}>
            {({ collections }) => (
                <CollectionForm collection={collections.find(({ id }) => id === collectionId)} />
            )}
        </FormLoader>
    );
}
