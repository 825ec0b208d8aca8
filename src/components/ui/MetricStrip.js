import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** metrics is a list of {label, value}. */
export function MetricStrip({ metrics }) {
    const styles = useStyles();
    return (
        <Card isPadded={false} style={styles.strip}>
            {metrics.map(({ label, value }, index) => (
                <View key={label} accessible style={[styles.metric, index > 0 && styles.separated]}>
                    <AppText variant="subheading" isTabular>
                        {value}
                    </AppText>
                    <AppText variant="caption" align="center">
                        {label}
                    </AppText>
                </View>
            ))}
        </Card>
    );
}

const useStyles = createStyles(colors => ({
    strip: { flexDirection: 'row', paddingVertical: spacing.md },
    metric: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
    separated: { borderLeftWidth: 1, borderLeftColor: colors.separator },
}));
