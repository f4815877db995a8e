import { Component, type ReactNode, useState } from 'react';
import { Button } from '@/components/common/Button';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { ChevronLeft, RotateCw, TriangleAlert } from '@/components/icons/glyphs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { logError } from '@/stores/errors/report';
import { BackupFlow } from './backup/BackupScreen';
import { RestoreFlow } from './backup/RestoreFlow';

/** If a record is at fault, trying again fails again, so the records can be saved or replaced here. */
function ErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const [flow, setFlow] = useState<'backup' | 'restore'>();
  const back = (): void => setFlow(undefined);
  useHardwareBack(flow && back);
  const leave = <Button label="Back" icon={ChevronLeft} iconOnly onPress={back} />;
  if (flow === 'backup') return <BackupFlow leave={leave} onDone={back} />;
  if (flow === 'restore') return <RestoreFlow leave={leave} onRestored={onRetry} />;
  return (
    <Screen
      title="Daykeep"
      dock={
        <>
          <Button label="Back up" grow onPress={() => setFlow('backup')} />
          <Button label="Restore" grow onPress={() => setFlow('restore')} />
        </>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        text="This screen could not be shown. Everything you have saved is safe. If it happens again, back up, and then restore an earlier snapshot."
        action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
      />
    </Screen>
  );
}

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
    return <ErrorScreen onRetry={() => this.setState({ failed: false })} />;
  }
}
