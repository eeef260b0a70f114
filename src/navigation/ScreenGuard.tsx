import { Component, type ReactNode } from 'react';

import { ScreenFault } from './ScreenFault';

interface ScreenGuardProps {
  children: ReactNode;
}

interface ScreenGuardState {
  fault: { error: unknown } | null;
}

/** Keeps a render error to its screen. A ride runs outside React and goes on. */
export class ScreenGuard extends Component<ScreenGuardProps, ScreenGuardState> {
  override state: ScreenGuardState = { fault: null };

  static getDerivedStateFromError(error: unknown): ScreenGuardState {
    return { fault: { error } };
  }

  override render(): ReactNode {
    const { fault } = this.state;
    if (!fault) return this.props.children;
    return <ScreenFault error={fault.error} onRetry={() => this.setState({ fault: null })} />;
  }
}
