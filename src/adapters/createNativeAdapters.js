import { createConfig } from './config';
import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { location } from './location';
import { createMapAdapter } from './map';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { inactivePushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { createSignInAdapters } from './signIn/createSignInAdapters';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { WebPageView } from './WebPageView';

export function createNativeAdapters() {
    const config = createConfig();
    return {
        config,
        connectivity,
        DateTimePicker,
        documentPicker,
        files,
        haptics,
        links,
        locale,
        location,
        map: createMapAdapter(config),
        network,
        photoPicker,
        pushGateway: inactivePushGateway,
        secureStorage,
        share,
        signIn: createSignInAdapters(config),
        splashScreen,
        storage,
        WebPageView,
    };
}
