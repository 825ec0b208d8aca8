import { useTranslation } from 'react-i18next';
import { isOfflineError } from '../../services/apiError';
import { formatDateTime, formatTime } from '../../utils/formatting';
import { getKstDate, getKstTime } from '../../utils/kstDate';
import { InlineBanner } from './InlineBanner';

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
    if (isOfflineError(error)) {
        return (
            <InlineBanner
                tone="inverse"
                icon="wifi-off"
                title={t('errors.offline')}
                message={message}
            />
        );
    }
    return (
        <InlineBanner
            tone="caution"
            icon="alert-circle-outline"
            title={t('states.refreshFailed')}
            message={message}
            actionLabel={t('actions.retry')}
            onAction={query.refetch}
        />
    );
}
