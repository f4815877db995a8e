import { type Records, withSettings } from '@/rules/records/records';
import type { LabSummary, Vital } from './schema';
import { unitOf } from './units';

function rememberUnit(records: Records, { type, unit }: Vital): Records {
  const { lastUnits } = records.settings;
  if (lastUnits?.[type] === unit) return records;
  return withSettings(records, { lastUnits: { ...lastUnits, [type]: unit } });
}

export function addVital(records: Records, vital: Vital): Records {
  return rememberUnit({ ...records, vitals: records.vitals.add([vital]) }, vital);
}

/** Correcting an old reading does not bring back the unit that it was taken in. */
export function editVital(records: Records, vital: Vital): Records {
  const old = records.vitals.get(vital.id);
  const edited = { ...records, vitals: records.vitals.put([vital]) };
  return old && unitOf(old) === vital.unit ? edited : rememberUnit(edited, vital);
}

/** The document may have been deleted while the form was open. */
export function saveLabSummary(records: Records, lab: LabSummary): Records {
  const documentId = records.documents.get(lab.documentId ?? '')?.id ?? null;
  return { ...records, labSummaries: records.labSummaries.put([{ ...lab, documentId }]) };
}
