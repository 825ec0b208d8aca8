import { useEffect } from 'react';
import { useServices } from '../../../../hooks/useServices';
import { generatedApi, useGetReadingListQuery } from '../../../../services/generated/endpoints';
import { logError } from '../../../../utils/logger';

// Per account store, the `<ebook id>/<updatedAt>` of each entry prefetched since launch.
const prefetchedVersionsByStore = new WeakMap();

async function prefetchEntry({ store, media }, { ebook, noteCount }) {
    if (noteCount > 0) {
        const options = { subscribe: false, forceRefetch: true };
        const { listReadingNotes } = generatedApi.endpoints;
        await store.dispatch(listReadingNotes.initiate({ ebookId: ebook.id }, options)).unwrap();
    }
    if (ebook.coverKey) {
        await media.getImageUri(ebook.coverKey, 'thumbnail');
    }
}

async function prefetchChangedEntries(services, entries, signal) {
    const versions = prefetchedVersionsByStore.get(services.store) ?? new Set();
    prefetchedVersionsByStore.set(services.store, versions);
    for (const entry of entries) {
        const version = `${entry.ebook.id}/${entry.updatedAt}`;
        if (!versions.has(version) && !signal.aborted) {
            await prefetchEntry(services, entry).then(
                () => versions.add(version),
                error => logError(`Prefetching ebookId=${entry.ebook.id} failed`, error),
            );
        }
    }
}

/**
 * Returns the reading list query plus entries, which is undefined until the list has loaded.
 * The list holds each book's detail; this also loads their notes and covers into the disk caches,
 * so that a saved book can be read offline without having been opened.
 */
export function useReadingList() {
    const services = useServices();
    const query = useGetReadingListQuery();
    const entries = query.currentData?.items;
    const isCurrent = query.isSuccess && !query.isFetching;

    useEffect(() => {
        if (!isCurrent) {
            return undefined;
        }
        const abortController = new AbortController();
        prefetchChangedEntries(services, entries, abortController.signal);
        return () => abortController.abort();
    }, [entries, isCurrent, services]);

    return { ...query, entries };
}
