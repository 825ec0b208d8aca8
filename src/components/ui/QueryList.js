import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isGoneError } from '../../services/apiError';
import { createStyles, spacing, useTheme } from '../../theme';
import { ErrorPlaceholder } from './ErrorPlaceholder';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { GroupedCell } from './GroupedCell';
import { SkeletonRows } from './SkeletonShapes';
import { StaleDataBanner } from './StaleDataBanner';
import { TextButton } from './TextButton';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// New first rows must become visible instead of being inserted above the viewport.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = item => item.id;

function NextPageFooter({ query }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <View style={styles.footer}>
            {query.isError ? (
                <TextButton label={t('actions.loadMore')} onPress={query.fetchNextPage} />
            ) : (
                <ActivityIndicator color={colors.brand} aria-label={t('actions.loadMore')} />
            )}
        </View>
    );
}

/**
 * A virtualised list with loading, empty, error, offline, refreshing and next-page states.
 *
 * query comes from usePaginatedQuery; for any other query, pass items (undefined while loading).
 * header, skeleton and empty are elements. layout is "grouped" (one card) or "separate".
 */
export function QueryList({
    query,
    items = query.items,
    renderItem,
    header,
    skeleton = <SkeletonRows />,
    empty,
    layout = 'grouped',
    hasFloatingButton = false,
    ref,
    ...listProps
}) {
    const styles = useStyles();
    const defaultRef = useRef(null);
    const listRef = ref ?? defaultRef;
    useScrollToTop(listRef);
    const refreshControl = useRefreshControl(query.refetch);
    const paddingBottom =
        useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg);
    const visibleItems = isGoneError(query.error) ? undefined : items;
    const isStale = Boolean(visibleItems && query.error);

    function renderPlaceholder() {
        if (visibleItems) {
            return empty;
        }
        return query.isError ? (
            <ErrorPlaceholder error={query.error} onRetry={query.refetch} />
        ) : (
            skeleton
        );
    }

    function renderCell(cell) {
        if (layout === 'separate') {
            return <View style={styles.separateCell}>{renderItem(cell)}</View>;
        }
        return (
            <GroupedCell isFirst={cell.index === 0} isLast={cell.index === visibleItems.length - 1}>
                {renderItem(cell)}
            </GroupedCell>
        );
    }

    function loadNextPage() {
        if (query.hasNextPage && !query.isError) {
            query.fetchNextPage();
        }
    }

    return (
        <FlashList
            ref={listRef}
            data={visibleItems ?? []}
            renderItem={renderCell}
            keyExtractor={getItemId}
            ListHeaderComponent={
                <View style={[styles.header, (header || isStale) && styles.filledHeader]}>
                    {isStale && <StaleDataBanner query={query} />}
                    {header}
                </View>
            }
            ListEmptyComponent={renderPlaceholder()}
            ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
            onEndReached={loadNextPage}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
                styles.content,
                !visibleItems?.length && styles.placeholderContent,
                { paddingBottom },
            ]}
            {...listProps}
        />
    );
}

const useStyles = createStyles(() => ({
    content: { paddingHorizontal: spacing.lg },
    placeholderContent: { flexGrow: 1 },
    header: { gap: spacing.md, paddingTop: spacing.lg },
    filledHeader: { paddingBottom: spacing.md },
    separateCell: { paddingBottom: spacing.md },
    footer: { alignItems: 'center', padding: spacing.lg },
}));
