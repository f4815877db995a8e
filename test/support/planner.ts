import fc from 'fast-check';
import { agendaBetween, setOccurrenceState } from '@/rules/agenda/agenda';
import { deleteItem, editItem } from '@/rules/planner/changes';
import { movedDraft, openOccurrence } from '@/rules/planner/scope';
import { checkChange } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import { addDays } from '@/rules/time/days';
import { addMinutes } from '@/rules/time/localTime';
import { anItem, at, contextAt, recordsWith, ZONE } from './builders';

export const ZONES = ['America/Los_Angeles', ZONE, 'Asia/Kolkata', 'Pacific/Kiritimati'];

/** Every occurrence of a range, as "01-08T17:30 Title done". */
export function listed(records, { from = '2026-01-01', to = '2028-12-31', zone = ZONE } = {}) {
  return [...agendaBetween(records, from, to, at(undefined, zone)).values()]
    .flat()
    .filter(({ day, start }) => start.startsWith(day))
    .map(({ start, title, state }) => `${start} ${title}${state === 'open' ? '' : ` ${state}`}`)
    .sort()
    .map((line) => line.slice(5));
}

export const open = (records, id, slot) =>
  openOccurrence(records, records.plannerItems.get(id), slot);

/** The form of an opened occurrence, after these changes. */
export function filledIn(opened, { start = undefined, ...changes } = {}) {
  return { ...(start ? movedDraft(opened, opened.draft, start) : opened.draft), ...changes };
}

export const draftOf = (item, slot, changes) =>
  filledIn(open(recordsWith({ plannerItems: [item] }), item.id, slot), changes);

export function edit(records, id, slot, scope, changes) {
  const draft = filledIn(open(records, id, slot), changes);
  const after = editItem(records, { id, slot, scope }, draft, contextAt());
  checkChange(records, after);
  return after;
}

export const remove = (records, id, slot, scope) =>
  deleteItem(records, { id, slot, scope }, contextAt());

export const tick = (records, id, slot, state = 'done') =>
  setOccurrenceState(records, { source: 'item', id, slot }, state, contextAt());

/** Thursday 21 to Sunday 24 January. */
export const aTrip = (fields = {}) =>
  anItem({
    type: 'event',
    title: 'Lisbon',
    allDay: true,
    start: '2027-01-21T00:00',
    end: '2027-01-24T23:59',
    ...fields,
  });

/** A text that begins with "+" is a ticked step. */
export const stepsOf = (...texts) =>
  texts.map((text) => ({
    id: text.replace('+', ''),
    text: text.replace('+', ''),
    checked: text[0] === '+',
  }));

const upTo = (max, min = 0) => fc.integer({ min, max });

export const anyDay = upTo(120).map((days) => addDays('2027-01-01', days));

export const anyRule = fc
  .record({
    kind: fc.constantFrom('daily', 'weekly', 'monthly', 'everyNDays'),
    interval: upTo(3, 1),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 3 }),
    monthDay: upTo(31, 1),
    nthWeekday: fc.option(fc.record({ nth: fc.constantFrom(1, 2, 4, -1), weekday: upTo(6) }), {
      nil: undefined,
      freq: 2,
    }),
    count: upTo(6, 1),
  })
  .map(({ kind, ...details }) => repeating(kind, details));

export const anyItem = fc
  .record({
    type: fc.constantFrom('task', 'event'),
    day: anyDay,
    quarter: upTo(95),
    minutes: fc.option(fc.oneof(upTo(600, 1), upTo(30_000, 1))),
    allDay: fc.boolean(),
    recurrence: fc.option(anyRule, { freq: 2 }),
    zone: fc.constantFrom(undefined, ...ZONES),
  })
  .map(({ day, quarter, minutes, ...fields }) => {
    const start = addMinutes(`${day}T00:00`, fields.allDay ? 0 : quarter * 15);
    return anItem({ ...fields, start, end: minutes && addMinutes(start, minutes) });
  });

export const holds = (property, numRuns = 150) => fc.assert(property, { seed: 2027, numRuns });
