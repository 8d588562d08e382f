import { Component, Suspense, type ReactNode } from 'react';
import { EmptyState, Screen, Skeleton } from '@/shared/components';
import { preloadScreens } from '@/shared/routes';

const LOADING = (
  <Screen title="">
    <Skeleton />
  </Screen>
);

/** Keeps a fault in one screen from blanking the whole app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  private readonly retry = async (): Promise<void> => {
    await preloadScreens();
    this.setState({ hasFailed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasFailed) return <Suspense fallback={LOADING}>{this.props.children}</Suspense>;
    return (
      <Screen title="Sorry">
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't open this screen"
          message="Check your connection. Your drafts are safe."
          action={{ label: 'Retry', onPress: this.retry }}
        />
      </Screen>
    );
  }
}
