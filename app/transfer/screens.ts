import { TransferScreen } from './TransferScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Transfer: undefined;
    }
  }
}

export const transferScreens = { Transfer: TransferScreen };
