// One procedure's upcoming, latest and previous amounts in each tier, from the cached table.
import { useTranslation } from 'react-i18next';
import { useFeeTableQuery } from '../../../components/fees/useFeeTable';
import {
    AppText,
    Badge,
    HStack,
    InlineBanner,
    ListRow,
    ListSection,
    QueryContent,
    ScreenLayout,
    SkeletonHeading,
    SkeletonSections,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import { useGetFavoriteFeesQuery } from '../../../services/generated/endpoints';
import {
    findExpiredRate,
    formatRateYear,
    getProcedureNames,
    getTierRates,
} from '../../../utils/feeRates';
import { formatDate, formatWon, joinDetails } from '../../../utils/formatting';
import { formatDDay } from '../../../utils/kstDate';
import { FavoriteButton } from './FavoriteButton';

function RateRow({ label, tone, rate, earlierRate }) {
    const { t } = useTranslation('fees');
    const difference = earlierRate ? rate.amountKrw - earlierRate.amountKrw : 0;
    const amount = (
        <VStack align="flex-end">
            <AppText variant="title" weight="bold" isTabular>
                {formatWon(rate.amountKrw)}
            </AppText>
            {difference !== 0 && (
                <AppText variant="caption" isTabular>
                    {`${difference > 0 ? '+' : '−'}${formatWon(Math.abs(difference))}`}
                </AppText>
            )}
        </VStack>
    );
    const description = t('effective', { date: formatDate(rate.effectiveFrom) });
    return <ListRow title={label} tone={tone} description={description} trailing={amount} />;
}

function TierHistory({ tier, latest, previous, upcoming, isExpired, today }) {
    const { t } = useTranslation('fees');
    return (
        <ListSection title={joinDetails(t(`tierNames.${tier}`), (latest ?? upcoming)?.code)}>
            {upcoming && (
                <RateRow
                    label={joinDetails(
                        t('detail.upcoming'),
                        formatDDay(upcoming.effectiveFrom, today),
                    )}
                    tone="information"
                    rate={upcoming}
                    earlierRate={latest}
                />
            )}
            {latest && (
                <RateRow
                    label={isExpired ? formatRateYear(latest) : t('detail.current')}
                    tone={isExpired ? 'caution' : 'brand'}
                    rate={latest}
                    earlierRate={previous}
                />
            )}
            {previous && <RateRow label={t('detail.previous')} tone="neutral" rate={previous} />}
            {!latest && !upcoming && <ListRow title={t('detail.noAmount')} tone="neutral" />}
        </ListSection>
    );
}

function FeeDetail({ procedure }) {
    const { t } = useTranslation('fees');
    const today = useKstToday();
    const [name, otherName] = getProcedureNames(procedure);
    const tierRates = getTierRates(procedure, today);
    const expiredRate = findExpiredRate(tierRates);
    return (
        <>
            <VStack gap="xs">
                <HStack>
                    <Badge tone="brand" label={t(`FeeCategory.${procedure.category}`)} />
                </HStack>
                <AppText variant="tabTitle" role="heading" selectable>
                    {name}
                </AppText>
                {otherName ? <AppText color="foregroundSecondary">{otherName}</AppText> : null}
            </VStack>
            {expiredRate && (
                <InlineBanner
                    tone="caution"
                    icon="calendar-alert-outline"
                    message={t('detail.expired', { date: formatDate(expiredRate.effectiveTo) })}
                />
            )}
            {tierRates.map(rates => (
                <TierHistory key={rates.tier} {...rates} today={today} />
            ))}
            <ListSection title={t('detail.notes')} footnote={t('detail.credit')}>
                <ListRow
                    title={t('detail.unitPrice.title')}
                    description={t('detail.unitPrice.description')}
                />
                <ListRow
                    title={t('detail.tiers.title')}
                    description={t('detail.tiers.description')}
                />
                {procedure.aliases.length > 0 && (
                    <ListRow
                        title={t('detail.aliases')}
                        description={procedure.aliases.join(', ')}
                    />
                )}
            </ListSection>
        </>
    );
}

const SKELETON = (
    <SkeletonSections rowCounts={[1, 1, 1]}>
        <SkeletonHeading />
    </SkeletonSections>
);

export function FeeDetailScreen({ navigation, route }) {
    const { t } = useTranslation('fees');
    const { procedureCode } = route.params;
    const query = useFeeTableQuery();
    useGetFavoriteFeesQuery();
    const procedure = query.data?.procedures.find(({ code }) => code === procedureCode);
    const missingState = (
        <StatePlaceholder
            title={t('errors.not_found')}
            actionLabel={t('actions.back')}
            onAction={navigation.goBack}
        />
    );
    return (
        <ScreenLayout
            title={t('detail.title')}
            actions={procedure && <FavoriteButton procedureCode={procedureCode} />}
            onRefresh={query.refetch}
        >
            <QueryContent query={query} skeleton={SKELETON}>
                {() => (procedure ? <FeeDetail procedure={procedure} /> : missingState)}
            </QueryContent>
        </ScreenLayout>
    );
}
