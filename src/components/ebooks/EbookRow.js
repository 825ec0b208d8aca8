import { useTranslation } from 'react-i18next';
import { radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { AppText, HStack, ListSection, Skeleton, SkeletonGroup, VStack } from '../ui';
import { AverageRating } from './AverageRating';
import { formatAccess } from './ebookFormatting';
import { EbookRowLayout } from './EbookRowLayout';
import { useShowEbook } from './useShowEbook';

/** children are the shapes that precede the rows. */
export function EbookRowsSkeleton({ children }) {
    return (
        <SkeletonGroup>
            {children}
            <ListSection>
                {[0, 1, 2, 3].map(index => (
                    <HStack key={index} gap="md" style={{ padding: spacing.lg }}>
                        <Skeleton width={64} height={88} radius={radii.tag} />
                        <VStack gap="md" isFlexible>
                            <Skeleton width="90%" />
                            <Skeleton width="60%" />
                            <Skeleton width="40%" />
                        </VStack>
                    </HStack>
                ))}
            </ListSection>
        </SkeletonGroup>
    );
}

/** @param {{ebook: import('../../services/generated/types').Ebook}} props */
function EbookRow({ ebook }) {
    const { t } = useTranslation('ebooks');
    const showEbook = useShowEbook();
    return (
        <EbookRowLayout ebook={ebook} onPress={() => showEbook(ebook)}>
            <AppText variant="secondary" numberOfLines={1}>
                {ebook.author}
            </AppText>
            <AppText variant="caption">
                {joinDetails(t(`EbookLevel.${ebook.level}`), formatAccess(ebook))}
            </AppText>
            <AverageRating ebook={ebook} />
        </EbookRowLayout>
    );
}

export const renderEbookRow = ({ item }) => <EbookRow ebook={item} />;
