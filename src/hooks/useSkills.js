import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { generatedApi } from '../services/generated/endpoints';

const selectSkillsQuery = generatedApi.endpoints.getSkills.select();

/** Returns the skills and benefits by id, which AccountGate has loaded, and their labels. */
export function useSkills() {
    const skills = useSelector(state => selectSkillsQuery(state).data);
    const labelField = useTranslation().i18n.language === 'ko' ? 'shortNameKo' : 'shortNameEn';

    return useMemo(
        () => ({
            skills,
            /** A résumé's free-text skill is its own label. */
            getSkillLabel: idOrText => skills[idOrText]?.[labelField] ?? idOrText,
            listSkillOptions: kind =>
                Object.values(skills)
                    .filter(skill => skill.kind === kind)
                    .map(skill => ({ value: skill.id, label: skill[labelField] })),
        }),
        [labelField, skills],
    );
}
