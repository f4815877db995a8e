import { create } from 'zustand';
import { addVital, editVital, putLabSummary } from '@/rules/health/changes';
import type { LabDraft, VitalFields } from '@/rules/health/draft';
import { settleView, viewShowing, type VitalsView } from '@/rules/health/view';
import { currentMoment } from './clock';
import { commit, currentRecords } from './records';

/** What the user has chosen to see on the Vitals tab. */
export const useChosenVitals = create<Partial<VitalsView>>(() => ({}));

export function showVitals(changes: Partial<VitalsView>): void {
  useChosenVitals.setState(changes);
}

/** Also turns the Vitals tab to the reading, so that a save never seems to have done nothing. */
export async function saveVital(fields: VitalFields, id?: string): Promise<boolean> {
  const { today } = currentMoment();
  const view = settleView(currentRecords(), useChosenVitals.getState(), today);
  const saved = await commit((records, { newId }) =>
    id ? editVital(records, { ...fields, id }) : addVital(records, { ...fields, id: newId() }),
  );
  if (saved) showVitals(viewShowing(view, fields, today));
  return saved;
}

export function removeVital(id: string): Promise<boolean> {
  return commit(
    (records) => ({ ...records, vitals: records.vitals.remove([id]) }),
    'Reading deleted',
  );
}

export function saveLabSummary(draft: LabDraft, id?: string): Promise<boolean> {
  return commit((records, { newId }) => putLabSummary(records, { ...draft, id: id ?? newId() }));
}

export function removeLabSummary(id: string): Promise<boolean> {
  return commit(
    (records) => ({ ...records, labSummaries: records.labSummaries.remove([id]) }),
    'Lab summary deleted',
  );
}
