import { useState, type ReactNode } from 'react';

import { createQueryClient } from '../features/session/queryClient';
import { createSessionStore } from '../features/session/sessionStore';
import type { PlatformAdapters } from '../platform/adapters';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';

interface AppProps {
  adapters: PlatformAdapters;
  /** Called once the first screen has rendered. */
  onReady?: () => void;
}

export function App({ adapters, onReady }: AppProps): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(adapters));
  const [queryClient] = useState(createQueryClient);
  return (
    <AppProviders adapters={adapters} sessionStore={sessionStore} queryClient={queryClient}>
      <CrashBoundary onReady={onReady}>
        <AppContent onReady={onReady} />
      </CrashBoundary>
    </AppProviders>
  );
}
