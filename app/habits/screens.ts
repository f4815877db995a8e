import { HabitArchiveScreen } from './HabitArchiveScreen';
import { HabitDetailScreen } from './HabitDetailScreen';
import { HabitEditor } from './HabitEditor';
import { HabitOrderScreen } from './HabitOrderScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HabitDetail: { id: string };
      HabitEditor: { id?: string } | undefined;
      HabitArchive: undefined;
      HabitOrder: undefined;
    }
  }
}

export const habitsScreens = {
  HabitDetail: HabitDetailScreen,
  HabitEditor,
  HabitArchive: HabitArchiveScreen,
  HabitOrder: HabitOrderScreen,
};
