import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, InlineBanner, ListRow } from '../../components/ui';
import { usePendingJournalCount } from '../../hooks/usePendingJournalCount';
import { useSignOut } from '../../hooks/useSignOut';

export function SignOutRow() {
    const { t } = useTranslation('settings');
    const signOut = useSignOut();
    const pendingCount = usePendingJournalCount();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="logout"
                title={t('signOut.action')}
                hasChevron={false}
                onPress={() => setIsOpen(true)}
            />
            <ConfirmSheet
                isOpen={isOpen}
                title={t('signOut.title')}
                description={t('signOut.description')}
                confirmLabel={t('signOut.action')}
                onConfirm={signOut}
                onClose={() => setIsOpen(false)}
            >
                {pendingCount > 0 && (
                    <InlineBanner
                        tone="caution"
                        icon="cloud-upload-outline"
                        message={t('signOut.pending', { count: pendingCount })}
                    />
                )}
            </ConfirmSheet>
        </>
    );
}
