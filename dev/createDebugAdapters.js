import { TurboModuleRegistry } from 'react-native';
import Config from 'react-native-config';
import { ENUMS } from '../src/services/generated/schemas';
import { pushGateway } from './standIns/pushGateway';
import { createSignInStandIns } from './standIns/signIn';

const DEFAULT_BASE_PORT = 8000;

/** Returns the development machine's address as this device sees it, which is Metro's host. */
function getDevelopmentHost() {
    const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
    return new URL(scriptURL).hostname;
}

/** Returns nativeAdapters with stand-ins for push and for each sign-in provider without keys. */
export function createDebugAdapters(nativeAdapters) {
    const { config, signIn } = nativeAdapters;
    const host = getDevelopmentHost();
    const basePort = Number(Config.BASE_PORT || DEFAULT_BASE_PORT);
    const providersWithoutKeys = ENUMS.Provider.filter(provider => !config.signInKeys[provider]);
    return {
        ...nativeAdapters,
        config: { ...config, apiUrl: config.apiUrl || `http://${host}:${basePort}` },
        pushGateway,
        signIn: {
            ...signIn,
            ...createSignInStandIns(`http://${host}:${basePort + 1}`, providersWithoutKeys),
        },
    };
}
