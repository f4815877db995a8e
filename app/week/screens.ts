import type { Screens } from '@/app/navigation/routes';
import type { Day } from '@/rules/time/days';
import { type WeekFigure, WeekRecordsScreen } from './WeekRecordsScreen';
import { WeekScreen } from './WeekScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Opens on the week that holds `day`, or on this week if that one is still to come. */
      Week: { day: Day };
      /** `of` tells a vital's averages apart. */
      WeekRecords: { day: Day; figure: WeekFigure; of?: string };
    }
  }
}

export const weekScreens = {
  Week: () => WeekScreen,
  WeekRecords: () => WeekRecordsScreen,
} satisfies Partial<Screens>;
