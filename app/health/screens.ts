import type { Vital } from '@/rules/health/schema';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Health: undefined;
      /** `id` edits a reading; `prefill` starts a new one. */
      VitalForm: { id?: string; prefill?: Partial<Omit<Vital, 'id'>> } | undefined;
      LabForm: { id?: string } | undefined;
    }
  }
}

export const healthScreens = {};
