// Release entry point. The polyfill comes first because nanoid needs crypto.getRandomValues.
import 'react-native-get-random-values';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { registerApp } from './src/registerApp';

registerApp(createNativeAdapters());
