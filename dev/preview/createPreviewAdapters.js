import { storage } from '../../src/adapters/storage';
import { pushGateway } from '../standIns/pushGateway';
import { createSignInStandIns } from '../standIns/signIn';
import { DateTimePicker } from './standIns/DateTimePicker';
import { documentPicker } from './standIns/documentPicker';
import { files } from './standIns/files';
import { location } from './standIns/location';
import { map } from './standIns/map';
import { connectivity, network } from './standIns/network';
import { photoPicker } from './standIns/photoPicker';
import { secureStorage } from './standIns/secureStorage';
import { links, share } from './standIns/systemDialogs';
import { WebPageView } from './standIns/WebPageView';

const doNothing = () => {};

export function createPreviewAdapters() {
    // vite.config.mjs proxies both paths.
    const { origin } = window.location;
    return {
        config: { apiUrl: `${origin}/api`, deviceName: 'Browser preview' },
        connectivity,
        DateTimePicker,
        documentPicker,
        files,
        haptics: { playSuccess: doNothing, playTap: doNothing },
        links,
        locale: { getLanguageCode: () => new Intl.Locale(navigator.language).language },
        location,
        map,
        network,
        photoPicker,
        pushGateway,
        secureStorage,
        share,
        signIn: createSignInStandIns(`${origin}/providers`),
        splashScreen: { hide: doNothing },
        storage,
        WebPageView,
    };
}
