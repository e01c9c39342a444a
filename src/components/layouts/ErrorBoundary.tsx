import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorScreen } from '@/components/screens/ErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title="Something went wrong"
        body="Sixpip could not show this screen. Your settings and history are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
