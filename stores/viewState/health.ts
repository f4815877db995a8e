import { create } from 'zustand';
import type { VitalsView } from '@/rules/health/view';

/** What the user has chosen to see on the Vitals tab. */
export const useChosenVitals = create<Partial<VitalsView>>(() => ({}));

export function showVitals(changes: Partial<VitalsView>): void {
  useChosenVitals.setState(changes);
}
