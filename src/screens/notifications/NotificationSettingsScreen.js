import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListRow, ListSection, QueryContent, ScreenLayout, SwitchRow } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
    generatedApi,
    useGetNotificationTogglesQuery,
    useUpdateNotificationTogglesMutation,
} from '../../services/generated/endpoints';
import { showErrorToast } from '../../services/toast.service';

function ToggleRow({ name, icon, toggles }) {
    const { t } = useTranslation('notifications');
    const dispatch = useDispatch();
    const { role } = useCurrentUser();
    const [updateToggles] = useUpdateNotificationTogglesMutation();

    async function saveToggle(value) {
        const optimisticUpdate = dispatch(
            generatedApi.util.updateQueryData('getNotificationToggles', undefined, cached => {
                cached[name] = value;
            }),
        );
        const { error } = await updateToggles({ notificationTogglesRequest: { [name]: value } });
        if (error) {
            optimisticUpdate.undo();
            showErrorToast(error);
        }
    }

    return (
        <SwitchRow
            icon={icon}
            title={t(`toggles.${name}.title`)}
            description={t(`toggles.${name}.description`, { context: role })}
            value={toggles[name]}
            onChange={saveToggle}
        />
    );
}

export function NotificationSettingsScreen({ navigation }) {
    const { t } = useTranslation('notifications');
    const { email, role } = useCurrentUser();
    const togglesQuery = useGetNotificationTogglesQuery();
    return (
        <ScreenLayout title={t('preferences.title')}>
            <QueryContent query={togglesQuery}>
                {toggles => (
                    <>
                        <ListSection
                            title={t('preferences.topics')}
                            footnote={t('preferences.topicsNote')}
                        >
                            <ToggleRow
                                name="applicationUpdates"
                                icon="briefcase-variant-outline"
                                toggles={toggles}
                            />
                            <ToggleRow name="comments" icon="comment-outline" toggles={toggles} />
                        </ListSection>
                        <ListSection
                            title={t('preferences.channels')}
                            footnote={t('preferences.channelsNote', { context: role })}
                        >
                            <ToggleRow name="push" icon="bell-outline" toggles={toggles} />
                            <ToggleRow name="email" icon="email-outline" toggles={toggles} />
                            <ListRow
                                icon="at"
                                title={t(email ? 'email.address' : 'email.add')}
                                description={email ?? t('email.missing')}
                                onPress={() => navigation.navigate('EmailConfirmation')}
                            />
                        </ListSection>
                    </>
                )}
            </QueryContent>
        </ScreenLayout>
    );
}
