import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** See docs/services.md. */
export function useServices() {
  return useContext(ServicesContext);
}
