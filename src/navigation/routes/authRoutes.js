import { OnboardingScreen } from '../../screens/auth/onboarding/OnboardingScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';

export const signInRoutes = [{ name: 'SignIn', getComponent: () => SignInScreen }];

export const onboardingRoutes = [{ name: 'Onboarding', getComponent: () => OnboardingScreen }];
