import { useTranslation } from 'react-i18next';
import { useSkills } from '../../hooks/useSkills';

/** Returns a function that turns the reason of an EbookRecommendation into a sentence. */
export function useReasonText() {
    const { t } = useTranslation('ebooks');
    const { getSkillLabel } = useSkills();
    return function getReasonText(reason) {
        if (reason.kind === 'missed_topic') {
            const topic = t(`StudyTopic.${reason.topic}`);
            return t('reasons.missedTopic', { topic, count: reason.questionCount });
        }
        if (reason.kind === 'skill_gap') {
            const skill = getSkillLabel(reason.skillId);
            return t('reasons.skillGap', { skill, count: reason.postingCount });
        }
        const count = reason.experienceYears;
        const readers = t(`reasons.readers.${reason.occupation}`);
        return t(count > 0 ? 'reasons.experience' : 'reasons.startingPoint', { readers, count });
    };
}
