import type { ReactNode } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { BackButton } from '@/components/ui/Dock';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: RouteProps<'Restore'>): ReactNode {
  return (
    <RestoreFlow
      leave={<BackButton />}
      onRestored={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  );
}
