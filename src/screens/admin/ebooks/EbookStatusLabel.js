import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/ui';

const TONES_BY_STATUS = { draft: 'caution', published: 'brand', unpublished: 'neutral' };

export function EbookStatusLabel({ status }) {
    const { t } = useTranslation('admin');
    return <StatusLabel label={t(`EbookStatus.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
