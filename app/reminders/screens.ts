import type { Screens } from '@/app/navigation/routes';
import type { LocalTime } from '@/rules/time/localTime';
import { ReminderEditor } from './ReminderEditor';
import { ReminderHistoryScreen } from './ReminderHistoryScreen';
import { RemindersScreen } from './RemindersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reminders: undefined;
      /** `medicine` opens a new one as the medicine form. */
      ReminderEditor: { id?: string; medicine?: boolean } | undefined;
      /** `slot` is the time that was tapped. */
      ReminderHistory: { id: string; slot?: LocalTime };
    }
  }
}

export const remindersScreens = {
  Reminders: () => RemindersScreen,
  ReminderEditor: () => ReminderEditor,
  ReminderHistory: () => ReminderHistoryScreen,
} satisfies Partial<Screens>;
