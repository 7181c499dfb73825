import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the entry point's services. While signed in, `httpClient` sends that user's token. */
export function useServices() {
  return useContext(ServicesContext);
}
