import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google address on iOS, for a result that the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
    /** A hint to retry now. It never gates a request. Returns the function that unsubscribes. */
    subscribeToReconnect: listener =>
        NetInfo.addEventListener(state => state.isConnected && listener()),
};
