import type { Vital } from '@/rules/health/schema';
import { HealthScreen } from './HealthScreen';
import { LabForm } from './LabForm';
import { ReportScreen } from './ReportScreen';
import { VitalForm } from './VitalForm';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Health: undefined;
      /** `id` edits a reading; `prefill` starts a new one. */
      VitalForm: { id?: string; prefill?: Partial<Omit<Vital, 'id'>> } | undefined;
      LabForm: { id?: string } | undefined;
      HealthReport: undefined;
    }
  }
}

export const healthScreens = {
  Health: HealthScreen,
  VitalForm,
  LabForm,
  HealthReport: ReportScreen,
};
