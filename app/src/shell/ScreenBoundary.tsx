import { Component, type ReactNode } from 'react';
import { Failed } from '../ui';

/** Keeps one screen's crash from blanking the whole app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error) return <Failed error={error} onRetry={() => this.setState({ error: null })} />;
    return this.props.children;
  }
}
