import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { logError } from '@/stores/errors/report';

/** The records live outside React, so drawing the screens afresh loses none of them. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    logError('drawing a screen', error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Daykeep">
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          text="This screen could not be shown. Everything you have saved is safe, and your alerts are still set."
          action={{
            label: 'Try again',
            icon: RotateCw,
            onPress: () => this.setState({ failed: false }),
          }}
        />
      </Screen>
    );
  }
}
