import { type AgendaEntry, type AgendaSource, MORNING_ALERT } from '@/rules/agenda/entry';
import type { DayOccurrence } from '@/rules/agenda/schema';
import { describeWhen } from '@/rules/alerts/wording';
import { splitFileName } from '@/rules/fileName';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import type { Table } from '@/rules/records/table';
import { addDays, compareText } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import { type Moment, userDayOf } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { isWithinNotice } from './overview';
import type { Expiry, StoredDocument } from './schema';

/** A long notice is easily forgotten, so it alerts once more this long before the end. */
const LAST_NOTICE_DAYS = 7;

type Expiring = StoredDocument & { expiry: Expiry };

const soonestFirst = memoize((documents: Table<StoredDocument>) =>
  documents
    .all()
    .filter((stored): stored is Expiring => stored.expiry !== undefined)
    .sort((a, b) => compareText(a.expiry.on, b.expiry.on) || compareText(a.name, b.name)),
);

function expiringAt({ documents }: Records, { id, slot }: DayOccurrence): Expiring | undefined {
  return soonestFirst(documents).find((stored) => stored.id === id && stored.expiry.on === slot);
}

function expiryEntry({ id, name, expiry: { on, doneAt } }: Expiring): AgendaEntry {
  return {
    occurrence: { source: 'expiry', id, slot: on },
    kind: 'expiry',
    title: `${splitFileName(name).stem} expires`,
    day: on,
    start: atClock(on, START_OF_DAY),
    end: null,
    allDay: true,
    repeats: false,
    state: doneAt ? 'done' : 'open',
    recordedAt: doneAt,
  };
}

/** For Today: from the start of the notice to the end of the day on which it is ticked off. */
export function expiringSoon({ documents }: Records, now: Moment): AgendaEntry[] {
  return soonestFirst(documents)
    .filter(({ expiry }) => isWithinNotice(expiry, now.today))
    .filter(({ expiry: { doneAt } }) => !doneAt || userDayOf(doneAt, now) === now.today)
    .map(expiryEntry);
}

export const expirySource: AgendaSource<DayOccurrence> = {
  entriesBetween: ({ documents }, from, to) =>
    soonestFirst(documents)
      .filter(({ expiry }) => expiry.on >= from && expiry.on <= to)
      .map(expiryEntry),

  setState(records, occurrence, state, { now }) {
    const stored = expiringAt(records, occurrence);
    if (!stored || !stored.expiry.doneAt === (state === 'open')) return records;
    const expiry = { ...stored.expiry, doneAt: state === 'open' ? undefined : now.local };
    return { ...records, documents: records.documents.put([{ ...stored, expiry }]) };
  },

  alertTimes: ({ documents }, now, _limit, until) =>
    soonestFirst(documents).map(({ id, expiry: { on, noticeDays, doneAt } }) =>
      [...new Set(doneAt ? [] : [noticeDays, Math.min(noticeDays, LAST_NOTICE_DAYS), 0])]
        .map((days) => addDays(on, -days))
        .filter((day) => day >= now.today && day <= until)
        .map((day) => ({
          occurrence: { source: 'expiry', id, slot: on },
          fireAt: toInstant(atClock(day, MORNING_ALERT), now.zone),
        })),
    ),

  alertText(records, occurrence, wording) {
    const stored = expiringAt(records, occurrence);
    if (!stored || stored.expiry.doneAt) return null;
    const when = occurrence.slot;
    const body = `${when < wording.at.today ? 'Expired' : 'Expires'} ${describeWhen(when, wording)}`;
    return { title: splitFileName(stored.name).stem, body, when };
  },
};
