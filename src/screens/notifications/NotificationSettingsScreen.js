import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
    ListRow,
    ListSection,
    QueryContent,
    ScreenLayout,
    SkeletonSections,
    SwitchRow,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { generatedApi, useGetNotificationTogglesQuery } from '../../services/generated/endpoints';
import { sendOptimisticMutation } from '../../store/optimisticMutation';

function ToggleRow({ name, icon, toggles }) {
    const { t } = useTranslation('notifications');
    const dispatch = useDispatch();
    const { role } = useCurrentUser();

    function saveToggle(value) {
        dispatch(
            sendOptimisticMutation({
                query: generatedApi.endpoints.getNotificationToggles,
                updateData: cached => ({ ...cached, [name]: value }),
                mutation: generatedApi.endpoints.updateNotificationToggles,
                mutationArguments: { notificationTogglesRequest: { [name]: value } },
            }),
        );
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
            <QueryContent query={togglesQuery} skeleton={<SkeletonSections rowCounts={[2, 3]} />}>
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
