import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SkillBadges } from '../../../components/skills/SkillBadges';
import { AppText, IconButton, Touchable, VStack } from '../../../components/ui';
import { useSkills } from '../../../hooks/useSkills';
import { createStyles, spacing } from '../../../theme';
import { formatDateTime, formatRelativeTime, joinDetails } from '../../../utils/formatting';
import { findTagId } from '../../../utils/resumeSkills';
import { ApplicantSummary } from './ApplicantSummary';

const MAX_SKILL_BADGES = 3;

function TopSkills({ applicant: { skills, matchedTags } }) {
    const { skills: vocabulary } = useSkills();
    const otherSkills = skills.filter(skill => !matchedTags.includes(findTagId(skill, vocabulary)));
    return (
        <SkillBadges
            skills={[...new Set([...matchedTags, ...otherSkills])].slice(0, MAX_SKILL_BADGES)}
            isHighlighted={skill => matchedTags.includes(skill)}
        />
    );
}

/** @param {{applicant: import('../../../services/generated/types').Applicant}} props */
export function ApplicantRow({ applicant, showsPostingTitle, onChangeStatus }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const styles = useStyles();
    const hasInterviewTime = applicant.status === 'interview' && applicant.interviewAt !== null;
    return (
        <View>
            <Touchable
                feedback="highlight"
                onPress={() =>
                    navigation.navigate('ApplicantDetail', { applicationId: applicant.id })
                }
                style={styles.row}
            >
                <ApplicantSummary applicant={applicant}>
                    {hasInterviewTime && (
                        <AppText variant="secondary" weight="semiBold" color="highlight">
                            {formatDateTime(applicant.interviewAt)}
                        </AppText>
                    )}
                    <VStack style={styles.details}>
                        {applicant.skills.length > 0 && <TopSkills applicant={applicant} />}
                        <AppText variant="caption" numberOfLines={1}>
                            {joinDetails(
                                formatRelativeTime(applicant.createdAt),
                                showsPostingTitle && applicant.postingTitle,
                            )}
                        </AppText>
                    </VStack>
                </ApplicantSummary>
            </Touchable>
            {applicant.allowedStatuses.length > 0 && (
                <IconButton
                    icon="dots-horizontal"
                    label={t('status.change')}
                    size={22}
                    color="foregroundSecondary"
                    onPress={() => onChangeStatus(applicant)}
                    style={styles.statusButton}
                />
            )}
        </View>
    );
}

const useStyles = createStyles(() => ({
    row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
    details: { gap: 6, marginTop: 2, marginRight: spacing.xl },
    statusButton: { position: 'absolute', right: 3, bottom: 0 },
}));
