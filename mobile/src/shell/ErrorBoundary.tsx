import { Component, type ContextType, type ReactNode } from 'react';

import { PlatformContext } from '../platform/PlatformContext';

interface ErrorBoundaryProps {
  /** `retry` mounts the children again. */
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Reports a render error and replaces its children with a fallback. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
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
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
