// The loading shapes of the design system's containers. Compose them inside a SkeletonGroup.
import { radii, spacing } from '../../theme';
import { Card } from './Card';
import { ListSection } from './ListSection';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { HStack, VStack } from './Stack';

const LINE_WIDTHS = ['42%', '86%', '66%', '52%'];
const ROW_STYLE = { padding: spacing.lg };
const SECTION_TITLE_STYLE = { paddingHorizontal: spacing.xs, paddingVertical: 2.5 };

const listIndexes = length => Array.from({ length }, (_, index) => index);

function SkeletonLines({ lineCount, hasLeading, style }) {
    return (
        <HStack gap="md" align="flex-start" style={style}>
            {hasLeading && <Skeleton width={44} height={44} />}
            <VStack gap="md" isFlexible>
                {LINE_WIDTHS.slice(0, lineCount).map(width => (
                    <Skeleton key={width} width={width} />
                ))}
            </VStack>
        </HStack>
    );
}

/** The shape of a section title above children. */
export function SkeletonSection({ children }) {
    return (
        <VStack gap="sm">
            <VStack style={SECTION_TITLE_STYLE}>
                <Skeleton width={88} />
            </VStack>
            {children}
        </VStack>
    );
}

export function SkeletonList({ rowCount = 5, lineCount = 2, hasLeading = false }) {
    return (
        <ListSection>
            {listIndexes(rowCount).map(index => (
                <SkeletonLines
                    key={index}
                    lineCount={lineCount}
                    hasLeading={hasLeading}
                    style={ROW_STYLE}
                />
            ))}
        </ListSection>
    );
}

/** A card with two lines of text above one block per item of blockHeights. */
export function SkeletonCard({ hasLeading = false, blockHeights }) {
    return (
        <Card gap="md">
            <SkeletonLines lineCount={2} hasLeading={hasLeading} />
            {blockHeights.map((height, index) => (
                <Skeleton key={index} height={height} />
            ))}
        </Card>
    );
}

export function SkeletonMetrics({ metricCount }) {
    return (
        <Card isPadded={false}>
            <HStack style={ROW_STYLE}>
                {listIndexes(metricCount).map(index => (
                    <VStack key={index} gap="sm" align="center" isFlexible>
                        <Skeleton width={20} height={18} radius={radii.tag} />
                        <Skeleton width={52} height={10} />
                    </VStack>
                ))}
            </HStack>
        </Card>
    );
}

/** The shape of a heading between a label and a subtitle. */
export function SkeletonHeading() {
    return (
        <VStack gap="md">
            <Skeleton width={64} height={16} />
            <Skeleton width="60%" height={24} />
            <Skeleton width="80%" />
        </VStack>
    );
}

/** The whole skeleton of a list. It accepts the props of SkeletonList. */
export function SkeletonRows(listProps) {
    return (
        <SkeletonGroup>
            <SkeletonList {...listProps} />
        </SkeletonGroup>
    );
}

/** The whole skeleton of titled lists, one per item of rowCounts. children precede them. */
export function SkeletonSections({ rowCounts = [3, 2, 1], children }) {
    return (
        <SkeletonGroup>
            {children}
            {rowCounts.map((rowCount, index) => (
                <SkeletonSection key={index}>
                    <SkeletonList rowCount={rowCount} />
                </SkeletonSection>
            ))}
        </SkeletonGroup>
    );
}

/** The whole skeleton of a list of separate cards. It accepts the props of SkeletonCard. */
export function SkeletonCards(cardProps) {
    return (
        <SkeletonGroup>
            <SkeletonCard {...cardProps} />
            <SkeletonCard {...cardProps} />
        </SkeletonGroup>
    );
}

/** The whole skeleton of a form. */
export function SkeletonForm() {
    return (
        <SkeletonGroup>
            <SkeletonSection>
                <Card gap="lg">
                    {[48, 48, 48, 112].map((height, index) => (
                        <SkeletonSection key={index}>
                            <Skeleton height={height} />
                        </SkeletonSection>
                    ))}
                </Card>
            </SkeletonSection>
        </SkeletonGroup>
    );
}
