import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { BackButton } from '@/components/ui/Dock';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: RouteProps<'Restore'>): ReactNode {
  return (
    <RestoreFlow
      eyebrow="From any phone"
      title="Restore"
      headline={{
        icon: ArchiveRestore,
        title: 'Bring back a backup',
        text: 'Choose a Daykeep backup file. You will see what it holds before anything is replaced.',
      }}
      leave={<BackButton />}
      onRestored={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  );
}
