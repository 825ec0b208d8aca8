import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, HStack, IconButton, VStack } from '../../../../components/ui';
import { editItem, readValue } from '../../../../utils/resumeDraft';
import { useResumeDraft } from '../useResumeDraft';
import { DraftField, DraftForm } from './DraftForm';
import { YearMonthField } from './YearMonthField';

/** The form of the experience or education row at path. The row is created by its first edit. */
export function RowForm({ path, title, children }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const { draft, changeDraft } = useResumeDraft();
    const [isConfirming, setIsConfirming] = useState(false);

    function deleteRow() {
        navigation.goBack();
        changeDraft(current => editItem(current, path, null));
    }

    const deleteButton = draft && readValue(draft, path) && (
        <IconButton
            icon="trash-can-outline"
            label={t('actions.delete')}
            onPress={() => setIsConfirming(true)}
        />
    );
    return (
        <DraftForm title={title} itemPaths={[path]} actions={deleteButton}>
            {children}
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('row.deleteTitle')}
                description={t('row.deleteDescription')}
                confirmLabel={t('row.deleteConfirm')}
                isDestructive
                onConfirm={deleteRow}
                onClose={() => setIsConfirming(false)}
            />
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
