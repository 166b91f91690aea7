import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

type State = { hasError: boolean };

/** Catches render errors. The stores live above it, so every edit survives. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onContinue={() => this.setState({ hasError: false })} />;
  }
}
