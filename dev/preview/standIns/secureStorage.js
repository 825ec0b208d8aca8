// Each browser tab has its own session, so two tabs can be two users.
const STORAGE_KEY = 'sessionSecret';

export const secureStorage = {
    readSecret: async () => sessionStorage.getItem(STORAGE_KEY),
    writeSecret: async secret => sessionStorage.setItem(STORAGE_KEY, secret),
    deleteSecret: async () => sessionStorage.removeItem(STORAGE_KEY),
};
