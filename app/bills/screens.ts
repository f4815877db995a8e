import type { Screens } from '@/app/navigation/routes';
import { BillDetailScreen } from './BillDetailScreen';
import { BillForm } from './BillForm';
import { BillsScreen } from './BillsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Bills: undefined;
      BillDetail: { id: string };
      BillForm: { id: string } | undefined;
    }
  }
}

export const billsScreens = {
  Bills: () => BillsScreen,
  BillDetail: () => BillDetailScreen,
  BillForm: () => BillForm,
} satisfies Partial<Screens>;
