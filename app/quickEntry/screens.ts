import type { EntryKind } from '@/rules/agenda/entry';
import type { Day } from '@/rules/time/days';
import type { Clock } from '@/rules/time/localTime';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      QuickEntry: { type?: Exclude<EntryKind, 'bill'>; day?: Day; time?: Clock } | undefined;
    }
  }
}

export const quickEntryScreens = {};
