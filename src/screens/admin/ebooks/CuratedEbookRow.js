import { useTranslation } from 'react-i18next';
import { EbookRowLayout } from '../../../components/ebooks/EbookRowLayout';
import { AppText, StatusLabel } from '../../../components/ui';

/** A compact EbookRowLayout that flags a book that readers cannot see. */
export function CuratedEbookRow({ ebook, ...rowProps }) {
    const { t } = useTranslation('admin');
    return (
        <EbookRowLayout ebook={ebook} coverWidth={40} {...rowProps}>
            {ebook.isPublished ? (
                <AppText variant="caption" numberOfLines={1}>
                    {ebook.publisher}
                </AppText>
            ) : (
                <StatusLabel tone="caution" label={t('curation.hidden')} />
            )}
        </EbookRowLayout>
    );
}
