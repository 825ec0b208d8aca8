// Switches between the sign-in flow and the app on the session and the onboarding flag.
import { AccountGate } from '../components/app/AccountGate';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useLanguagePreference } from '../hooks/useLanguagePreference';
import { useServices } from '../hooks/useServices';
import { MainNavigator } from './MainNavigator';
import { onboardingRoutes, signInRoutes } from './routes/authRoutes';
import { StackNavigator } from './StackNavigator';

function AccountNavigator() {
    return useCurrentUser().isOnboarded ? (
        <MainNavigator />
    ) : (
        <StackNavigator routes={onboardingRoutes} />
    );
}

export function RootNavigator() {
    const { userId } = useServices();
    useLanguagePreference();
    if (userId === null) {
        return <StackNavigator routes={signInRoutes} />;
    }
    return (
        <AccountGate>
            <AccountNavigator />
        </AccountGate>
    );
}
