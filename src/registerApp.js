import { AppRegistry } from 'react-native';
import appConfig from '../app.json';
import { App } from './App';

/** Registers the root component with the adapters that an entry point has built. */
export function registerApp(adapters) {
    const Root = () => <App adapters={adapters} />;
    return AppRegistry.registerComponent(appConfig.name, () => Root);
}
