import { useTranslation } from 'react-i18next';
import { ReportSheet } from '../../../components/app/ReportSheet';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useReportPostingMutation } from '../../../services/generated/endpoints';
import { CONSTRAINTS } from '../../../services/generated/schemas';

export function ReportPostingSheet({ postingId, isOpen, onClose }) {
    const { t } = useTranslation('recruiter');
    const reasonOptions = useEnumOptions('PostingReportReason');
    const [reportPosting] = useReportPostingMutation();
    const sendReport = postingReportRequest =>
        reportPosting({ postingId, postingReportRequest }).unwrap();
    return (
        <ReportSheet
            isOpen={isOpen}
            title={t('report.title')}
            description={t('report.description')}
            reasonOptions={reasonOptions}
            noteField={{
                name: 'details',
                label: t('report.details'),
                placeholder: t('report.detailsPlaceholder'),
                constraints: CONSTRAINTS.PostingReportRequest.details,
                multiline: true,
            }}
            onSend={sendReport}
            onClose={onClose}
        />
    );
}
