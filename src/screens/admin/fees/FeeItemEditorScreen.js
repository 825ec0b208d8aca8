// Edits the fee row route.params.itemId, or adds one, prefilled from route.params.procedureCode.
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditorExit } from '../../../hooks/useEditorExit';
import {
    ActionButton,
    ChipField,
    DateTimeField,
    DeleteAction,
    DiscardGuard,
    FormField,
    FormLoader,
    FormSection,
    ListRow,
    ListSection,
    ScreenLayout,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
    useCreateFeeItemMutation,
    useDeleteFeeItemMutation,
    useGetFeeProcedureQuery,
    useUpdateFeeItemMutation,
} from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { getProcedureNames } from '../../../utils/feeRates';
import { formatNumber, joinDetails } from '../../../utils/formatting';
import { parseAmount } from '../../../utils/numberFields';

// The amount is typed as text, with or without thousands separators.
const AMOUNT_CONSTRAINTS = { minLength: 1, pattern: '^(\\d+|\\d{1,3}(,\\d{3})+)$' };

function FeeItemForm({ title, procedure, item }) {
    const { t } = useTranslation('fees');
    const tierOptions = useEnumOptions('FeeTier');
    const [createItem] = useCreateFeeItemMutation();
    const [updateItem] = useUpdateFeeItemMutation();
    const [deleteItem] = useDeleteFeeItemMutation();
    const form = useForm({
        defaultValues: item
            ? { amountKrw: formatNumber(item.amountKrw), effectiveFrom: item.effectiveFrom }
            : {
                  code: procedure?.code ?? '',
                  name: procedure?.name ?? '',
                  tier: 'clinic',
                  amountKrw: '',
                  effectiveFrom: null,
              },
    });
    const { hasChanges, exitEditor } = useEditorExit(form);
    const bindField = name => ({
        control: form.control,
        name,
        label: t(`fields.${name}`),
        constraints: CONSTRAINTS.FeeRow[name],
    });

    const submitItem = useFormSubmit(form, async values => {
        const body = { ...values, amountKrw: parseAmount(values.amountKrw) };
        const request = item
            ? updateItem({ itemId: item.id, feeItemRequest: body })
            : createItem({ feeRow: body });
        await request.unwrap();
        exitEditor(t('item.saved'));
    });

    async function deleteAndExit() {
        await deleteItem({ itemId: item.id }).unwrap();
        exitEditor(t('item.deleted'));
    }

    return (
        <ScreenLayout
            title={title}
            actions={
                item && (
                    <DeleteAction
                        title={t('item.deleteTitle')}
                        description={t('item.deleteDescription')}
                        onDelete={deleteAndExit}
                    />
                )
            }
            footer={<ActionButton label={t('actions.save')} onPress={submitItem} />}
        >
            {item ? (
                <ListSection footnote={t('item.correctionHint')}>
                    <ListRow
                        title={getProcedureNames(procedure)[0]}
                        description={joinDetails(item.code, t(`tierNames.${item.tier}`))}
                    />
                </ListSection>
            ) : (
                <FormSection title={t('item.procedure')}>
                    <FormField
                        {...bindField('code')}
                        placeholder={t('item.codeExample')}
                        patternMessage={t('FeeProblemCode.invalid_code')}
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                    <FormField
                        {...bindField('name')}
                        placeholder={t('item.nameExample')}
                        hint={t('hints.name')}
                    />
                    <FormField {...bindField('tier')} component={ChipField} options={tierOptions} />
                </FormSection>
            )}
            <FormSection title={t('item.rate')}>
                <FormField
                    {...bindField('amountKrw')}
                    constraints={AMOUNT_CONSTRAINTS}
                    patternMessage={t('FeeProblemCode.invalid_amount')}
                    hint={t('hints.amountKrw')}
                    keyboardType="number-pad"
                />
                <FormField
                    {...bindField('effectiveFrom')}
                    component={DateTimeField}
                    hint={t('hints.effectiveFrom')}
                    isRequired
                />
            </FormSection>
            <DiscardGuard hasChanges={hasChanges} />
        </ScreenLayout>
    );
}

export function FeeItemEditorScreen({ route }) {
    const { t } = useTranslation('fees');
    const { procedureCode, itemId } = route.params ?? {};
    const query = useGetFeeProcedureQuery({ procedureCode }, { skip: !procedureCode });
    const title = t(itemId ? 'item.edit' : 'item.new');
    if (!procedureCode) {
        return <FeeItemForm title={title} />;
    }
    return (
        <FormLoader title={title} query={query}>
            {procedure => (
                <FeeItemForm
                    title={title}
                    procedure={procedure}
                    item={procedure.items.find(({ id }) => id === itemId)}
                />
            )}
        </FormLoader>
    );
}
