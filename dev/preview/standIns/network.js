// The browser's network, which the `network` control can disconnect.
import axios from 'axios';
import { controls } from '../../controls';

const isOffline = () => controls.getValues().network === 'offline';

export function throwIfOffline() {
    if (isOffline()) {
        throw new Error('The network control is set to offline');
    }
}

export const network = {
    async httpAdapter(request) {
        throwIfOffline();
        return axios.getAdapter('xhr')(request);
    },
    createWebSocket(url) {
        const socket = new WebSocket(url);
        const closeIfOffline = () => isOffline() && socket.close();
        socket.addEventListener('close', controls.subscribe(closeIfOffline));
        closeIfOffline();
        return socket;
    },
};

export const connectivity = {
    subscribeToReconnect: listener => controls.subscribe(() => !isOffline() && listener()),
};
