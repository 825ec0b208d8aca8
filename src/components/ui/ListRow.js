import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** leading and trailing are elements; children appear under the description. */
export function ListRow({
    title,
    description,
    value,
    icon,
    leading,
    trailing,
    tone,
    onPress,
    hasChevron = Boolean(onPress),
    children,
    ...touchableProps
}) {
    const styles = useStyles();
    const content = (
        <>
            {icon ? <AppIcon name={icon} color={tone} /> : leading}
            <View style={styles.body}>
                <AppText weight="medium" color={tone}>
                    {title}
                </AppText>
                {description ? <AppText variant="secondary">{description}</AppText> : null}
                {children}
            </View>
            {value ? (
                <AppText variant="secondary" align="right" style={styles.value}>
                    {value}
                </AppText>
            ) : null}
            {trailing}
            {hasChevron && <AppIcon name="chevron-right" color="foregroundTertiary" />}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            feedback="highlight"
            onPress={() => onPress()}
            style={styles.row}
            {...touchableProps}
        >
            {content}
        </Touchable>
    );
}

const useStyles = createStyles(() => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 50,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    body: { flex: 1, gap: 2 },
    value: { maxWidth: '50%' },
}));
