import { nanoid } from 'nanoid';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, FormField, HStack, IconButton, VStack } from '../../../components/ui';
import { CONSTRAINTS } from '../../../services/generated/schemas';

// A blank row is dropped on save instead of being an error.
const TITLE_CONSTRAINTS = { maxLength: CONSTRAINTS.ProjectCheckpoint.title.maxLength };

export function CheckpointFields({ control }) {
    const { t } = useTranslation('me');
    const { fields, append, remove } = useFieldArray({ control, name: 'checkpoints' });
    return (
        <VStack gap="md">
            {fields.map((field, index) => (
                <HStack key={field.id} gap="xs" align="flex-end">
                    <VStack isFlexible>
                        <FormField
                            control={control}
                            name={`checkpoints.${index}.title`}
                            label={t('projects.checkpoint', { number: index + 1 })}
                            constraints={TITLE_CONSTRAINTS}
                        />
                    </VStack>
                    <IconButton
                        icon="minus-circle-outline"
                        color="foregroundSecondary"
                        label={t('projects.removeCheckpoint', { number: index + 1 })}
                        onPress={() => remove(index)}
                    />
                </HStack>
            ))}
            {fields.length < CONSTRAINTS.ProjectContent.checkpoints.maxItems && (
                <ActionButton
                    label={t('projects.addCheckpoint')}
                    icon="plus"
                    variant="tinted"
                    size="medium"
                    onPress={() => append({ id: nanoid(), title: '', done: false })}
                />
            )}
        </VStack>
    );
}
