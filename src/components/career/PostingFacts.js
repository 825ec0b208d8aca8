import { useTranslation } from 'react-i18next';
import { useRegions } from '../../hooks/useRegions';
import { formatDate, joinDetails } from '../../utils/formatting';
import { formatDDay } from '../../utils/kstDate';
import { formatPay, formatWorkingHours } from '../../utils/postingFormatting';
import { DetailRow, ListSection } from '../ui';

const MONTHLY_ESTIMATE_STEP = 10000;

function usePayNote({ payType, monthlyPay, payComparison, region }) {
    const { t } = useTranslation('career');
    const { getRegionName } = useRegions();
    const lines = [];
    if (payType !== 'monthly') {
        const payMin = Math.round(monthlyPay / MONTHLY_ESTIMATE_STEP) * MONTHLY_ESTIMATE_STEP;
        lines.push(
            t('pay.monthlyEstimate', { pay: formatPay({ payType: 'monthly', payMin }, 'long') }),
        );
    }
    if (payComparison) {
        const percent = Math.round((monthlyPay / payComparison.medianMonthlyPay - 1) * 100);
        const direction = ['below', 'equal', 'above'][Math.sign(percent) + 1];
        lines.push(
            t(`pay.median.${direction}`, {
                percent: Math.abs(percent),
                region: getRegionName(region),
                postingCount: payComparison.postingCount,
            }),
        );
    }
    return lines.join('\n');
}

/** Pay, hours, address and deadline. children are additional DetailRow elements. */
export function PostingFacts({ posting, children }) {
    const { t } = useTranslation('career');
    const payNote = usePayNote(posting);
    const deadline =
        posting.status === 'open'
            ? joinDetails(
                  formatDate(posting.closesOn, 'weekdayMonthDay'),
                  formatDDay(posting.closesOn),
              )
            : t('PostingStatus.closed');
    return (
        <ListSection>
            <DetailRow
                icon="currency-krw"
                label={t('detail.pay')}
                value={formatPay(posting, 'long')}
                note={payNote}
            />
            <DetailRow
                icon="clock-outline"
                label={t('detail.hours')}
                value={formatWorkingHours(posting)}
                note={t('detail.weeklyHours', { hours: posting.weeklyHours })}
            />
            {children}
            <DetailRow
                icon="office-building-outline"
                label={t('detail.address')}
                value={posting.address}
            />
            <DetailRow
                icon="calendar-blank-outline"
                label={t('detail.deadline')}
                value={deadline}
            />
        </ListSection>
    );
}
