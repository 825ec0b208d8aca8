import { isGoneError } from '../../services/apiError';
import { ErrorPlaceholder } from './ErrorPlaceholder';
import { SkeletonSections } from './SkeletonShapes';
import { StaleDataBanner } from './StaleDataBanner';

/** Returns the result of query that may be shown, or undefined. */
export function getVisibleData(query) {
    return isGoneError(query.error) ? undefined : query.currentData;
}

/** Renders children(data), or the loading, error or offline state of query. */
export function QueryContent({ query, skeleton = <SkeletonSections />, children }) {
    const data = getVisibleData(query);
    if (data === undefined) {
        return query.isError ? (
            <ErrorPlaceholder error={query.error} onRetry={query.refetch} />
        ) : (
            skeleton
        );
    }
    return (
        <>
            <StaleDataBanner query={query} />
            {children(data)}
        </>
    );
}
