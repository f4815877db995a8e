import type { Screens } from '@/app/navigation/routes';
import type { ReminderOccurrence } from '@/rules/agenda/schema';
import type { Vital } from '@/rules/health/schema';
import { HealthScreen } from './HealthScreen';
import { LabForm } from './LabForm';
import { LabResultScreen } from './LabResultScreen';
import { ReportScreen } from './ReportScreen';
import { VitalForm } from './VitalForm';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Health: undefined;
      /** `id` edits a reading; `prefill` starts a new one, which ticks the reminder that `asked` for it. */
      VitalForm:
        | { id?: string; prefill?: Partial<Omit<Vital, 'id'>>; asked?: ReminderOccurrence }
        | undefined;
      LabForm: { id?: string } | undefined;
      LabResult: { name: string };
      HealthReport: undefined;
    }
  }
}

export const healthScreens = {
  Health: () => HealthScreen,
  VitalForm: () => VitalForm,
  LabForm: () => LabForm,
  LabResult: () => LabResultScreen,
  HealthReport: () => ReportScreen,
} satisfies Partial<Screens>;
