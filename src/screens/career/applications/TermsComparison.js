import { useTranslation } from 'react-i18next';
import { DetailRow, ListSection } from '../../../components/ui';
import { formatPay, formatWorkingHours } from '../../../utils/postingFormatting';

/** The posting's current terms. A changed one also shows its value at the time of applying. */
export function TermsComparison({ application: { posting, termsSnapshot } }) {
    const { t } = useTranslation('career');
    const rows = [
        {
            icon: 'currency-krw',
            label: t('detail.pay'),
            formatTerms: terms => formatPay(terms, 'long'),
        },
        {
            icon: 'clock-outline',
            label: t('detail.hours'),
            formatTerms: terms => {
                const weeklyHours = t('detail.weeklyHours', { hours: terms.weeklyHours });
                return `${formatWorkingHours(terms)}\n${weeklyHours}`;
            },
        },
        {
            icon: 'briefcase-variant-outline',
            label: t('filters.jobType'),
            formatTerms: terms => t(`JobType.${terms.jobType}`),
        },
    ];
    return (
        <ListSection title={t('applications.terms')}>
            {rows.map(({ icon, label, formatTerms }) => {
                const [value, previousValue] = [posting, termsSnapshot].map(formatTerms);
                const note =
                    value !== previousValue && t('applications.previousTerms', { previousValue });
                return (
                    <DetailRow key={label} icon={icon} label={label} value={value} note={note} />
                );
            })}
        </ListSection>
    );
}
