// Saves query results to disk and shows them while the same query loads or is offline.
import { createAction, createNextState } from '@reduxjs/toolkit';
import { baseApi } from '../services/api.service';
import { isGoneError } from '../services/apiError';
import { createDiskCache } from './diskCache';

// Results with these tags hold other people's data or are transient, and never reach the disk.
const UNPERSISTED_TAGS = ['admin', 'applicants', 'parseJobs'];

// These queries are few and include the user, regions and skills, which an offline launch needs.
const hasNoArguments = cacheKey => cacheKey.endsWith('(undefined)');

const restoreQueryResult = createAction('queryPersistence/restoreQueryResult');

export function reduceApiState(state, action) {
    if (!restoreQueryResult.match(action)) {
        return baseApi.reducer(state, action);
    }
    const { cacheKey, result } = action.payload;
    return createNextState(state, draft => {
        const query = draft.queries[cacheKey];
        if (query && query.data === undefined && !isGoneError(query.error)) {
            Object.assign(query, result);
        }
    });
}

/** Starts observing store and returns the function that stops. */
export function startQueryPersistence(store, storage) {
    const cache = createDiskCache(storage, hasNoArguments);
    let previousQueries = {};

    async function restoreResult(cacheKey) {
        const result = await cache.readValue(cacheKey);
        if (result) {
            store.dispatch(restoreQueryResult({ cacheKey, result }));
        }
    }

    function isPersistable(cacheKey, query) {
        const hasUnpersistedTag = baseApi.util
            .selectInvalidatedBy(store.getState(), UNPERSISTED_TAGS)
            .some(({ queryCacheKey }) => queryCacheKey === cacheKey);
        return !hasUnpersistedTag && !query.originalArgs?.search;
    }

    function handleQueryChange(cacheKey, query, previousQuery) {
        const { data, error, fulfilledTimeStamp } = query;
        if (!previousQuery && data === undefined) {
            restoreResult(cacheKey);
        } else if (isGoneError(error)) {
            cache.deleteValue(cacheKey);
        } else if (
            (data !== previousQuery?.data ||
                fulfilledTimeStamp !== previousQuery.fulfilledTimeStamp) &&
            isPersistable(cacheKey, query)
        ) {
            cache.writeValue(cacheKey, { data, fulfilledTimeStamp });
        }
    }

    return store.subscribe(() => {
        const { queries } = store.getState()[baseApi.reducerPath];
        for (const [cacheKey, query] of Object.entries(queries)) {
            if (query !== previousQueries[cacheKey]) {
                handleQueryChange(cacheKey, query, previousQueries[cacheKey]);
            }
        }
        previousQueries = queries;
    });
}
