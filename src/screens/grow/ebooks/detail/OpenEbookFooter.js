import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { ActionButton, AppText } from '../../../../components/ui';
import { useAdapters } from '../../../../hooks/useAdapters';
import { useRecordEbookOpenMutation } from '../../../../services/generated/endpoints';

/** Opens ebook in the system browser, and calls onReturn when the app is active again. */
export function OpenEbookFooter({ ebook, status = 'want_to_read', onReturn }) {
    const { t } = useTranslation('ebooks');
    const { links } = useAdapters();
    const [recordOpen] = useRecordEbookOpenMutation();
    const isBrowserOpenRef = useRef(false);

    const handleAppStateChange = useEffectEvent(appState => {
        if (appState === 'active' && isBrowserOpenRef.current) {
            isBrowserOpenRef.current = false;
            onReturn();
        }
    });
    useEffect(() => {
        const subscription = AppState.addEventListener('change', appState =>
            handleAppStateChange(appState),
        );
        return () => subscription.remove();
    }, []);

    async function openEbook() {
        recordOpen({ ebookId: ebook.id });
        // Set first, because the app can be suspended before openUrl resolves.
        isBrowserOpenRef.current = true;
        try {
            await links.openUrl(ebook.url);
        } catch (error) {
            isBrowserOpenRef.current = false;
            throw error;
        }
    }

    return (
        <>
            <AppText variant="caption" align="center">
                {t('detail.destination', { host: ebook.linkHost })}
            </AppText>
            <ActionButton
                icon="open-in-new"
                label={t(`detail.open.${status}`)}
                onPress={openEbook}
            />
        </>
    );
}
