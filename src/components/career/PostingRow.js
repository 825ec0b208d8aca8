import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useOrigin } from '../../hooks/useOrigin';
import { useRegions } from '../../hooks/useRegions';
import { useSkills } from '../../hooks/useSkills';
import { createStyles, spacing, textVariants } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { calculateDistanceKm } from '../../utils/geography';
import { formatDistance, formatPay } from '../../utils/postingFormatting';
import {
    AppIcon,
    AppText,
    Badge,
    HStack,
    MAX_FONT_SCALE,
    Monogram,
    SkeletonRows,
    Touchable,
    VStack,
} from '../ui';
import { BookmarkButton } from './BookmarkButton';
import { useHasApplied } from './useHasApplied';

const MAX_TAG_BADGES = 2;

export const POSTING_ROWS_SKELETON = <SkeletonRows rowCount={4} lineCount={4} hasLeading />;

function PostingBadges({ posting }) {
    const { t } = useTranslation('career');
    const { getSkillLabel } = useSkills();
    const hasApplied = useHasApplied(posting.id);
    const styles = useStyles();
    // Badges that wrap past the first line are clipped, which keeps the rows even.
    const lineHeight =
        textVariants.caption.lineHeight *
            Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE) +
        10;
    const tagIds = [...new Set([...posting.matchedTags, ...posting.tags])].slice(0, MAX_TAG_BADGES);
    return (
        <HStack isWrapping style={[styles.badges, { height: lineHeight }]}>
            {hasApplied && (
                <Badge icon="check" label={t('apply.button.applied')} tone="information" />
            )}
            {[...tagIds, ...posting.benefits.slice(0, 1)].map(id => (
                <Badge
                    key={id}
                    label={getSkillLabel(id)}
                    tone={posting.matchedTags.includes(id) ? 'brand' : 'neutral'}
                />
            ))}
        </HStack>
    );
}

/** @param {{posting: import('../../services/generated/types').ScoredPosting, origin?: object}} props */
export const PostingRow = memo(function PostingRow({ posting, origin }) {
    const { t } = useTranslation('career');
    const navigation = useNavigation();
    const styles = useStyles();
    const profileOrigin = useOrigin();
    const { getRegionName } = useRegions();
    const distanceKm = calculateDistanceKm(origin ?? profileOrigin, posting);
    const isOpen = posting.status === 'open';
    return (
        <View>
            <Touchable
                feedback="highlight"
                onPress={() => navigation.navigate('JobDetail', { postingId: posting.id })}
                style={styles.row}
            >
                <Monogram name={posting.clinicName} />
                <VStack isFlexible style={styles.body}>
                    <HStack gap="xs">
                        <AppText variant="secondary" numberOfLines={1} style={styles.clinicName}>
                            {posting.clinicName}
                        </AppText>
                        {isOpen && <AppIcon name="check-decagram" size={14} color="brand" />}
                        <AppText
                            variant="secondary"
                            weight="semiBold"
                            color={isOpen ? 'brand' : 'neutral'}
                            style={styles.score}
                        >
                            {isOpen
                                ? t('jobs.match', { percent: Math.round(posting.score * 100) })
                                : t('PostingStatus.closed')}
                        </AppText>
                    </HStack>
                    <AppText variant="title" numberOfLines={2}>
                        {posting.title}
                    </AppText>
                    <AppText variant="secondary">
                        <AppText variant="secondary" weight="bold" color="foreground">
                            {formatPay(posting)}
                        </AppText>
                        {' · '}
                        {joinDetails(getRegionName(posting.region), formatDistance(distanceKm))}
                    </AppText>
                    <PostingBadges posting={posting} />
                </VStack>
            </Touchable>
            <BookmarkButton postingId={posting.id} size={22} style={styles.bookmark} />
        </View>
    );
});

const useStyles = createStyles(() => ({
    row: {
        flexDirection: 'row',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: 14,
    },
    body: { gap: 2 },
    clinicName: { flexShrink: 1 },
    score: { flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.xs },
    badges: { gap: 6, overflow: 'hidden', marginTop: 6, marginBottom: -6, marginRight: spacing.xl },
    bookmark: { position: 'absolute', right: 3, bottom: 3 },
}));
