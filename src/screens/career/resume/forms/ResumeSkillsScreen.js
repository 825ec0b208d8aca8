import { useTranslation } from 'react-i18next';
import { SkillChoices } from '../../../../components/skills/SkillChoices';
import {
    AppText,
    FormInput,
    HStack,
    InlineBanner,
    ToggleChip,
    VStack,
} from '../../../../components/ui';
import { useSkills } from '../../../../hooks/useSkills';
import { useState } from 'react';
import { toggleItem } from '../../../../utils/collections';
import { addSkills, RESUME_SKILL_KINDS } from '../../../../utils/resumeSkills';
import { DraftField, DraftForm } from './DraftForm';

const NO_TYPING = { text: '', addedSkills: [] };

function SkillsField({ value, error, onChange }) {
    const { t } = useTranslation('resume');
    const { skills: vocabulary } = useSkills();
    const [typing, setTyping] = useState(NO_TYPING);
    const freeTextSkills = value.filter(
        skill => !RESUME_SKILL_KINDS.includes(vocabulary[skill]?.kind),
    );

    // Typed text joins the draft at once, so leaving without submitting the field loses nothing.
    function changeText(text) {
        const otherSkills = value.filter(skill => !typing.addedSkills.includes(skill));
        const typedSkills = text.split(',').filter(part => part.trim() !== '');
        const skills = addSkills(otherSkills, typedSkills, vocabulary);
        setTyping({ text, addedSkills: skills.slice(otherSkills.length) });
        onChange(skills);
    }

    function changeChips(skills) {
        setTyping(NO_TYPING);
        onChange(skills);
    }

    return (
        <VStack gap="xl">
            {error ? (
                <InlineBanner tone="critical" icon="alert-circle-outline" message={error} />
            ) : (
                <AppText color="foregroundSecondary">{t('skills.description')}</AppText>
            )}
            <VStack gap="sm">
                <FormInput
                    label={t('skills.own')}
                    placeholder={t('skills.ownPlaceholder')}
                    value={typing.text}
                    onChange={changeText}
                    onSubmitEditing={() => setTyping(NO_TYPING)}
                    submitBehavior="submit"
                />
                {freeTextSkills.length > 0 && (
                    <HStack gap="sm" isWrapping>
                        {freeTextSkills.map(skill => (
                            <ToggleChip
                                key={skill}
                                label={skill}
                                accessibilityLabel={t('review.removeItem', { item: skill })}
                                trailingIcon="close"
                                isSelected
                                onPress={() => changeChips(toggleItem(value, skill))}
                            />
                        ))}
                    </HStack>
                )}
            </VStack>
            <SkillChoices kinds={RESUME_SKILL_KINDS} value={value} onChange={changeChips} />
        </VStack>
    );
}

export function ResumeSkillsScreen() {
    const { t } = useTranslation('resume');
    return (
        <DraftForm title={t('sections.skills')} itemPaths={['skills']}>
            <DraftField path="skills" component={SkillsField} />
        </DraftForm>
    );
}
