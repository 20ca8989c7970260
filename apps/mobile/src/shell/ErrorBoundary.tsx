import { Component, type ComponentType, type ReactNode } from 'react';

interface Props {
  Fallback: ComponentType<{ retry: () => void }>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    const { Fallback, children } = this.props;
    if (!this.state.failed) return children;
    return <Fallback retry={() => this.setState({ failed: false })} />;
  }
}
