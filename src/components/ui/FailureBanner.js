import { useTranslation } from 'react-i18next';
import { InlineBanner } from './InlineBanner';

/** Reports a failed background request. title and onRetry apply unless isOffline is true. */
export function FailureBanner({ isOffline, title, message, onRetry }) {
    const { t } = useTranslation();
    if (isOffline) {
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
            title={title}
            message={message}
            actionLabel={t('actions.retry')}
            onAction={onRetry}
        />
    );
}
