import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditorExit } from '../../../hooks/useEditorExit';
import {
    ActionButton,
    ChipField,
    DiscardGuard,
    FormField,
    FormLoader,
    FormSection,
    ScreenLayout,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
    useGetFeeProcedureQuery,
    useUpdateFeeProcedureMutation,
} from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';

const FIELD_CONSTRAINTS = CONSTRAINTS.FeeProcedureRequest;

function FeeProcedureForm({ procedure: { code, name, nameEn, category, aliases } }) {
    const { t } = useTranslation('fees');
    const categoryOptions = useEnumOptions('FeeCategory');
    const [updateProcedure] = useUpdateFeeProcedureMutation();
    const form = useForm({
        defaultValues: { name, nameEn, category, aliases: aliases.join(', ') },
    });
    const { control } = form;
    const { hasChanges, exitEditor } = useEditorExit(form);

    const submitProcedure = useFormSubmit(form, async values => {
        const feeProcedureRequest = {
            ...values,
            aliases: values.aliases.split(/[,\n]/).filter(alias => alias.trim() !== ''),
        };
        await updateProcedure({ procedureCode: code, feeProcedureRequest }).unwrap();
        exitEditor(t('procedure.saved'));
    });

    return (
        <ScreenLayout
            title={t('procedure.edit')}
            footer={<ActionButton label={t('actions.save')} onPress={submitProcedure} />}
        >
            <FormSection title={code}>
                <FormField
                    control={control}
                    name="name"
                    label={t('fields.name')}
                    constraints={FIELD_CONSTRAINTS.name}
                />
                <FormField
                    control={control}
                    name="nameEn"
                    label={t('fields.nameEn')}
                    constraints={FIELD_CONSTRAINTS.nameEn}
                />
                <FormField
                    control={control}
                    name="aliases"
                    label={t('fields.aliases')}
                    hint={t('hints.aliases')}
                    multiline
                />
                <FormField
                    control={control}
                    name="category"
                    label={t('fields.category')}
                    component={ChipField}
                    options={categoryOptions}
                />
            </FormSection>
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

export function FeeProcedureEditorScreen({ route }) {
    const { t } = useTranslation('fees');
    const query = useGetFeeProcedureQuery({ procedureCode: route.params.procedureCode });
    return (
        <FormLoader title={t('procedure.edit')} query={query}>
            {procedure => <FeeProcedureForm procedure={procedure} />}
        </FormLoader>
    );
}
