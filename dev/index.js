// Debug entry point for phones: the native adapters, plus stand-ins where no vendor is configured.
import 'react-native-get-random-values';
import { DevSettings } from 'react-native';
import { createNativeAdapters } from '../src/adapters/createNativeAdapters';
import { registerApp } from '../src/registerApp';
import { showToast } from '../src/services/toast.service';
import { CONTROL_OPTIONS, controls } from './controls';
import { createDebugAdapters } from './createDebugAdapters';
import { pushGateway, SAMPLE_PUSH_MESSAGES } from './standIns/pushGateway';

CONTROL_OPTIONS.testLogin.forEach(testLogin => {
    DevSettings.addMenuItem(`Test login: ${testLogin}`, () => {
        controls.setValues({ testLogin });
        showToast(`The next sign-in uses testLogin=${testLogin}`, 'info');
    });
});
Object.entries(SAMPLE_PUSH_MESSAGES).forEach(([label, message]) => {
    DevSettings.addMenuItem(label, () => pushGateway.emitMessage(message));
});

registerApp(createDebugAdapters(createNativeAdapters()));
