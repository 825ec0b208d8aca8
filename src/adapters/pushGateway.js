// No push vendor is chosen yet, so the release gateway registers nothing and emits nothing.
export const inactivePushGateway = {
    register: async () => null,
    onMessage: () => () => {},
    setEnabled: () => {},
};
