import { COVER_ASPECT_RATIO } from '../../../../components/ebooks/coverDesign';
import { CAROUSEL_COVER_WIDTH } from '../../../../components/ebooks/EbookCarousel';
import { HorizontalScroller, Skeleton, SkeletonGroup, VStack } from '../../../../components/ui';
import { radii } from '../../../../theme';
import { SPOTLIGHT_SHAPE } from './SpotlightCarousel';

const CHIP_WIDTHS = [44, 104, 92, 124];

export const LIBRARY_SKELETON = (
    <SkeletonGroup>
        <VStack gap="md">
            <Skeleton {...SPOTLIGHT_SHAPE} />
            <HorizontalScroller>
                {CHIP_WIDTHS.map(width => (
                    <Skeleton key={width} width={width} height={36} radius={radii.pill} />
                ))}
            </HorizontalScroller>
            <Skeleton height={76} radius={radii.card} />
        </VStack>
        <Skeleton width="36%" />
        <HorizontalScroller gap="md">
            {[0, 1, 2, 3].map(index => (
                <Skeleton
                    key={index}
                    width={CAROUSEL_COVER_WIDTH}
                    height={CAROUSEL_COVER_WIDTH / COVER_ASPECT_RATIO}
                    radius={radii.tag}
                />
            ))}
        </HorizontalScroller>
    </SkeletonGroup>
);
