import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, ChipField, PickerField } from '../../../components/ui';
import { useSkills } from '../../../hooks/useSkills';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { RESUME_SKILL_KINDS } from '../../../utils/resumeSkills';

/** A form field whose value is a list of skill ids. */
export function SkillsField({ value, onChange, ...fieldProps }) {
    const { t } = useTranslation('recruiter');
    const { getSkillLabel, listSkillOptions } = useSkills();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    return (
        <PickerField
            text={value.map(getSkillLabel).join(', ')}
            placeholder={t('actions.select')}
            onPress={() => setIsOpen(true)}
            {...fieldProps}
        >
            <BottomSheet
                isOpen={isOpen}
                title={fieldProps.label}
                description={t('editor.skillCount', {
                    selectedCount: value.length,
                    limit: CONSTRAINTS.PostingRequest.tags.maxItems,
                })}
                footer={<ActionButton label={t('actions.done')} onPress={closeSheet} />}
                isFullHeight
                onClose={closeSheet}
            >
                {RESUME_SKILL_KINDS.map(kind => (
                    <ChipField
                        key={kind}
                        label={t(`editor.skillKinds.${kind}`)}
                        options={listSkillOptions(kind)}
                        value={value}
                        onChange={onChange}
                    />
                ))}
            </BottomSheet>
        </PickerField>
    );
}
