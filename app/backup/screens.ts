import type { Screens } from '@/app/navigation/routes';
import { BackupScreen } from './BackupScreen';
import { EraseScreen } from './EraseScreen';
import { RestoreScreen } from './RestoreScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Backup: undefined;
      Restore: undefined;
      Erase: undefined;
    }
  }
}

export const backupScreens = {
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  Erase: () => EraseScreen,
} satisfies Partial<Screens>;
