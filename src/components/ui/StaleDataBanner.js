import { useTranslation } from 'react-i18next';
import { isOfflineError } from '../../services/apiError';
import { formatDateTime, formatTime } from '../../utils/formatting';
import { getKstDate, getKstTime } from '../../utils/kstDate';
import { FailureBanner } from './FailureBanner';

/** Says when the shown result of query was loaded, if its latest refetch failed. */
export function StaleDataBanner({ query }) {
    const { t } = useTranslation();
    const { error, fulfilledTimeStamp: loadedAt } = query;
    if (!error || !loadedAt) {
        return null;
    }
    const isToday = getKstDate(loadedAt) === getKstDate();
    const time = isToday ? formatTime(getKstTime(loadedAt)) : formatDateTime(loadedAt, 'monthDay');
    const message = t('states.savedAt', { time });
    return (
        <FailureBanner
            isOffline={isOfflineError(error)}
            title={t('states.refreshFailed')}
            message={message}
            onRetry={query.refetch}
        />
    );
}
