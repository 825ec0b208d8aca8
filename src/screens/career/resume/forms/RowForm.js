import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeleteAction, HStack, VStack } from '../../../../components/ui';
import { editItem, readValue } from '../../../../utils/resumeDraft';
import { useResumeDraft } from '../useResumeDraft';
import { DraftField, DraftForm } from './DraftForm';
import { YearMonthField } from './YearMonthField';

/** The form of the experience or education row at path. The row is created by its first edit. */
export function RowForm({ path, title, children }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const { draft, changeDraft } = useResumeDraft();

    function deleteRow() {
        navigation.goBack();
        changeDraft(current => editItem(current, path, null));
    }

    const deleteButton = draft && readValue(draft, path) && (
        <DeleteAction
            title={t('row.deleteTitle')}
            description={t('row.deleteDescription')}
            onDelete={deleteRow}
        />
    );
    return (
        <DraftForm title={title} itemPaths={[path]} actions={deleteButton}>
            {children}
        </DraftForm>
    );
}

/** The start and end of the row at path. The end can lie futureYearCount years ahead. */
export function PeriodFields({ path, hasEnd = true, futureYearCount }) {
    return (
        <HStack gap="sm" align="flex-start">
            <VStack isFlexible>
                <DraftField path={`${path}.start`} component={YearMonthField} />
            </VStack>
            {hasEnd && (
                <VStack isFlexible>
                    <DraftField
                        path={`${path}.end`}
                        component={YearMonthField}
                        futureYearCount={futureYearCount}
                    />
                </VStack>
            )}
        </HStack>
    );
}
