// The infrequent actions at the end of a book's screen. Each asks for confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, ListSection } from '../../../../components/ui';
import {
    useRemoveFromReadingListMutation,
    useReportBrokenLinkMutation,
} from '../../../../services/generated/endpoints';
import { showToast } from '../../../../services/toast.service';

/** textKey names a group of texts in ebooks.json: action, title, confirm and done. */
function ConfirmedRow({ textKey, icon, description, isDestructive, sendRequest }) {
    const { t } = useTranslation('ebooks', { keyPrefix: textKey });
    const [isConfirming, setIsConfirming] = useState(false);

    async function confirmAction() {
        await sendRequest().unwrap();
        showToast(t('done'));
    }

    return (
        <>
            <ListRow icon={icon} title={t('action')} onPress={() => setIsConfirming(true)} />
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('title')}
                description={description}
                confirmLabel={t('confirm')}
                isDestructive={isDestructive}
                onConfirm={confirmAction}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}

export function EbookActions({ ebook, entry }) {
    const { t } = useTranslation('ebooks');
    const [reportBrokenLink] = useReportBrokenLinkMutation();
    const [removeFromReadingList] = useRemoveFromReadingListMutation();
    return (
        <ListSection>
            {ebook.isPublished && (
                <ConfirmedRow
                    textKey="linkReport"
                    icon="link-variant-off"
                    description={t('linkReport.description', { host: ebook.linkHost })}
                    sendRequest={() => reportBrokenLink({ ebookId: ebook.id })}
                />
            )}
            {entry && (
                <ConfirmedRow
                    textKey="removal"
                    icon="bookmark-remove-outline"
                    description={t(
                        entry.noteCount > 0 ? 'removal.withNotes' : 'removal.description',
                        { count: entry.noteCount },
                    )}
                    isDestructive
                    sendRequest={() => removeFromReadingList({ ebookId: ebook.id })}
                />
            )}
        </ListSection>
    );
}
