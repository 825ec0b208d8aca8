import { useEffect, useRef, useState } from 'react';

/** revealComment(comment) loads pages until the list has comment, then scrolls listRef to its end. */
export function useRevealComment({ items, hasNextPage, isFetching, isError, fetchNextPage }) {
    const listRef = useRef(null);
    const [pendingComment, revealComment] = useState(null);

    useEffect(() => {
        if (!pendingComment) {
            return;
        }
        if (items?.some(comment => comment.id === pendingComment.id)) {
            listRef.current?.scrollToEnd();
            revealComment(null);
        } else if (hasNextPage && !isFetching && !isError) {
            fetchNextPage();
        }
    }, [fetchNextPage, hasNextPage, isError, isFetching, items, pendingComment]);

    return { listRef, revealComment };
}
