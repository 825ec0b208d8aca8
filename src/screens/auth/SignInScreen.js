import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, CharacterView, ScreenLayout, VStack } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { useSignInWithGoogleMutation } from '../../services/generated/endpoints';
import { showToast } from '../../services/toast.service';

export function SignInScreen() {
    const { t } = useTranslation('auth');
    const { config, signIn } = useAdapters();
    const { session } = useServices();
    const [signInWithGoogle] = useSignInWithGoogleMutation();

    async function startSignIn() {
        const credential = await signIn.google.signIn();
        if (!credential) {
            showToast(t('cancelled'), 'info');
            return;
        }
        const googleSignInRequest = { ...credential, deviceName: config.deviceName };
        await session.start(await signInWithGoogle({ googleSignInRequest }).unwrap());
    }

    return (
        <ScreenLayout
            dismissType="none"
            hasCardBackground
            footer={
                <ActionButton
                    variant="outlined"
                    label={t('providers.google')}
                    onPress={startSignIn}
                />
            }
        >
            <VStack isFlexible align="center" justify="center" gap="sm">
                <CharacterView size={190} expression="happy" tool="mirror" />
                <AppText variant="display" color="brand" role="heading">
                    {t('appName')}
                </AppText>
                <AppText color="foregroundSecondary" align="center">
                    {t('tagline')}
                </AppText>
            </VStack>
        </ScreenLayout>
    );
}
