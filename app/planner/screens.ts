import type { Day } from '@/rules/time/days';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `slot` is the tapped occurrence of a repeating item. */
      ItemEditor: { id: string; slot?: Day };
    }
  }
}

export const plannerScreens = {};
