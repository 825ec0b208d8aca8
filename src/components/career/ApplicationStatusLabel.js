import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../ui';

export const TONES_BY_STATUS = {
    submitted: 'caution',
    viewed: 'information',
    interview: 'highlight',
    offered: 'brand',
    rejected: 'neutral',
    withdrawn: 'neutral',
};

export function ApplicationStatusLabel({ status, label }) {
    const { t } = useTranslation('career');
    return (
        <StatusLabel
            label={label ?? t(`ApplicationStatus.${status}`)}
            tone={TONES_BY_STATUS[status]}
        />
    );
}
