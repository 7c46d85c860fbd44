import { Component, type PropsWithChildren } from 'react';
import { ErrorScreen } from './ErrorScreen';

/** After a rendering error, offers to mount `children` again. The store outlives them. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
