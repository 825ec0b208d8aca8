import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePublicPages } from '../../hooks/usePublicPages';
import { ListRow } from '../ui';

const ICONS_BY_PAGE_NAME = { terms: 'file-document-outline', privacy: 'shield-lock-outline' };

export function LegalPageRow({ pageName }) {
    const { t } = useTranslation();
    const { openLegalPage } = usePublicPages();
    const [openPage] = useAsyncAction(() => openLegalPage(pageName));
    return (
        <ListRow
            icon={ICONS_BY_PAGE_NAME[pageName]}
            title={t(`legal.${pageName}`)}
            onPress={openPage}
        />
    );
}
