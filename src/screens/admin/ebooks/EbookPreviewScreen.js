// Shows the editor's unsaved values, route.params.ebook, as a reader would see them.
import { useTranslation } from 'react-i18next';
import { EbookDescription } from '../../../components/ebooks/EbookDescription';
import { EbookScreenLayout } from '../../../components/ebooks/EbookScreenLayout';
import { ActionButton } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';

export function EbookPreviewScreen({ route }) {
    const { t } = useTranslation('admin');
    const { links } = useAdapters();
    const { ebook } = route.params;
    return (
        <EbookScreenLayout
            ebook={ebook}
            title={t('actions.preview')}
            footer={
                <ActionButton
                    variant="tinted"
                    icon="open-in-new"
                    label={t('editor.testLink')}
                    onPress={() => links.openUrl(ebook.url.trim())}
                />
            }
        >
            <EbookDescription ebook={ebook} />
        </EbookScreenLayout>
    );
}
