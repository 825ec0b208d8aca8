import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the space that content must leave for the home indicator; a tab bar already covers it. */
export function useBottomInset() {
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const { bottom } = useSafeAreaInsets();
    return isAboveTabBar ? 0 : bottom;
}
