import { EmptyState, Screen } from '@school-transport/ui';
import { Component, type ReactNode } from 'react';
import { strings } from '../../strings';

/** The session and the queue live outside React, so drawing the screens afresh loses nothing. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { crashed, tryAgain } = strings.common;
    const action = { label: tryAgain, onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen>
        <EmptyState icon="error" tone="danger" {...crashed} action={action} />
      </Screen>
    );
  }
}
