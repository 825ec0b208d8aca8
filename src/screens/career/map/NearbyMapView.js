import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PostingRow } from '../../../components/career/PostingRow';
import {
    ActionButton,
    Card,
    HStack,
    IconButton,
    ListRow,
    ListSection,
    SkeletonRows,
    StaleDataBanner,
    VStack,
} from '../../../components/ui';
import { createStyles, radii, shadows, spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';
import { PostingMap } from './PostingMap';

const NO_POSTINGS = [];

function StatusCard({ title, description, actionLabel, onAction }) {
    const action = onAction && (
        <ActionButton label={actionLabel} variant="tinted" size="small" onPress={onAction} />
    );
    return (
        <Card isPadded={false}>
            <ListRow title={title} description={description} trailing={action} />
        </Card>
    );
}

/** The map with the radius control above it and the selection or a summary below it. */
export function NearbyMapView({
    centre,
    radiusKm,
    query,
    postings,
    summary,
    emptyState,
    radiusControl,
    onLocate,
    onShowList,
}) {
    const { t } = useTranslation('career');
    const styles = useStyles();
    const [selectedIds, setSelectedIds] = useState([]);
    const selectedPostings = postings?.filter(({ id }) => selectedIds.includes(id));

    function renderCard() {
        if (!postings) {
            return query.isError ? (
                <StatusCard
                    title={getErrorMessage(query.error)}
                    actionLabel={t('actions.retry')}
                    onAction={query.refetch}
                />
            ) : (
                <SkeletonRows rowCount={1} />
            );
        }
        if (postings.length === 0) {
            return <StatusCard {...emptyState} />;
        }
        if (selectedPostings.length === 0) {
            return (
                <StatusCard {...summary} actionLabel={t('map.showList')} onAction={onShowList} />
            );
        }
        return (
            <ScrollView bounces={false}>
                <ListSection>
                    {selectedPostings.map(posting => (
                        <PostingRow key={posting.id} posting={posting} origin={centre} />
                    ))}
                </ListSection>
            </ScrollView>
        );
    }

    return (
        <VStack isFlexible>
            <PostingMap
                centre={centre}
                radiusKm={radiusKm}
                postings={postings ?? NO_POSTINGS}
                selectedIds={selectedIds}
                onSelect={selection => setSelectedIds(selection.map(({ id }) => id))}
            />
            <VStack gap="md" style={[styles.overlay, styles.top]}>
                {radiusControl}
                <StaleDataBanner query={query} />
            </VStack>
            <VStack gap="md" style={[styles.overlay, styles.bottom]}>
                <HStack style={styles.locateButton}>
                    <IconButton icon="crosshairs-gps" label={t('map.locate')} onPress={onLocate} />
                </HStack>
                <View style={styles.card}>{renderCard()}</View>
            </VStack>
        </VStack>
    );
}

const useStyles = createStyles(colors => ({
    overlay: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        pointerEvents: 'box-none',
    },
    top: { top: spacing.md },
    bottom: { bottom: spacing.xl },
    locateButton: {
        alignSelf: 'flex-end',
        borderRadius: radii.pill,
        backgroundColor: colors.cardBackground,
        boxShadow: shadows.floating,
    },
    card: {
        maxHeight: 280,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.cardBackground,
        boxShadow: shadows.floating,
    },
}));
