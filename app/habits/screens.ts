import type { Screens } from '@/app/navigation/routes';
import { HabitArchiveScreen } from './HabitArchiveScreen';
import { HabitDayScreen } from './HabitDayScreen';
import { HabitDetailScreen } from './HabitDetailScreen';
import { HabitEditor } from './HabitEditor';
import { HabitOrderScreen } from './HabitOrderScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HabitDetail: { id: string };
      HabitDay: { id: string };
      HabitEditor: { id?: string } | undefined;
      HabitArchive: undefined;
      HabitOrder: undefined;
    }
  }
}

export const habitsScreens = {
  HabitDetail: () => HabitDetailScreen,
  HabitDay: () => HabitDayScreen,
  HabitEditor: () => HabitEditor,
  HabitArchive: () => HabitArchiveScreen,
  HabitOrder: () => HabitOrderScreen,
} satisfies Partial<Screens>;
