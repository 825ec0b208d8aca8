import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';

export function Separator({ isInset = true }) {
    const styles = useStyles();
    return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createStyles(colors => ({
    line: { height: 1, backgroundColor: colors.separator },
    inset: { marginLeft: spacing.lg },
}));
