import { useTranslation } from 'react-i18next';
import { LegalPageRow } from '../../components/auth/LegalPageRow';
import { AppText, ListRow, ListSection, Monogram, ScreenLayout, VStack } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRegions } from '../../hooks/useRegions';
import { joinDetails } from '../../utils/formatting';
import { LanguageRow } from './LanguageRow';
import { LocationRow } from './LocationRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }) {
    const { t } = useTranslation('settings');
    const user = useCurrentUser();
    const { getFullRegionName } = useRegions();
    const isJobSeeker = user.role !== 'recruiter';

    const renderLink = (routeName, icon, titleKey) => (
        <ListRow icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(routeName)} />
    );

    return (
        <ScreenLayout title={t('common:settings')}>
            <ListSection>
                <ListRow
                    leading={<Monogram name={user.nickname} size={52} isRound />}
                    title={user.nickname}
                    description={joinDetails(
                        t(`Occupation.${user.occupation}`),
                        getFullRegionName(user.region),
                    )}
                    aria-label={`${t('profile.title')}, ${user.nickname}`}
                    onPress={() => navigation.navigate('ProfileEditor')}
                />
            </ListSection>
            {user.role === 'admin' && (
                <ListSection>
                    {renderLink('AdminHome', 'shield-crown-outline', 'admin')}
                </ListSection>
            )}
            <ListSection title={t('sections.preferences')}>
                {renderLink('NotificationSettings', 'bell-outline', 'notifications')}
                <LanguageRow />
            </ListSection>
            <ListSection title={t('sections.privacy')}>
                {isJobSeeker && <LocationRow />}
                {isJobSeeker &&
                    renderLink('HiddenClinics', 'eye-off-outline', 'career:hidden.title')}
                {renderLink('BlockedUsers', 'account-cancel-outline', 'blockedUsers')}
            </ListSection>
            <ListSection title={t('sections.account')}>
                {renderLink('SignInMethods', 'link-variant', 'methods.title')}
                {renderLink('SignedInDevices', 'cellphone-link', 'devices.title')}
            </ListSection>
            <ListSection title={t('sections.about')}>
                <LegalPageRow pageName="terms" />
                <LegalPageRow pageName="privacy" />
                {renderLink('Credits', 'heart-outline', 'credits.title')}
            </ListSection>
            <ListSection>
                <SignOutRow />
                <ListRow
                    icon="account-remove-outline"
                    tone="critical"
                    title={t('deletion.title')}
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </ListSection>
            <VStack align="center">
                <AppText variant="caption">{t('accountId')}</AppText>
                <AppText variant="caption" align="center" selectable>
                    {user.id}
                </AppText>
            </VStack>
        </ScreenLayout>
    );
}
