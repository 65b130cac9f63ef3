import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/createServices').createServices>} */
export function useServices() {
  return use(ServicesContext);
}
