import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '../../../../components/ui';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useFillActions } from './useFillActions';

export function FillSection() {
    const { t } = useTranslation('resume');
    const { isFilling, choosePdf, openNotes } = useFillActions();
    const [runChoosePdf] = useAsyncAction(choosePdf);
    if (isFilling) {
        return null;
    }
    return (
        <ListSection title={t('fill.title')} footnote={t('fill.footnote')}>
            <ListRow
                icon="file-upload-outline"
                title={t('fill.uploadPdf')}
                onPress={runChoosePdf}
            />
            <ListRow icon="creation-outline" title={t('fill.fromNotes')} onPress={openNotes} />
        </ListSection>
    );
}
