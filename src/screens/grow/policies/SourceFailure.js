import { useTranslation } from 'react-i18next';
import { ErrorPlaceholder, ScrollBody, StatePlaceholder } from '../../../components/ui';
import { OFFLINE_CODE } from '../../../services/apiError';

/** reason is one that the WebPageView adapter reports. */
export function SourceFailure({ reason, onRetry, onOpenInBrowser }) {
    const { t } = useTranslation('policies');
    return (
        <ScrollBody>
            {reason === 'offline' && (
                <ErrorPlaceholder error={{ code: OFFLINE_CODE }} onRetry={onRetry} />
            )}
            {reason === 'failed' && (
                <StatePlaceholder
                    expression="worried"
                    title={t('sourcePage.failed.title')}
                    description={t('sourcePage.failed.description')}
                    actionLabel={t('actions.retry')}
                    onAction={onRetry}
                />
            )}
            {reason === 'unsupported' && (
                <StatePlaceholder
                    expression="idle"
                    tool="mirror"
                    title={t('sourcePage.unsupported.title')}
                    description={t('sourcePage.unsupported.description')}
                    actionLabel={t('sourcePage.openInBrowser')}
                    onAction={onOpenInBrowser}
                />
            )}
        </ScrollBody>
    );
}
