// Browser preview entry point: the app with a stand-in for every native adapter.
import { AppRegistry } from 'react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { registerApp } from '../../src/registerApp';
import { controls } from '../controls';
import { addParseStandIn } from '../standIns/parseJobs';
import { createPreviewAdapters } from './createPreviewAdapters';
import { shareControlsBetweenFrames } from './sharedControls';

shareControlsBetweenFrames();
const adapters = addParseStandIn(createPreviewAdapters());

// For the browser console and Playwright.
window.preview = { adapters, controls, navigationRef };

AppRegistry.runApplication(registerApp(adapters), { rootTag: document.getElementById('root') });
