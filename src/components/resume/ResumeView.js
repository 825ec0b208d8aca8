import { useTranslation } from 'react-i18next';
import { useSkills } from '../../hooks/useSkills';
import { joinDetails } from '../../utils/formatting';
import { formatExperienceTitle, formatPeriod } from '../../utils/resumeFormatting';
import { findTagId } from '../../utils/resumeSkills';
import { SkillBadges } from '../skills/SkillBadges';
import { AppText, Card, DetailRow, ListRow, ListSection, SectionHeader, VStack } from '../ui';

const ICONS_BY_FIELD = {
    name: 'account-outline',
    phone: 'phone-outline',
    email: 'email-outline',
    licenceNo: 'card-account-details-outline',
};

/**
 * A résumé as the clinic sees it. Skills that stand for one of matchedTags are highlighted.
 * @param {{
 *   resume: import('../../services/generated/types').ResumeContent,
 *   matchedTags?: string[],
 *   experienceMonthCount?: number,
 * }} props
 */
export function ResumeView({ resume, matchedTags = [], experienceMonthCount }) {
    const { t } = useTranslation('resume');
    const { skills: vocabulary } = useSkills();
    const fields = Object.keys(ICONS_BY_FIELD).filter(field => resume[field]);
    return (
        <VStack gap="lg">
            {fields.length > 0 && (
                <ListSection title={t('sections.profile')}>
                    {fields.map(field => (
                        <DetailRow
                            key={field}
                            icon={ICONS_BY_FIELD[field]}
                            label={t(
                                field === 'licenceNo' ? 'sections.licence' : `fields.${field}`,
                            )}
                            value={resume[field]}
                        />
                    ))}
                </ListSection>
            )}
            {(resume.newGraduate || resume.experiences.length > 0) && (
                <ListSection title={formatExperienceTitle(experienceMonthCount)}>
                    {resume.newGraduate && (
                        <ListRow icon="sprout-outline" title={t('fields.newGraduate')} />
                    )}
                    {resume.experiences.map(row => (
                        <ListRow
                            key={row.id}
                            title={row.clinicName}
                            description={joinDetails(row.role, formatPeriod(row))}
                        >
                            {row.duties ? (
                                <AppText variant="secondary" color="foreground" selectable>
                                    {row.duties}
                                </AppText>
                            ) : null}
                        </ListRow>
                    ))}
                </ListSection>
            )}
            {resume.education.length > 0 && (
                <ListSection title={t('sections.education')}>
                    {resume.education.map(row => (
                        <ListRow
                            key={row.id}
                            title={row.school}
                            description={joinDetails(row.major, formatPeriod(row))}
                        />
                    ))}
                </ListSection>
            )}
            {resume.skills.length > 0 && (
                <VStack gap="sm">
                    <SectionHeader title={t('sections.skills')} />
                    <Card>
                        <SkillBadges
                            skills={resume.skills}
                            isHighlighted={skill =>
                                matchedTags.includes(findTagId(skill, vocabulary))
                            }
                        />
                    </Card>
                </VStack>
            )}
        </VStack>
    );
}
