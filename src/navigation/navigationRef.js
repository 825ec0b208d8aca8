import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, as a tapped push message does. */
export const navigationRef = createNavigationContainerRef();

/** Returns to the tabs and shows a section of one, such as ('Career', 'resume'). */
export function openTabSection(tabName, section) {
    navigationRef.navigate('Tabs', { screen: tabName, params: { section } }, { pop: true });
}
