import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services of the current account; see account.service.js. */
export function useServices() {
    return useContext(ServicesContext);
}
