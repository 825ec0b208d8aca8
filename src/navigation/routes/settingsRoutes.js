import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { ProfileEditorScreen } from '../../screens/settings/ProfileEditorScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SignedInDevicesScreen } from '../../screens/settings/SignedInDevicesScreen';
import { SignInMethodsScreen } from '../../screens/settings/SignInMethodsScreen';

export const settingsRoutes = [
    { name: 'Settings', getComponent: () => SettingsScreen },
    { name: 'ProfileEditor', getComponent: () => ProfileEditorScreen },
    { name: 'SignInMethods', getComponent: () => SignInMethodsScreen },
    { name: 'SignedInDevices', getComponent: () => SignedInDevicesScreen },
    { name: 'Credits', getComponent: () => CreditsScreen },
    { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen },
];
