import { useTranslation } from 'react-i18next';
import {
    IconButton,
    QueryList,
    ScreenLayout,
    SectionHeader,
    SkeletonRows,
    StatePlaceholder,
} from '../../components/ui';
import { usePaginatedQuery } from '../../hooks/usePaginatedQuery';
import {
    generatedApi,
    useCountUnreadNotificationsQuery,
    useMarkAllNotificationsReadMutation,
} from '../../services/generated/endpoints';
import { NotificationRow } from './NotificationRow';

const renderNotification = ({ item }) => <NotificationRow notification={item} />;

function UnreadSummary() {
    const { t } = useTranslation('notifications');
    const unreadCount = useCountUnreadNotificationsQuery().data?.unreadCount;
    const [markAllRead] = useMarkAllNotificationsReadMutation();
    if (!unreadCount) {
        return <SectionHeader title={t('inbox.recent')} />;
    }
    return (
        <SectionHeader
            title={t('inbox.unreadCount', { unreadCount })}
            actionLabel={t('inbox.markAllRead')}
            onAction={() => markAllRead().unwrap()}
        />
    );
}

export function InboxScreen({ navigation }) {
    const { t } = useTranslation('notifications');
    const inboxQuery = usePaginatedQuery(generatedApi.endpoints.listNotifications);
    const hasRows = inboxQuery.isLoading || inboxQuery.items?.length > 0;
    const openSettings = () => navigation.navigate('NotificationSettings');
    return (
        <ScreenLayout
            title={t('inbox.title')}
            isScrollable={false}
            actions={
                <IconButton
                    icon="tune-variant"
                    label={t('preferences.title')}
                    onPress={openSettings}
                />
            }
        >
            <QueryList
                query={inboxQuery}
                renderItem={renderNotification}
                header={hasRows && <UnreadSummary />}
                skeleton={<SkeletonRows lineCount={3} hasLeading />}
                empty={
                    <StatePlaceholder
                        title={t('inbox.empty.title')}
                        description={t('inbox.empty.description')}
                        actionLabel={t('preferences.title')}
                        onAction={openSettings}
                    />
                }
            />
        </ScreenLayout>
    );
}
