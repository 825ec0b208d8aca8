import { createStyles, radii, spacing } from '../../theme';
import { VStack } from './Stack';

export function Card({ isPadded = true, style, ...stackProps }) {
    const styles = useStyles();
    return <VStack style={[styles.card, isPadded && styles.padded, style]} {...stackProps} />;
}

const useStyles = createStyles(colors => ({
    card: {
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.separator,
        borderRadius: radii.card,
        backgroundColor: colors.cardBackground,
    },
    padded: { padding: spacing.lg },
}));
