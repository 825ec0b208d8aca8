import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SkillChoices } from '../../../../components/skills/SkillChoices';
import { ActionButton, BottomSheet } from '../../../../components/ui';
import { useSkills } from '../../../../hooks/useSkills';
import { appendDutyLines } from '../../../../utils/resumeDuties';
import { DUTY_SKILL_KINDS } from '../../../../utils/resumeSkills';

/** Drafts duties from ticked skills. For empty duties, the ticks start as resumeSkills. */
export function DutyComposer({ duties, resumeSkills, onChange }) {
    const { t } = useTranslation('resume');
    const skillLookup = useSkills();
    const [isOpen, setIsOpen] = useState(false);
    const [skillIds, setSkillIds] = useState([]);

    function openSheet() {
        const isDutySkill = skill => DUTY_SKILL_KINDS.includes(skillLookup.skills[skill]?.kind);
        setSkillIds(duties.trim() === '' ? resumeSkills.filter(isDutySkill) : []);
        setIsOpen(true);
    }

    function addLines() {
        onChange(appendDutyLines(duties, skillIds, skillLookup));
        setIsOpen(false);
    }

    return (
        <>
            <ActionButton
                label={t('duties.draft')}
                icon="creation"
                size="medium"
                variant="tinted"
                onPress={openSheet}
            />
            <BottomSheet
                isOpen={isOpen}
                isFullHeight
                title={t('duties.draft')}
                description={t('duties.description')}
                footer={
                    <ActionButton
                        label={t('duties.add')}
                        isDisabled={skillIds.length === 0}
                        onPress={addLines}
                    />
                }
                onClose={() => setIsOpen(false)}
            >
                <SkillChoices kinds={DUTY_SKILL_KINDS} value={skillIds} onChange={setSkillIds} />
            </BottomSheet>
        </>
    );
}
