import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { Separator } from './Separator';

/** Draws one row's part of a card, so that a virtualised list looks like a ListSection. */
export function GroupedCell({ isFirst, isLast, children }) {
    const styles = useStyles();
    return (
        <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Separator />}
            {children}
        </View>
    );
}

const useStyles = createStyles(colors => ({
    cell: {
        overflow: 'hidden',
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.separator,
        backgroundColor: colors.cardBackground,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
}));
