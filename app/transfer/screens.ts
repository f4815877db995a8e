import type { Screens } from '@/app/navigation/routes';
import { TransferScreen } from './TransferScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Transfer: undefined;
    }
  }
}

export const transferScreens = { Transfer: () => TransferScreen } satisfies Partial<Screens>;
