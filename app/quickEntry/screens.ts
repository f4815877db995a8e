import type { EntryType } from '@/rules/quickEntry/draft';
import type { Day } from '@/rules/time/days';
import type { Clock } from '@/rules/time/localTime';
import { QuickEntryScreen } from './QuickEntryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      QuickEntry: { type?: EntryType; day?: Day; time?: Clock } | undefined;
    }
  }
}

export const quickEntryScreens = { QuickEntry: QuickEntryScreen };
