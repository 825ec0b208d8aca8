import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { TextButton } from './TextButton';

const DISMISS_ICONS = { back: 'chevron-left', close: 'close' };

/**
 * dismissType is "back", "close" or "none"; onDismiss defaults to going back.
 * The right side shows `actions` (IconButton elements) or a text action (actionLabel, onAction).
 */
export function ScreenHeader({
    title,
    dismissType = 'back',
    onDismiss,
    actions,
    actionLabel,
    onAction,
    headerStyle,
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    return (
        <HStack
            style={[
                styles.header,
                title && styles.separated,
                { paddingTop: top + spacing.xs },
                headerStyle,
            ]}
        >
            <HStack style={styles.side}>
                {dismissType !== 'none' && (
                    <IconButton
                        icon={DISMISS_ICONS[dismissType]}
                        size={28}
                        label={t(`actions.${dismissType}`)}
                        onPress={onDismiss ?? navigation.goBack}
                    />
                )}
            </HStack>
            {title ? (
                <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
            ) : null}
            <HStack justify="flex-end" style={styles.side}>
                {actions}
                {onAction && (
                    <VStack style={styles.textAction}>
                        <TextButton label={actionLabel} onPress={onAction} />
                    </VStack>
                )}
            </HStack>
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    header: {
        paddingHorizontal: 6,
        paddingBottom: spacing.xs,
        backgroundColor: colors.cardBackground,
    },
    separated: { borderBottomWidth: 1, borderBottomColor: colors.separator },
    side: { flexGrow: 1, flexBasis: 88, flexShrink: 0, minHeight: MIN_TOUCH_SIZE },
    title: { flexShrink: 1 },
    textAction: { paddingRight: 10 },
}));
