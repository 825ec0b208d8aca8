import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, PickerField } from '../ui';
import { useSkills } from '../../hooks/useSkills';
import { RESUME_SKILL_KINDS } from '../../utils/resumeSkills';
import { SkillChoices } from './SkillChoices';

/** A form field whose value is a list of up to maxCount skill ids. */
export function SkillsField({ value, maxCount, onChange, ...fieldProps }) {
    const { t } = useTranslation();
    const { getSkillLabel } = useSkills();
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
                description={t('skills.selection', {
                    selectedCount: value.length,
                    maxCount,
                })}
                footer={<ActionButton label={t('actions.done')} onPress={closeSheet} />}
                isFullHeight
                onClose={closeSheet}
            >
                <SkillChoices kinds={RESUME_SKILL_KINDS} value={value} onChange={onChange} />
            </BottomSheet>
        </PickerField>
    );
}
