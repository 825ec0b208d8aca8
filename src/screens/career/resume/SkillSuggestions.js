import { useTranslation } from 'react-i18next';
import { AppText, HStack, ToggleChip, VStack } from '../../../components/ui';
import { useSkills } from '../../../hooks/useSkills';
import { editItem } from '../../../utils/resumeDraft';
import { suggestSkills } from '../../../utils/resumeSkills';
import { useResumeDraft } from './useResumeDraft';

/** Offers the skills that duties mentions. */
export function SkillSuggestions({ duties }) {
    const { t } = useTranslation('resume');
    const { skills: vocabulary, getSkillLabel } = useSkills();
    const { draft, changeDraft } = useResumeDraft();
    const skillIds = suggestSkills(duties, draft.skills, vocabulary);
    // Adding a skill is an edit, which would confirm filled skills that the user has not seen.
    if (skillIds.length === 0 || draft.autoFilled.includes('skills')) {
        return null;
    }
    const addSkill = skillId =>
        changeDraft(current => editItem(current, 'skills', [...current.skills, skillId]));
    return (
        <VStack gap="sm">
            <AppText variant="caption">{t('skills.suggested')}</AppText>
            <HStack gap="sm" isWrapping>
                {skillIds.map(skillId => (
                    <ToggleChip
                        key={skillId}
                        icon="plus"
                        label={getSkillLabel(skillId)}
                        accessibilityLabel={t('skills.addItem', { skill: getSkillLabel(skillId) })}
                        onPress={() => addSkill(skillId)}
                    />
                ))}
            </HStack>
        </VStack>
    );
}
