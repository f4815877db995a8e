import type { EntryOrigin } from '@/rules/quickEntry/entry';
import { QuickEntryScreen } from './QuickEntryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      QuickEntry: EntryOrigin | undefined;
    }
  }
}

export const quickEntryScreens = { QuickEntry: QuickEntryScreen };
