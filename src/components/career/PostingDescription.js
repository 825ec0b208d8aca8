import { useTranslation } from 'react-i18next';
import { useSkills } from '../../hooks/useSkills';
import { AppText, Badge, Card, HStack, VStack } from '../ui';

function SkillGroup({ title, ids, matchedIds = [] }) {
    const { getSkillLabel } = useSkills();
    if (ids.length === 0) {
        return null;
    }
    return (
        <VStack gap="sm">
            <AppText variant="secondary" weight="semiBold" role="heading">
                {title}
            </AppText>
            <HStack gap="sm" isWrapping>
                {ids.map(id => (
                    <Badge
                        key={id}
                        label={getSkillLabel(id)}
                        tone={matchedIds.includes(id) ? 'brand' : 'neutral'}
                    />
                ))}
            </HStack>
        </VStack>
    );
}

export function PostingDescription({ posting }) {
    const { t } = useTranslation('career');
    return (
        <Card gap="lg">
            <VStack gap="xs">
                <AppText variant="title" role="heading">
                    {t('detail.about')}
                </AppText>
                <AppText color="foregroundSecondary" selectable>
                    {posting.description}
                </AppText>
            </VStack>
            <SkillGroup
                title={t('detail.skills')}
                ids={posting.tags}
                matchedIds={posting.matchedTags}
            />
            <SkillGroup title={t('filters.benefits')} ids={posting.benefits} />
        </Card>
    );
}
