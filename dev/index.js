// Debug entry point for phones: the native adapters, plus stand-ins where no vendor is configured.
import 'react-native-get-random-values';
import { createNativeAdapters } from '../src/adapters/createNativeAdapters';
import { registerApp } from '../src/registerApp';
import { createSignInStandIns } from './standIns/signIn';

registerApp({ ...createNativeAdapters(), signIn: createSignInStandIns('http://localhost:8001') });
