import { useTranslation } from 'react-i18next';
import { ReportSheet } from '../../../components/app/ReportSheet';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useReportContentMutation } from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';

/** @param {{reference: import('../../../services/generated/types').ContentReference}} props */
export function ContentReportSheet({ reference, isOpen, onClose }) {
    const { t } = useTranslation('together');
    const [reportContent] = useReportContentMutation();
    const sendReport = values =>
        reportContent({ contentReportRequest: { ...reference, ...values } }).unwrap();
    return (
        <ReportSheet
            isOpen={isOpen}
            title={t(`report.titles.${reference.targetType}`)}
            description={t('report.description')}
            reasonOptions={useEnumOptions('ContentReportReason')}
            noteField={{
                name: 'note',
                label: t('report.note'),
                constraints: CONSTRAINTS.ContentReportRequest.note,
            }}
            onSend={sendReport}
            onClose={onClose}
        />
    );
}
