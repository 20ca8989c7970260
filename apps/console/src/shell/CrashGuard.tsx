import { Component, type ReactNode } from 'react';
import { Page, ProblemAlert } from '../ui';

/** Mostly this catches a desk whose script is gone, because a new release has replaced it. */
export class CrashGuard extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  override render() {
    if (!this.state.error) return this.props.children;
    return (
      <Page title="This page cannot be shown">
        <ProblemAlert error={this.state.error} onRetry={() => location.reload()} />
      </Page>
    );
  }
}
