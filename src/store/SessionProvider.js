import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { setApiUrl } from '../api/client';
import { monitorConnectivity } from '../api/connectivity';
import { useAdapters } from './AdaptersProvider';
import { createSessionStore } from './sessionStore';

const SessionContext = createContext(null);

/**
 * Connects the app to the API at `apiUrl`, and provides the session and its query cache.
 * Renders nothing until both are restored, and remounts its children when the session changes.
 */
export function SessionProvider({ apiUrl, children }) {
  const adapters = useAdapters();
  const [store] = useState(() => createSessionStore(adapters));
  const session = useSyncExternalStore(store.subscribe, store.getSession);

  useEffect(() => {
    setApiUrl(apiUrl);
    return monitorConnectivity(apiUrl);
  }, [apiUrl]);

  useEffect(() => {
    store.restoreSession();
    return store.dispose;
  }, [store]);

  const value = useMemo(
    () => ({
      isSignedIn: Boolean(session?.userId),
      endReason: session?.endReason,
      startSession: store.startSession,
      endSession: store.endSession,
      signOut: store.signOut,
    }),
    [session, store],
  );

  if (!session) return null;
  return (
    <SessionContext value={value}>
      <QueryClientProvider key={session.sequenceNumber} client={session.queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Returns `{ isSignedIn, endReason, startSession, endSession, signOut }`. */
export function useSession() {
  return useContext(SessionContext);
}
