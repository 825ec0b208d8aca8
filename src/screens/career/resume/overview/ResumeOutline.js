// One row per résumé section, with its content in brief and what it still needs.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge, ListRow, ListSection } from '../../../../components/ui';
import { useSkills } from '../../../../hooks/useSkills';
import { selectSavedDraft } from '../../../../store/resumeDraft';
import { joinDetails } from '../../../../utils/formatting';
import { isSameValue, isWithinPath } from '../../../../utils/resumeDraft';
import { useResumeDraft } from '../useResumeDraft';

const SECTIONS = [
    {
        name: 'profile',
        icon: 'account-outline',
        fields: ['name', 'phone', 'email'],
        requirements: ['name', 'phone'],
        route: ['ResumeProfile'],
    },
    {
        name: 'licence',
        icon: 'card-account-details-outline',
        fields: ['licenceNo'],
        route: ['ResumeLicence'],
    },
    {
        name: 'experiences',
        icon: 'briefcase-outline',
        fields: ['experiences', 'newGraduate'],
        requirements: ['experience'],
        route: ['ResumeEditor', { scrollRequest: { path: 'experiences' } }],
    },
    {
        name: 'education',
        icon: 'school-outline',
        fields: ['education'],
        route: ['ResumeEditor', { scrollRequest: { path: 'education' } }],
    },
    { name: 'skills', icon: 'tooth-outline', fields: ['skills'], route: ['ResumeSkills'] },
];

function getBadgeName({ fields, requirements = [] }, { draft, savedDraft, savedResume }) {
    if (fields.some(field => draft.autoFilled.some(path => isWithinPath(path, field)))) {
        return 'review';
    }
    if (fields.some(field => !isSameValue(draft[field], savedDraft[field]))) {
        return 'unsaved';
    }
    const isNeeded = requirements.some(name => savedResume.missingRequirements.includes(name));
    return isNeeded ? 'needed' : null;
}

function useSectionSummaries(draft) {
    const { t } = useTranslation('resume');
    const { getSkillLabel } = useSkills();

    function summarizeNames(names) {
        const [first, ...others] = names.filter(Boolean);
        return others.length > 0 ? t('overview.more', { first, count: others.length }) : first;
    }

    return {
        profile: joinDetails(draft.name, draft.phone),
        licence: draft.licenceNo,
        experiences:
            joinDetails(
                draft.newGraduate && t('fields.newGraduate'),
                summarizeNames(draft.experiences.map(row => row.clinicName)),
            ) || t('overview.noExperienceHint'),
        education: summarizeNames(draft.education.map(row => row.school)),
        skills: summarizeNames(draft.skills.map(getSkillLabel)),
    };
}

export function ResumeOutline({ title, savedResume }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const { draft } = useResumeDraft();
    const savedDraft = useSelector(selectSavedDraft);
    const summaries = useSectionSummaries(draft);
    return (
        <ListSection title={title}>
            {SECTIONS.map(section => {
                const badgeName = getBadgeName(section, { draft, savedDraft, savedResume });
                return (
                    <ListRow
                        key={section.name}
                        icon={section.icon}
                        title={t(`sections.${section.name}`)}
                        description={summaries[section.name]}
                        trailing={
                            badgeName && <Badge tone="caution" label={t(`badges.${badgeName}`)} />
                        }
                        onPress={() => navigation.navigate(...section.route)}
                    />
                );
            })}
        </ListSection>
    );
}
