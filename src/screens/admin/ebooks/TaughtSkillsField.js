import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, ChipGroup, PickerField } from '../../../components/ui';
import { useSkills } from '../../../hooks/useSkills';

const SKILL_KINDS = ['clinical', 'desk', 'software', 'certificate'];

export function TaughtSkillsField({ value, onChange, ...fieldProps }) {
    const { t } = useTranslation();
    const { getSkillLabel, listSkillOptions } = useSkills();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <PickerField
            text={value.map(getSkillLabel).join(', ')}
            placeholder={t('actions.select')}
            onPress={() => setIsOpen(true)}
            {...fieldProps}
        >
            <BottomSheet
                isOpen={isOpen}
                isFullHeight
                title={fieldProps.label}
                description={fieldProps.hint}
                footer={<ActionButton label={t('actions.done')} onPress={() => setIsOpen(false)} />}
                onClose={() => setIsOpen(false)}
            >
                <ChipGroup
                    options={SKILL_KINDS.flatMap(listSkillOptions)}
                    value={value}
                    onChange={onChange}
                />
            </BottomSheet>
        </PickerField>
    );
}
