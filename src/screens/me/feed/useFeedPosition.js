import { useMemo, useState } from 'react';

function findPageIndex(pages, { pageId, date }) {
    const pageIndex = pages.findIndex(page => page.id === pageId);
    if (pageIndex >= 0 || !date) {
        return Math.max(0, pageIndex);
    }
    // The page was deleted, so the next one takes its position.
    const nextIndex = pages.findIndex(page => page.date <= date);
    return nextIndex >= 0 ? nextIndex : pages.length - 1;
}

/**
 * Returns [index, setIndex] of the page in view. The position follows that page when a sync adds
 * others, except at the top. Each new routeParams object with a pageId jumps to that page.
 */
export function useFeedPosition(pages, routeParams) {
    const [anchor, setAnchor] = useState(routeParams);
    const [appliedParams, setAppliedParams] = useState(routeParams);
    if (routeParams !== appliedParams) {
        setAppliedParams(routeParams);
        setAnchor(routeParams);
    }
    const index = useMemo(() => (anchor ? findPageIndex(pages, anchor) : 0), [anchor, pages]);

    function setIndex(nextIndex) {
        const page = pages[nextIndex];
        setAnchor(nextIndex > 0 ? { pageId: page.id, date: page.date } : undefined);
    }

    return [index, setIndex];
}
