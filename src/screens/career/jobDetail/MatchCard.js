// Explains the three parts of the recommendation score.
import { useTranslation } from 'react-i18next';
import { AppIcon, AppText, Card, HStack, ProgressMeter, VStack } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useRegions } from '../../../hooks/useRegions';
import { useSkills } from '../../../hooks/useSkills';

const NEARBY_DISTANCE_KM = 10;

function MatchReason({ isMatch, text }) {
    return (
        <HStack gap="sm" align="flex-start">
            <AppIcon
                name={isMatch ? 'check' : 'minus'}
                size={18}
                color={isMatch ? 'brand' : 'foregroundTertiary'}
            />
            <VStack isFlexible>
                <AppText variant="secondary">{text}</AppText>
            </VStack>
        </HStack>
    );
}

export function MatchCard({ posting, distanceKm }) {
    const { t } = useTranslation('career');
    const user = useCurrentUser();
    const { getRegionName } = useRegions();
    const { getSkillLabel } = useSkills();
    const { score, matchedTags } = posting;
    const missingTags = posting.tags.filter(tag => !matchedTags.includes(tag));
    const isSameRegion = posting.region === user.region;
    const title = t(score > 0 ? 'match.title' : 'match.noMatchTitle');
    const formatSkills = tags => tags.map(getSkillLabel).join(', ');
    return (
        <Card gap="sm">
            <HStack justify="space-between">
                <AppText variant="title" role="heading">
                    {title}
                </AppText>
                <AppText variant="title" color="brand" isTabular>
                    {Math.round(score * 100)}%
                </AppText>
            </HStack>
            <ProgressMeter label={title} progress={score} />
            <MatchReason
                isMatch={isSameRegion}
                text={t(isSameRegion ? 'match.sameRegion' : 'match.otherRegion', {
                    region: getRegionName(user.region),
                })}
            />
            {matchedTags.length > 0 && (
                <MatchReason
                    isMatch
                    text={t('match.matchedSkills', { skills: formatSkills(matchedTags) })}
                />
            )}
            {distanceKm < NEARBY_DISTANCE_KM && (
                <MatchReason
                    isMatch
                    text={t('match.nearby', { distance: Math.floor(distanceKm) + 1 })}
                />
            )}
            {missingTags.length > 0 && (
                <MatchReason
                    text={t('match.missingSkills', { skills: formatSkills(missingTags) })}
                />
            )}
        </Card>
    );
}
