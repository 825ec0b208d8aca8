import { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useBottomInset, VStack } from '../../../components/ui';
import { useRefreshControl } from '../../../components/ui/useRefreshControl';
import { useServices } from '../../../hooks/useServices';
import { FeedPage } from './FeedPage';

// The visible part of the next page, over which the Write button floats.
const PEEK_HEIGHT = 52;

// Pages have one known height, so FlatList can jump to any of them without measuring.
function PageList({ pages, index, pageHeight, peekHeight, onIndexChange }) {
    const listRef = useRef(null);
    const [initialIndex] = useState(index);
    const scrolledIndexRef = useRef(index);
    const refreshControl = useRefreshControl(useServices().journal.syncRecords);

    useEffect(() => {
        if (index !== scrolledIndexRef.current) {
            scrolledIndexRef.current = index;
            listRef.current.scrollToIndex({ index, animated: false });
        }
    }, [index]);

    function handleScroll({ nativeEvent }) {
        const nearestIndex = Math.round(nativeEvent.contentOffset.y / pageHeight);
        if (nearestIndex !== scrolledIndexRef.current && pages[nearestIndex]) {
            scrolledIndexRef.current = nearestIndex;
            onIndexChange(nearestIndex);
        }
    }

    return (
        <FlatList
            ref={listRef}
            testID="feed-list"
            data={pages}
            renderItem={({ item }) => <FeedPage page={item} height={pageHeight} />}
            getItemLayout={(_, itemIndex) => ({
                index: itemIndex,
                length: pageHeight,
                offset: itemIndex * pageHeight,
            })}
            initialScrollIndex={initialIndex}
            initialNumToRender={2}
            maxToRenderPerBatch={3}
            windowSize={5}
            snapToInterval={pageHeight}
            decelerationRate="fast"
            disableIntervalMomentum
            showsVerticalScrollIndicator={false}
            onScroll={handleScroll}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingBottom: peekHeight }}
        />
    );
}

/** Shows pages[index] at the available height, and reports the page that the user scrolls to. */
export function FeedPager(listProps) {
    const [height, setHeight] = useState(0);
    const peekHeight = PEEK_HEIGHT + useBottomInset();
    const pageHeight = Math.round(height - peekHeight);
    return (
        <VStack
            testID="feed-pager"
            isFlexible
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            {pageHeight > 0 && (
                <PageList
                    key={pageHeight}
                    pageHeight={pageHeight}
                    peekHeight={peekHeight}
                    {...listProps}
                />
            )}
        </VStack>
    );
}
