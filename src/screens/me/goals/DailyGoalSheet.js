import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, FormField, HStack, ToggleChip } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { CONSTRAINTS } from '../../../services/generated/schemas';

const SUGGESTION_KEYS = ['quiz', 'stretch', 'water', 'read'];

/** Renames goal, or adds one if goal is undefined. A dismissal keeps the typed title. */
export function DailyGoalSheet({ goal, isOpen, onSave, onDelete, onClose }) {
    const { t } = useTranslation('me');
    const form = useForm({ values: { title: goal?.content.title ?? '' } });
    const submitForm = useFormSubmit(form, async ({ title }) => {
        await onSave(title.trim());
        onClose();
        if (!goal) {
            form.reset();
        }
    });
    // The return key and the button share one action, so that pressing both saves once.
    const [saveGoal] = useAsyncAction(submitForm);
    const suggestions = SUGGESTION_KEYS.map(key => t(`goals.suggestions.${key}`));

    const footer = (
        <>
            <ActionButton label={t(goal ? 'actions.save' : 'actions.add')} onPress={saveGoal} />
            {goal && (
                <ActionButton
                    label={t('actions.delete')}
                    variant="tinted"
                    tone="critical"
                    onPress={onDelete}
                />
            )}
        </>
    );
    return (
        <BottomSheet
            isOpen={isOpen}
            title={t(goal ? 'goals.editTitle' : 'goals.add')}
            footer={footer}
            onClose={onClose}
        >
            <FormField
                control={form.control}
                name="title"
                label={t('goals.titleLabel')}
                placeholder={t('goals.placeholder')}
                constraints={CONSTRAINTS.DailyGoalContent.title}
                returnKeyType="done"
                onSubmitEditing={() => saveGoal()}
            />
            {!goal && (
                <HStack gap="sm" isWrapping>
                    {suggestions.map(title => (
                        <ToggleChip
                            key={title}
                            label={title}
                            onPress={() => form.setValue('title', title, { shouldValidate: true })}
                        />
                    ))}
                </HStack>
            )}
        </BottomSheet>
    );
}
