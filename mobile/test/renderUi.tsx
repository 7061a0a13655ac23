import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { PlatformContext } from '../src/platform/PlatformContext';
import { UiProvider } from '../src/ui';
import { createFakeAdapters } from './fakeAdapters';

/** Renders `element` with the platform, UI and query providers only, without a session or navigation. */
export function renderUi(element: ReactElement) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const adapters = createFakeAdapters();
  function Providers({ children }: { children: ReactNode }) {
    return (
      <QueryClientProvider client={queryClient}>
        <PlatformContext value={adapters}>
          <UiProvider>{children}</UiProvider>
        </PlatformContext>
      </QueryClientProvider>
    );
  }
  return { ...render(element, { wrapper: Providers }), queryClient, adapters };
}
