import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { UiProvider } from '../src/ui';

afterEach(() => onlineManager.setOnline(true));

/** Renders `element` with the UI and query providers only, without a session or navigation. */
export function renderUi(element: ReactElement) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  function Providers({ children }: { children: ReactNode }) {
    return (
      <QueryClientProvider client={queryClient}>
        <UiProvider>{children}</UiProvider>
      </QueryClientProvider>
    );
  }
  return { ...render(element, { wrapper: Providers }), queryClient };
}
