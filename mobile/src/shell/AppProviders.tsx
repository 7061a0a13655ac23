import type { QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { SessionProvider } from '../features/session/SessionProvider';
import type { SessionStore } from '../features/session/sessionStore';
import { i18n } from '../i18n';
import type { PlatformAdapters } from '../platform/adapters';
import { PlatformContext } from '../platform/PlatformContext';

interface AppProvidersProps {
  adapters: PlatformAdapters;
  sessionStore: SessionStore;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({
  adapters,
  sessionStore,
  queryClient,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <PlatformContext value={adapters}>
      <I18nextProvider i18n={i18n}>
        <SessionProvider store={sessionStore} queryClient={queryClient}>
          {children}
        </SessionProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}
