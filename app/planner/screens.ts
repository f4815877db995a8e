import type { Screens } from '@/app/navigation/routes';
import type { Span } from '@/rules/planner/timeline';
import type { Day } from '@/rules/time/days';
import { DayListScreen } from './DayListScreen';
import { ItemEditor } from './editor/ItemEditor';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `slot` is the tapped occurrence of a repeating item. */
      ItemEditor: { id: string; slot?: Day };
      /** The entries within `span`, or without it the all-day ones. */
      DayList: { day: Day; span?: Span };
    }
  }
}

export const plannerScreens = {
  ItemEditor: () => ItemEditor,
  DayList: () => DayListScreen,
} satisfies Partial<Screens>;
