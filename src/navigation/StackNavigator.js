import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import { darkColors, lightColors, useTheme } from '../theme';
import { navigationRef } from './navigationRef';

const Stack = createNativeStackNavigator();

function buildNavigationTheme(baseTheme, colors) {
    return {
        ...baseTheme,
        colors: {
            primary: colors.brand,
            background: colors.screenBackground,
            card: colors.cardBackground,
            text: colors.foreground,
            border: colors.separator,
            notification: colors.critical,
        },
    };
}

const LIGHT_THEME = buildNavigationTheme(DefaultTheme, lightColors);
const DARK_THEME = buildNavigationTheme(DarkTheme, darkColors);

/**
 * A route holds the props of Stack.Screen. With Metro's inline requires, getComponent loads a
 * screen's module on its first visit. Screens draw their own headers with ScreenLayout.
 */
export function StackNavigator({ routes, children, ...containerProps }) {
    const { isDark } = useTheme();
    useHideSplashScreen();
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={isDark ? DARK_THEME : LIGHT_THEME}
            {...containerProps}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {routes.map(route => (
                    <Stack.Screen key={route.name} {...route} />
                ))}
            </Stack.Navigator>
            {children}
        </NavigationContainer>
    );
}
