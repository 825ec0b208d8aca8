import { useTranslation } from 'react-i18next';
import { SkillBadges } from '../skills/SkillBadges';
import { AppText, Card, VStack } from '../ui';

function SkillGroup({ title, ids, matchedIds = [] }) {
    if (ids.length === 0) {
        return null;
    }
    return (
        <VStack gap="sm">
            <AppText variant="secondary" weight="semiBold" role="heading">
                {title}
            </AppText>
            <SkillBadges skills={ids} isHighlighted={id => matchedIds.includes(id)} />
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
