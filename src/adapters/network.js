export const network = {
    httpAdapter: 'xhr',
    createWebSocket: url => new WebSocket(url),
};
