// The generator emits no infinite queries, so this derives one from a generated list endpoint.
import { useMemo } from 'react';
import { generatedApi } from '../services/generated/endpoints';

function injectInfiniteEndpoint(name, { query, providesTags }) {
    generatedApi.injectEndpoints({
        endpoints: build => ({
            [name]: build.infiniteQuery({
                infiniteQueryOptions: {
                    initialPageParam: '',
                    getNextPageParam: lastPage => lastPage.nextCursor,
                },
                query: ({ queryArg, pageParam }) =>
                    query({ ...queryArg, cursor: pageParam || undefined }),
                providesTags,
            }),
        }),
    });
}

/** Returns the infinite form of endpoint. It is named `<name>Pages` and caches {pages}. */
export function getInfiniteEndpoint(endpoint) {
    const name = `${endpoint.name}Pages`;
    if (!generatedApi.endpoints[name]) {
        generatedApi.enhanceEndpoints({
            endpoints: { [endpoint.name]: definition => injectInfiniteEndpoint(name, definition) },
        });
    }
    return generatedApi.endpoints[name];
}

/** Returns RTK Query's infinite query result plus items, which is undefined until a page exists. */
export function usePaginatedQuery(endpoint, queryArguments = {}, options = {}) {
    const query = getInfiniteEndpoint(endpoint).useInfiniteQuery(queryArguments, options);
    // The previous arguments' rows stay visible while loading, but not after a failure.
    const data = query.isError ? query.currentData : query.data;
    const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
    return { ...query, items };
}
