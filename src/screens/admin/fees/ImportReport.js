import { useTranslation } from 'react-i18next';
import {
    AppText,
    InlineBanner,
    ListRow,
    ListSection,
    MetricStrip,
    VStack,
} from '../../../components/ui';
import { formatDate, formatNumber, formatWon, joinDetails } from '../../../utils/formatting';

const COUNT_NAMES = ['newCount', 'changedCount', 'unchangedCount', 'invalidCount'];

function ChangeRow({ entry: change }) {
    const { t } = useTranslation('fees');
    const amounts = (
        <VStack align="flex-end">
            <AppText weight="bold" isTabular>
                {formatWon(change.amountKrw)}
            </AppText>
            {change.previousAmountKrw !== null && (
                <AppText variant="caption" isTabular>
                    {t('import.previousAmount', { amount: formatWon(change.previousAmountKrw) })}
                </AppText>
            )}
        </VStack>
    );
    const description = joinDetails(
        change.code,
        t(`FeeTier.${change.tier}`),
        formatDate(change.effectiveFrom),
    );
    return <ListRow title={change.name} description={description} trailing={amounts} />;
}

function ProblemRow({ entry: { rowNumber, column, value, code } }) {
    const { t } = useTranslation('fees');
    return (
        <ListRow
            icon="alert-circle-outline"
            tone="critical"
            title={t('import.position', { rowNumber, column })}
        >
            {value ? <AppText>{`“${value}”`}</AppText> : null}
            <AppText variant="secondary">{t(`FeeProblemCode.${code}`)}</AppText>
        </ListRow>
    );
}

/** entries are the first of totalCount; Row renders one. */
function ReportSection({ title, entries, totalCount, Row }) {
    const { t } = useTranslation('fees');
    if (totalCount === 0) {
        return null;
    }
    const hiddenCount = totalCount - entries.length;
    return (
        <ListSection
            title={title}
            footnote={
                hiddenCount > 0 && t('import.more', { hiddenCount: formatNumber(hiddenCount) })
            }
        >
            {entries.map((entry, index) => (
                <Row key={index} entry={entry} />
            ))}
        </ListSection>
    );
}

/** @param {{report: import('../../../services/generated/types').FeeImportReport}} props */
export function ImportReport({ report }) {
    const { t } = useTranslation('fees');
    const metrics = COUNT_NAMES.map(name => ({
        label: t(`import.${name}`),
        value: formatNumber(report[name]),
    }));
    return (
        <>
            <MetricStrip metrics={metrics} />
            {report.invalidCount > 0 && (
                <InlineBanner
                    tone="critical"
                    icon="alert-outline"
                    message={t('errors.invalid_table')}
                />
            )}
            <ReportSection
                title={t('import.problems')}
                entries={report.problems}
                totalCount={report.invalidCount}
                Row={ProblemRow}
            />
            <ReportSection
                title={t('import.changedRows')}
                entries={report.changedRows}
                totalCount={report.changedCount}
                Row={ChangeRow}
            />
            <ReportSection
                title={t('import.newRows')}
                entries={report.newRows}
                totalCount={report.newCount}
                Row={ChangeRow}
            />
        </>
    );
}
