import type { ReminderOccurrence } from '@/rules/agenda/schema';
import { type Records, withSettings } from '@/rules/records/records';
import { followReading, tickForReading } from '@/rules/reminders/readings';
import type { LabSummary, Vital } from './schema';
import { unitOf } from './units';

function rememberUnit(records: Records, { type, unit }: Vital): Records {
  const { lastUnits } = records.settings;
  if (lastUnits?.[type] === unit) return records;
  return withSettings(records, { lastUnits: { ...lastUnits, [type]: unit } });
}

/** `asked` is the reminder's time from which its form was opened. */
export function addVital(records: Records, vital: Vital, asked?: ReminderOccurrence): Records {
  const added = { ...records, vitals: records.vitals.add([vital]) };
  return rememberUnit(tickForReading(added, vital, asked), vital);
}

/** Correcting an old reading does not bring back the unit that it was taken in. */
export function editVital(records: Records, vital: Vital): Records {
  const old = records.vitals.get(vital.id);
  const edited = followReading(
    { ...records, vitals: records.vitals.put([vital]) },
    old ?? vital,
    vital,
  );
  return old && unitOf(old) === vital.unit ? edited : rememberUnit(edited, vital);
}

/** The document may have been deleted while the form was open. */
export function saveLabSummary(records: Records, lab: LabSummary): Records {
  const documentId = records.documents.get(lab.documentId ?? '')?.id ?? null;
  return { ...records, labSummaries: records.labSummaries.put([{ ...lab, documentId }]) };
}
