import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRecordsStore } from '@/stores/records';
import { catchUp } from '@/stores/session';

export function RecoveryScreen(): ReactNode {
  const problem = useRecordsStore((state) => state.problem);
  return (
    <Screen title="Daykeep">
      <EmptyState
        icon={TriangleAlert}
        title="Your records did not open"
        text={problem ?? ''}
        action={{ label: 'Try again', icon: RotateCw, onPress: catchUp }}
      />
    </Screen>
  );
}
