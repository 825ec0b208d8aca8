import { AppProviders } from './components/app/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ adapters }) {
    return (
        <AppProviders adapters={adapters}>
            <RootNavigator />
        </AppProviders>
    );
}
