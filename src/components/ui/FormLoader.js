import { useState } from 'react';
import { ErrorPlaceholder } from './ErrorPlaceholder';
import { ScreenLayout } from './ScreenLayout';
import { SkeletonForm } from './SkeletonShapes';

/** Renders children(data) with the first response of query, so no form starts from cached data. */
export function FormLoader({ query, skeleton = <SkeletonForm />, children, ...layoutProps }) {
    const [mountedAt] = useState(Date.now);
    const [data, setData] = useState(null);
    if (data) {
        return children(data);
    }
    if (query.fulfilledTimeStamp >= mountedAt) {
        setData(query.currentData);
    }
    return (
        <ScreenLayout {...layoutProps}>
            {query.isError ? (
                <ErrorPlaceholder error={query.error} onRetry={query.refetch} />
            ) : (
                skeleton
            )}
        </ScreenLayout>
    );
}
