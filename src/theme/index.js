import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './tokens';

export * from './tokens';

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

export function useTheme() {
    return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that selects the light or dark result of buildStyles(colors). */
export function createStyles(buildStyles) {
    const lightStyles = StyleSheet.create(buildStyles(lightColors));
    const darkStyles = StyleSheet.create(buildStyles(darkColors));
    return function useStyles() {
        return useTheme().isDark ? darkStyles : lightStyles;
    };
}
