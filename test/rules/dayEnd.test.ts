import { createFormat } from '@/components/common/format';
import { tickDayOf } from '@/rules/agenda/entry';
import { passedDoses } from '@/rules/medicines/changes';
import { doseDateOf } from '@/rules/medicines/overview';
import { supplyOf } from '@/rules/medicines/stock';
import { describeDose } from '@/rules/medicines/wording';
import { plannerDays } from '@/rules/planner/plannerDays';
import { readLog } from '@/rules/quickEntry/log';
import { momentAt } from '@/rules/time/moment';
import { weekAhead } from '@/rules/week/ahead';
import { weekSummary } from '@/rules/week/summary';
import { aHabit, anItem, at, recordsWith } from '../support/builders';
import { aPressure } from '../support/healthBuilders';
import { aMedicine, aMedicineDraft, aStock } from '../support/medicines';
import { CONTEXT } from './typing/outcome';

// The day ends at 05:00, so this is still Sunday 10 January.
const NIGHT = '2027-01-11T01:30';
const late = (local) => momentAt(at(local).instant, at(local).zone, '05:00');

describe('a week runs from one day’s end to another', () => {
  const slots = ['2027-01-04T01:00', '2027-01-10T01:00', '2027-01-11T01:00'];
  const records = recordsWith({
    reminders: [aMedicine({ id: 'iron', at: slots[0], times: undefined })],
    occurrenceMarks: slots
      .slice(1)
      .map((slot) => ({ ownerId: 'iron', slot, at: slot, state: 'done' })),
    vitals: slots.map((time) => aPressure(120, 80, { at: time })),
    plannerItems: slots.map((start) => anItem({ type: 'task', allDay: false, start, end: null })),
    habits: [aHabit()],
  });

  test.each([NIGHT, '2027-01-13T12:00'])('as seen at %s', (local) => {
    const { doses, vitals, tasks, habits } = weekSummary(records, '2027-01-10', late(local));
    expect(doses).toMatchObject([{ done: 2, total: 7 }]);
    expect(vitals[0].readings.map((reading) => reading.at)).toEqual(slots.slice(1));
    expect(tasks.dated.map(({ start }) => start)).toEqual(slots.slice(1));
    expect(habits).toMatchObject([{ total: 7 }]);
  });

  test('and leaves nothing of its last night to the next', () => {
    const next = weekSummary(records, '2027-01-11', late('2027-01-11T12:00'));
    expect([next.doses, next.vitals, next.tasks.dated]).toEqual([[], [], []]);
    const week = { from: '2027-01-04', to: '2027-01-10' };
    expect(weekAhead(records, week, late(NIGHT)).upcoming).toEqual([]);
  });
});

test('a new medicine asks about tonight’s dose, and not about last night’s', () => {
  const passed = (local) =>
    passedDoses(aMedicineDraft({ day: '2027-01-11', times: ['01:00', '18:00'] }), late(local));
  expect(passed(NIGHT)).toEqual(['2027-01-11T01:00']);
  expect(passed('2027-01-11T20:00')).toEqual(['2027-01-11T18:00']);
});

test('stock sets nothing aside for the dose that was missed last night', () => {
  const medicine = aMedicine({ at: '2027-01-10T01:00', times: undefined, stock: aStock(3) });
  const records = recordsWith({ reminders: [medicine], settings: { dayEndsAt: '05:00' } });
  expect(supplyOf(records, medicine, '2027-01-10').lastCovered).toBe('2027-01-13T01:00');
});

test('a taper that is taken after midnight gives tonight’s dose', () => {
  const taper = { from: '2027-01-09', steps: [{ quantity: 3, days: 2 }, { quantity: 1 }] };
  const dose = { quantity: 1, unit: 'tablet', taper };
  const shown = (clock) => {
    const medicine = aMedicine({ at: `2027-01-09T${clock}`, times: undefined, dose });
    return describeDose(dose, doseDateOf(medicine, late('2027-01-10T22:00')), '.');
  };
  expect(shown('01:00')).toBe('1 tablet');
  expect(shown('23:00')).toBe('3 tablets today, then 1');
});

function typedAt(now, line) {
  const { today, dayEnd } = late(now);
  return readLog(line, {}, { ...CONTEXT, now, today, dayEnd }).draft;
}

test.each([
  ['', NIGHT, 'Tonight'],
  ['today at 1am', '2027-01-11T01:00', 'Tonight'],
  ['this morning at 1', '2027-01-11T01:00', 'Tonight'],
  ['this morning at 4', '2027-01-10T04:00', 'Last night'],
  ['today at 2pm', '2027-01-10T14:00', 'Today'],
  ['yesterday', '2027-01-10T01:30', 'Last night'],
  ['yesterday at 3am', '2027-01-10T03:00', 'Last night'],
  ['last night at 2am', '2027-01-10T02:00', 'Last night'],
  ['at 2am on 8 jan', '2027-01-08T02:00', 'Fri 8 Jan'],
])('at 01:30, “bp 120/80 %s” was taken at %s, which reads %s', (words, time, name) => {
  const { day, clock } = typedAt(NIGHT, `bp 120/80 ${words}`);
  expect(`${day}T${clock}`).toBe(time);
  expect(createFormat(late(NIGHT)).nearDayOf(time)).toBe(name);
});

test('what was spent some hours ago counts for the day that it then was', () => {
  expect(typedAt('2027-01-11T06:00', 'coffee 3.20 4 hours ago').date).toBe('2027-01-10');
});

test('the planner’s day shows the habit that rings in its small hours, which is the day before’s', () => {
  const habits = ['03:00', '09:00'].map((reminderTime) => aHabit({ reminderTime }));
  const monday = { from: '2027-01-11', to: '2027-01-11' };
  const [{ entries }] = plannerDays(recordsWith({ habits }), monday, late(NIGHT), true);
  expect(entries.map((entry) => [entry.start, tickDayOf(entry)]).sort()).toEqual([
    ['2027-01-11T03:00', '2027-01-10'],
    ['2027-01-11T09:00', '2027-01-11'],
  ]);
});
