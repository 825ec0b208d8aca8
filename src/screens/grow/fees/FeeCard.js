import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, HStack, Touchable, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import {
    findExpiredRate,
    formatRateYear,
    getProcedureNames,
    getTierRates,
    listEffectiveDates,
} from '../../../utils/feeRates';
import { formatDate } from '../../../utils/formatting';
import { FavoriteButton } from './FavoriteButton';
import { TierAmounts } from './TierAmounts';

/** @param {{procedure: import('../../../services/generated/types').FeeTableProcedure}} props */
export function FeeCard({ procedure, today }) {
    const { t } = useTranslation('fees');
    const navigation = useNavigation();
    const styles = useStyles();
    const [name] = getProcedureNames(procedure);
    const tierRates = getTierRates(procedure, today);
    const effectiveDates = listEffectiveDates(tierRates.map(({ latest }) => latest));
    const [upcomingDate] = listEffectiveDates(tierRates.map(({ upcoming }) => upcoming));
    const hasOneDate = effectiveDates.length === 1;
    const expiredRate = findExpiredRate(tierRates);

    return (
        <Card isPadded={false}>
            <Touchable
                feedback="highlight"
                onPress={() => navigation.navigate('FeeDetail', { procedureCode: procedure.code })}
                style={styles.body}
            >
                <VStack gap="xs">
                    <AppText variant="title" style={styles.name}>
                        {name}
                    </AppText>
                    <HStack isWrapping style={styles.details}>
                        <Badge label={procedure.code} />
                        {hasOneDate && expiredRate && (
                            <Badge tone="caution" label={formatRateYear(expiredRate)} />
                        )}
                        {effectiveDates.length > 0 && (
                            <AppText variant="caption">
                                {hasOneDate
                                    ? t('effective', { date: formatDate(effectiveDates[0]) })
                                    : t('datesDiffer')}
                            </AppText>
                        )}
                        {upcomingDate ? (
                            <Badge
                                tone="information"
                                label={t('changesOn', { date: formatDate(upcomingDate) })}
                            />
                        ) : null}
                    </HStack>
                </VStack>
                <TierAmounts tierRates={tierRates} hasYearLabels={!hasOneDate} />
            </Touchable>
            <FavoriteButton procedureCode={procedure.code} style={styles.favorite} />
        </Card>
    );
}

const useStyles = createStyles(() => ({
    body: { gap: spacing.md, padding: spacing.lg },
    name: { paddingRight: spacing.xxl },
    details: { columnGap: spacing.sm, rowGap: spacing.xs },
    favorite: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
