import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/shared/components';

/** Keeps a fault in one screen from blanking the whole app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Sorry">
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't open this screen"
          message="Check your connection. Your drafts are safe."
          action={{ label: 'Retry', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
