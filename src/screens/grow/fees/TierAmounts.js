import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText, HStack, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatRateYear } from '../../../utils/feeRates';
import { formatWon } from '../../../utils/formatting';

// Below this width, in points at the default text size, three amounts need a smaller variant.
const COMPACT_WIDTH = 350;

/**
 * The latest amount of each tier, side by side; tiers that do not fit wrap to another line.
 * tierRates comes from getTierRates. hasYearLabels marks each expired amount with its year.
 */
export function TierAmounts({ tierRates, hasYearLabels }) {
    const { t } = useTranslation('fees');
    const styles = useStyles();
    const { width, fontScale } = useWindowDimensions();
    const amountVariant = width / fontScale < COMPACT_WIDTH ? 'secondary' : 'title';
    return (
        <HStack align="stretch" isWrapping style={styles.row}>
            {tierRates.map(({ tier, latest, isExpired }) => (
                <VStack key={tier} align="center" style={styles.tier}>
                    <AppText variant="caption">{t(`FeeTier.${tier}`)}</AppText>
                    <AppText variant={amountVariant} weight="bold" isTabular>
                        {latest ? formatWon(latest.amountKrw) : '–'}
                    </AppText>
                    {hasYearLabels && isExpired && (
                        <AppText variant="caption" color="caution">
                            {formatRateYear(latest)}
                        </AppText>
                    )}
                </VStack>
            ))}
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    row: { overflow: 'hidden', rowGap: spacing.sm, marginHorizontal: -spacing.md },
    // The negative margin and the row's clipping hide the divider of the first tier in each line.
    tier: {
        flexGrow: 1,
        minWidth: '33%',
        marginLeft: -1,
        paddingHorizontal: 2,
        borderLeftWidth: 1,
        borderLeftColor: colors.separator,
    },
}));
