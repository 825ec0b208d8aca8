import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/app/IconTile';
import { describeNotification } from '../../components/notifications/notificationKinds';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import { AppText, ListRow } from '../../components/ui';
import { createStyles, radii } from '../../theme';
import { formatRelativeTime, joinDetails } from '../../utils/formatting';

/** @param {{notification: import('../../services/generated/types').NotificationResponse}} props */
export const NotificationRow = memo(function NotificationRow({ notification }) {
    const { t } = useTranslation('notifications');
    const styles = useStyles();
    const openNotification = useOpenNotification();
    const { kind, parameters, isRead, createdAt } = notification;
    const { status, reply, clinicName, postingTitle, postTitle, reason } = parameters;
    const { icon, tone } = describeNotification(notification);

    const titleKey = ['titles', kind, status, reply].filter(Boolean).join('.');
    const title = t([titleKey, 'neutralMessage']);
    const description = joinDetails(clinicName, postingTitle, postTitle, reason);
    const time = formatRelativeTime(createdAt);
    return (
        <ListRow
            aria-label={joinDetails(!isRead && t('inbox.unread'), title, description, time)}
            title={title}
            description={description}
            tone={isRead ? 'foregroundSecondary' : undefined}
            leading={<IconTile icon={icon} tone={isRead ? 'neutral' : tone} />}
            trailing={<View style={[styles.dot, !isRead && styles.unreadDot]} />}
            hasChevron={false}
            onPress={() => openNotification(notification)}
        >
            <AppText variant="caption">{time}</AppText>
        </ListRow>
    );
});

const useStyles = createStyles(colors => ({
    dot: { width: 8, height: 8, borderRadius: radii.pill },
    unreadDot: { backgroundColor: colors.brand },
}));
