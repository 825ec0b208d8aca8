import { useTranslation } from 'react-i18next';
import { createStyles, spacing } from '../../theme';
import { formatRelativeTime, joinDetails } from '../../utils/formatting';
import {
    AppIcon,
    AppText,
    Badge,
    HStack,
    Monogram,
    Skeleton,
    SkeletonCard,
    SkeletonGroup,
    SkeletonList,
    VStack,
} from '../ui';

/** The top block of a posting. It extends through the padding of ScrollBody. */
export function PostingHeadline({ posting, isVerified }) {
    const { t } = useTranslation('career');
    const styles = useStyles();
    const experienceYears = posting.minExperienceYears;
    return (
        <VStack gap="sm" style={styles.headline}>
            <HStack gap="sm">
                <Monogram name={posting.clinicName} />
                <VStack isFlexible>
                    <HStack gap="xs">
                        <AppText weight="semiBold" style={styles.clinicName}>
                            {posting.clinicName}
                        </AppText>
                        {isVerified && <AppIcon name="check-decagram" size={16} color="brand" />}
                    </HStack>
                    <AppText variant="caption">
                        {joinDetails(
                            isVerified && t('detail.verified'),
                            t('detail.postedAt', { time: formatRelativeTime(posting.postedAt) }),
                        )}
                    </AppText>
                </VStack>
            </HStack>
            <AppText variant="heading" role="heading">
                {posting.title}
            </AppText>
            <HStack isWrapping style={styles.badges}>
                <Badge label={t(`Occupation.${posting.occupation}`)} />
                <Badge label={t(`JobType.${posting.jobType}`)} />
                <Badge
                    label={
                        experienceYears > 0
                            ? t('detail.minExperience', { years: experienceYears })
                            : t('detail.noExperience')
                    }
                />
            </HStack>
        </VStack>
    );
}

/** The loading shape of a screen that starts with a PostingHeadline. */
export function PostingSkeleton() {
    const styles = useStyles();
    return (
        <SkeletonGroup>
            <VStack gap="md" style={styles.headline}>
                <HStack gap="sm">
                    <Skeleton width={44} height={44} />
                    <VStack gap="sm" isFlexible>
                        <Skeleton width="40%" />
                        <Skeleton width="60%" />
                    </VStack>
                </HStack>
                <Skeleton width="80%" height={24} />
                <Skeleton width="55%" height={20} />
            </VStack>
            <SkeletonList rowCount={4} />
            <SkeletonCard blockHeights={[80]} />
        </SkeletonGroup>
    );
}

const useStyles = createStyles(colors => ({
    headline: {
        marginHorizontal: -spacing.lg,
        marginTop: -spacing.lg,
        padding: spacing.lg,
        paddingTop: spacing.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.separator,
        backgroundColor: colors.cardBackground,
    },
    clinicName: { flexShrink: 1 },
    badges: { gap: 6 },
}));
