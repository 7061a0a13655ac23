import type { ReactNode } from 'react';

import { ErrorState, Screen, ScreenHeader } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';

function renderErrorScreen(retry: () => void): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <ErrorState kind="unexpected" onRetry={retry} />
    </Screen>
  );
}

/** Confines a render error to one screen, so that the user can retry or go back. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary renderFallback={renderErrorScreen}>{children}</ErrorBoundary>;
}
