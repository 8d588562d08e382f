import { Component, Suspense, type ReactNode } from 'react';
import { EmptyState, Screen, Skeleton } from '@/shared/components';

/** Keeps a fault in one screen from blanking the whole app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return <Suspense fallback={<Skeleton />}>{this.props.children}</Suspense>;
    return (
      <Screen title="Sorry">
        <EmptyState
          icon="alert-circle-outline"
          title="This screen ran into a problem"
          message="Your drafts are safe."
          action={{ label: 'Retry', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
