import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the device and vendor adapters that the entry point passed to App. */
export function useAdapters() {
    return useContext(AdaptersContext);
}
