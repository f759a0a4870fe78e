import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface Props {
  onError(error: unknown): void;
  children: ReactNode;
}

/** Replaces `children` after a render error, and mounts them anew on retry. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen cause="renderFailed" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
