import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCountUnreadNotificationsQuery } from '../../services/generated/endpoints';
import { createStyles, radii } from '../../theme';
import { AppText, IconButton } from '../ui';

const MAX_BADGE_COUNT = 99;

export function InboxButton() {
    const { t } = useTranslation('notifications');
    const navigation = useNavigation();
    const styles = useStyles();
    const unreadCount = useCountUnreadNotificationsQuery().data?.unreadCount ?? 0;
    return (
        <IconButton
            icon="bell-outline"
            label={unreadCount > 0 ? t('inbox.unreadLabel', { unreadCount }) : t('inbox.title')}
            onPress={() => navigation.navigate('Inbox')}
        >
            {unreadCount > 0 && (
                <View style={styles.badge}>
                    <AppText
                        variant="caption"
                        weight="bold"
                        color="cardBackground"
                        align="center"
                        allowFontScaling={false}
                    >
                        {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
                    </AppText>
                </View>
            )}
        </IconButton>
    );
}

const useStyles = createStyles(colors => ({
    badge: {
        position: 'absolute',
        top: 1,
        right: 1,
        minWidth: 21,
        paddingHorizontal: 4,
        borderWidth: 2,
        borderColor: colors.cardBackground,
        borderRadius: radii.pill,
        backgroundColor: colors.critical,
    },
}));
