import { AppProviders } from './components/app/AppProviders';
import { PendingLinkProvider } from './navigation/PendingLinkProvider';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ adapters }) {
    return (
        <PendingLinkProvider links={adapters.links}>
            <AppProviders adapters={adapters}>
                <RootNavigator />
            </AppProviders>
        </PendingLinkProvider>
    );
}
