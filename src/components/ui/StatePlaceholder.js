import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { CharacterView } from './CharacterView';

/** An empty or error state: the character, one sentence and the next action. */
export function StatePlaceholder({
    title,
    description,
    expression = 'sleepy',
    tool,
    actionLabel,
    onAction,
}) {
    const styles = useStyles();
    return (
        <View style={styles.placeholder}>
            <View style={styles.circle}>
                <CharacterView size={132} expression={expression} tool={tool} />
            </View>
            <AppText variant="subheading" align="center" role="heading">
                {title}
            </AppText>
            {description ? (
                <AppText color="foregroundSecondary" align="center" style={styles.description}>
                    {description}
                </AppText>
            ) : null}
            {onAction && (
                <ActionButton label={actionLabel} onPress={onAction} style={styles.action} />
            )}
        </View>
    );
}

const useStyles = createStyles(colors => ({
    placeholder: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.lg,
        paddingVertical: 56,
    },
    circle: {
        width: 164,
        height: 164,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.brandTint,
    },
    description: { maxWidth: 280 },
    action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
