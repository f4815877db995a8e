import type { Screens } from '@/app/navigation/routes';
import type { EntryOrigin } from '@/rules/quickEntry/entry';
import { blankEntry, withLine } from '@/rules/quickEntry/entry';
import { entryContext } from '@/stores/quickEntry';
import { QuickEntryScreen } from './QuickEntryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      QuickEntry: EntryOrigin | undefined;
    }
  }
}

export const quickEntryScreens = { QuickEntry: () => QuickEntryScreen } satisfies Partial<Screens>;

/** The patterns for typed lines are compiled on first use, which would hold up the first key. */
export function rehearseTyping(): void {
  const context = entryContext();
  for (const line of ['call', 'call at 3']) withLine(blankEntry({}, context), line, context);
}
