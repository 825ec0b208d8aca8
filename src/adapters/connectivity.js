import NetInfo from '@react-native-community/netinfo';

export const connectivity = {
    /** A hint to retry now. It never gates a request. Returns the function that unsubscribes. */
    subscribeToReconnect: listener =>
        NetInfo.addEventListener(state => state.isConnected && listener()),
};
