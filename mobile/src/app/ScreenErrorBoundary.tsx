import { Component, type ContextType, type ReactNode } from 'react';

import { PlatformContext } from '../platform/PlatformContext';
import { ErrorState, Screen, ScreenHeader } from '../ui';

/** Confines a render error to one screen, so that the user can retry or go back. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  static override contextType = PlatformContext;
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    (this.context as ContextType<typeof PlatformContext>)?.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={<ScreenHeader />}>
        <ErrorState kind="unexpected" onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
