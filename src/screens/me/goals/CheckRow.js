import { PopInView } from '../../../components/me/PopInView';
import { AppIcon, AppText, HStack, Touchable } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createStyles, spacing } from '../../../theme';

/** A goal or checkpoint. onChange receives the new state, and children follow the checkbox. */
export function CheckRow({ title, isChecked, onChange, children }) {
    const styles = useStyles();
    const [changeState] = useAsyncAction(onChange);
    return (
        <HStack>
            <Touchable
                role="checkbox"
                aria-label={title}
                aria-checked={isChecked}
                onPress={() => changeState(!isChecked)}
                style={styles.checkbox}
            >
                {isChecked ? (
                    <PopInView>
                        <AppIcon name="check-circle" size={24} color="brand" />
                    </PopInView>
                ) : (
                    <AppIcon name="circle-outline" size={24} color="inputBorder" />
                )}
                <AppText
                    color={isChecked ? 'foregroundTertiary' : 'foreground'}
                    style={[styles.title, isChecked && styles.checkedTitle]}
                >
                    {title}
                </AppText>
            </Touchable>
            {children}
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    checkbox: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 50,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingVertical: spacing.md,
    },
    title: { flex: 1 },
    checkedTitle: { textDecorationLine: 'line-through' },
}));
