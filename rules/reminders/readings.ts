import { markOf, replaceMarks } from '@/rules/agenda/marks';
import { isReminderMark, type ReminderOccurrence } from '@/rules/agenda/schema';
import type { Vital } from '@/rules/health/schema';
import type { Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { addMinutes, dayOf, type LocalTime, minutesBetween } from '@/rules/time/localTime';
import type { Reminder } from './schema';
import { hasSlot, slotsBetween } from './slots';

const NEAR_MINUTES = 120;

/** The reading that ticked a reminder's time. */
export function readingAt(records: Records, id: string, slot: LocalTime): Vital | undefined {
  const vitalId = markOf(records, id, slot)?.vitalId;
  return vitalId ? records.vitals.get(vitalId) : undefined;
}

/** The vital that one of a reminder's times still asks for. A tick by hand leaves it asking. */
export function readingWanted(
  records: Records,
  id: string,
  slot: LocalTime,
): Vital['type'] | undefined {
  const mark = markOf(records, id, slot);
  return mark?.state === 'skipped' || mark?.vitalId
    ? undefined
    : records.reminders.get(id)?.reading;
}

function tick(
  records: Records,
  reminder: Reminder | undefined,
  slot: LocalTime | undefined,
  vital: Vital,
): Records {
  if (reminder?.reading !== vital.type || !slot || !hasSlot(records, reminder, slot))
    return records;
  if (!readingWanted(records, reminder.id, slot)) return records;
  const ticked = markOf(records, reminder.id, slot);
  const mark = ticked
    ? { ...ticked, byHand: true }
    : { ownerId: reminder.id, slot, state: 'done' as const, at: vital.at };
  return replaceMarks(records, [], [{ ...mark, vitalId: vital.id }]);
}

/** Ticks the time that `asked` for a reading, and the nearest time of any other reminder that asks for one. */
export function tickForReading(
  records: Records,
  vital: Vital,
  asked?: Omit<ReminderOccurrence, 'source'>,
): Records {
  const [from, to] = [addMinutes(vital.at, -NEAR_MINUTES), addMinutes(vital.at, NEAR_MINUTES)];
  const distance = (slot: LocalTime): number => Math.abs(minutesBetween(slot, vital.at));
  return records.reminders
    .batchesBetween(dayOf(from), dayOf(to))
    .flat()
    .filter(({ id, reading }) => reading === vital.type && id !== asked?.id)
    .reduce(
      (ticked, reminder) => {
        const near = slotsBetween(ticked, reminder, from, to);
        return tick(ticked, reminder, near.sort((a, b) => distance(a) - distance(b))[0], vital);
      },
      asked ? tick(records, records.reminders.get(asked.id), asked.slot, vital) : records,
    );
}

/** For readings that are already in the records, such as those of an import. */
export function tickForReadings(records: Records, vitals: readonly Vital[]): Records {
  const wanted = new Set(records.reminders.all().map(({ reading }) => reading));
  return vitals
    .filter(({ type }) => wanted.has(type))
    .reduce((ticked, vital) => tickForReading(ticked, vital), records);
}

/** A reading that is moved takes its tick along, unless it has only come nearer to its time. */
export function followReading(records: Records, old: Vital, vital: Vital): Records {
  if (old.at === vital.at && old.type === vital.type) return records;
  const marks = records.occurrenceMarks.filter(({ vitalId }) => vitalId === vital.id);
  const kept = marks
    .filter(isReminderMark)
    .find(
      ({ slot }) =>
        Math.abs(minutesBetween(slot, vital.at)) <= Math.abs(minutesBetween(slot, old.at)),
    );
  const byHand = marks.flatMap((mark) => (mark.byHand ? { ...mark, vitalId: null } : []));
  return tickForReading(
    replaceMarks(records, marks, byHand),
    vital,
    kept && { id: kept.ownerId, slot: kept.slot },
  );
}

/** Another reading near the same time, such as the one that corrects this, takes over its tick. */
export function deleteVital(records: Records, id: string): Records {
  return records.occurrenceMarks
    .filter(({ vitalId }) => vitalId === id)
    .filter(isReminderMark)
    .reduce(
      (next, { ownerId, slot }) => {
        const reminder = next.reminders.get(ownerId);
        const [heir] = next.vitals.filter(
          ({ type, at }) =>
            type === reminder?.reading && Math.abs(minutesBetween(slot, at)) <= NEAR_MINUTES,
        );
        return heir ? tickForReading(next, heir) : next;
      },
      deleteRecords(records, 'vitals', [id]),
    );
}
