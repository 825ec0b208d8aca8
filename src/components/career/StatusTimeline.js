import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { formatDateTime } from '../../utils/formatting';
import { AppText, Card, HStack, VStack } from '../ui';
import { TONES_BY_STATUS } from './ApplicationStatusLabel';

/** An application's status history, oldest first. */
export function StatusTimeline({ history }) {
    const { t } = useTranslation('career');
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <Card>
            {history.map(({ status, changedAt }, index) => {
                const isLatest = index === history.length - 1;
                const tone = TONES_BY_STATUS[status];
                return (
                    <HStack key={changedAt} gap="md" align="stretch" accessible>
                        <VStack align="center">
                            <View
                                style={[styles.dot, isLatest && { backgroundColor: colors[tone] }]}
                            />
                            {!isLatest && <View style={styles.connector} />}
                        </VStack>
                        <VStack isFlexible style={!isLatest && styles.spacedStep}>
                            <AppText
                                weight={isLatest ? 'semiBold' : 'medium'}
                                color={isLatest ? tone : 'foreground'}
                            >
                                {t(`ApplicationStatus.${status}`)}
                            </AppText>
                            <AppText variant="caption">{formatDateTime(changedAt)}</AppText>
                        </VStack>
                    </HStack>
                );
            })}
        </Card>
    );
}

const useStyles = createStyles(colors => ({
    dot: {
        width: 10,
        height: 10,
        marginVertical: 6,
        borderRadius: radii.pill,
        backgroundColor: colors.chipBorder,
    },
    connector: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.separator },
    spacedStep: { paddingBottom: spacing.md },
}));
