import { DEFAULT_SOUND } from '@/constants/sounds';
import { setOccurrenceState } from '@/rules/agenda/agenda';
import { readingsBetween } from '@/rules/health/readings';
import { takeAsNeeded } from '@/rules/medicines/changes';
import type { Records } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import { addReminder } from '@/rules/reminders/changes';
import { blankReminderDraft, type ReminderDraft } from '@/rules/reminders/draft';
import { tickForReading } from '@/rules/reminders/readings';
import { slotsBetween } from '@/rules/reminders/slots';
import { addDays } from '@/rules/time/days';
import { addMinutes, atClock, type LocalTime, makeClock } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';

const TABLET = { quantity: 1, unit: 'tablet' } as const;
const TWICE = [makeClock(8), makeClock(20)];

const SAMPLES: [daysAgo: number, draft: Partial<ReminderDraft>][] = [
  [
    28,
    {
      title: 'White tablets',
      note: 'With food',
      dose: TABLET,
      times: TWICE,
      noticeDays: 7,
      count: 120,
    },
  ],
  [
    22,
    { title: 'Blue capsules', dose: { quantity: 2, unit: 'capsule' }, noticeDays: 7, count: 56 },
  ],
  [
    3,
    {
      title: 'Short course',
      dose: TABLET,
      times: [makeClock(13)],
      taper: [3, 2, 1].map((quantity) => ({ quantity, days: 5 })),
      noticeDays: 7,
      count: 30,
    },
  ],
  [20, { title: 'Pain relief', dose: TABLET, asNeeded: true }],
  [
    26,
    {
      title: 'Cough syrup',
      dose: { quantity: 7.5, unit: 'ml' },
      times: TWICE,
      recurrence: repeating('daily', { count: 14 }),
    },
  ],
  [28, { title: 'Blood pressure', reading: 'bp', times: [makeClock(7, 45)] }],
];

/** Lives each medicine from its first day, with every dose taken. */
export function withMedicines(before: Records, now: Moment): Records {
  const momentOf = (time: LocalTime): Moment => momentAt(toInstant(time, now.zone), now.zone);
  let records = before;
  for (const [index, [daysAgo, fields]] of SAMPLES.entries()) {
    const id = `medicine-${index}`;
    const newId = (): string => id;
    const first = atClock(addDays(now.today, -daysAgo), makeClock(8));
    const draft = {
      ...blankReminderDraft(first, DEFAULT_SOUND),
      recurrence: repeating('daily'),
      ...fields,
    };
    records = addReminder(records, draft, { now: momentOf(addMinutes(first, -60)), newId });
    if (draft.asNeeded)
      for (const hoursAgo of [50, 18, 11])
        records = takeAsNeeded(records, id, momentOf(addMinutes(now.local, -60 * hoursAgo)));
    else if (draft.reading)
      for (const vital of readingsBetween(records.vitals, draft.reading, {
        from: draft.day,
        to: now.today,
      }))
        records = tickForReading(records, vital);
    else
      for (const slot of slotsBetween(
        records,
        records.reminders.get(id)!,
        first,
        addMinutes(now.local, -30),
      ))
        records = setOccurrenceState(records, { source: 'reminder', id, slot }, 'done', {
          now: momentOf(addMinutes(slot, 4)),
          newId,
        });
  }
  return records;
}
