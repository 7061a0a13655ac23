import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { SessionStore } from './sessionStore';
import { SessionContext } from './useSession';

interface SessionProviderProps {
  store: SessionStore;
  queryClient: QueryClient;
  children: ReactNode;
}

/** Provides the session and the query cache, and empties the cache on sign-out. */
export function SessionProvider({
  store,
  queryClient,
  children,
}: SessionProviderProps): ReactElement {
  useEffect(
    () =>
      store.subscribe(({ session }, previousState) => {
        if (previousState.session && !session) queryClient.clear();
      }),
    [store, queryClient],
  );

  return (
    <SessionContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
