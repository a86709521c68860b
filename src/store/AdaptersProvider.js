import { createContext, useContext } from 'react';

const AdaptersContext = createContext(null);

/** Provides the phone features that the entry point handed to the app. */
export function AdaptersProvider({ adapters, children }) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

/**
 * Returns the phone features.
 * @returns {typeof import('../adapters').adapters}
 */
export function useAdapters() {
  return useContext(AdaptersContext);
}
