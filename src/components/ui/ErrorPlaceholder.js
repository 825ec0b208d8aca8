import { useTranslation } from 'react-i18next';
import { isGoneError, isOfflineError } from '../../services/apiError';
import { getErrorMessage } from '../../utils/errorMessages';
import { StatePlaceholder } from './StatePlaceholder';

export function ErrorPlaceholder({ error, onRetry }) {
    const { t } = useTranslation();
    if (isGoneError(error)) {
        return <StatePlaceholder title={getErrorMessage(error)} />;
    }
    const isOffline = isOfflineError(error);
    return (
        <StatePlaceholder
            expression="worried"
            title={t(isOffline ? 'errors.offline' : 'states.loadFailed')}
            description={isOffline ? t('states.checkConnection') : getErrorMessage(error)}
            actionLabel={t('actions.retry')}
            onAction={onRetry}
        />
    );
}
