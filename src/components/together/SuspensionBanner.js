import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../ui';

export function SuspensionBanner() {
    const { t } = useTranslation('together');
    return (
        <InlineBanner
            tone="caution"
            icon="account-lock-outline"
            message={t('errors.account_suspended')}
        />
    );
}
