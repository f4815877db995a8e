import fc from 'fast-check';
import * as v from 'valibot';
import { recentShare } from '@/rules/medicines/overview';
import { recentUse } from '@/rules/medicines/taken';
import { readQuantity } from '@/rules/medicines/typedQuantity';
import { occurrencesBetween, previousOccurrences } from '@/rules/recurrence/expand';
import { repeating } from '@/rules/recurrence/schema';
import { addReminder, editReminder } from '@/rules/reminders/changes';
import { toReminderDraft } from '@/rules/reminders/draft';
import { reminderFormSchema, toReminderForm } from '@/rules/reminders/form';
import { slotsBetween } from '@/rules/reminders/slots';
import { reminderSource } from '@/rules/reminders/source';
import { addDays, daysBetween, eachDay } from '@/rules/time/days';
import { reminderRuns } from '@/rules/transfer/ics/exportRuns';
import { fallsAt } from '@/rules/transfer/ics/runs';
import { contextAt, recordsWith } from '../support/builders';
import { aMedicine, aMedicineDraft } from '../support/medicines';

const START = '2027-01-08';
const typed = (fields) => ({ ...toReminderForm(aMedicineDraft(), undefined, '.'), ...fields });
const step = (quantity, days) => ({ quantity, days });

test.each([
  ['0,5', 0.5],
  ['.5', 0.5],
  ['½', 0.5],
  ['1½', 1.5],
  [' 1 1/2', 1.5],
  ['11/2', undefined],
  ['two', undefined],
])('a quantity typed as "%s" is %s', (text, quantity) => {
  expect(readQuantity(text, '.')).toBe(quantity);
});

test.each([
  [{ title: ' ', quantity: '0', left: '-1' }, ['left', 'quantity', 'title']],
  [{ plan: 'taper', quantity: '', steps: [step('3', ''), step('2', '5')] }, ['steps']],
  [{ plan: 'cycle', daysOn: '300', daysOff: '66' }, ['daysOff']],
  [{ isMedicine: false, quantity: '', left: 'x' }, []],
])('the form %j has errors at %j', (fields, keys) => {
  const { issues = [] } = v.safeParse(reminderFormSchema('.', ''), typed(fields));
  expect(issues.map(({ path }) => path[0].key).sort()).toEqual(keys);
});

test.each([
  { quantity: '0.125', left: '30' },
  { plan: 'asNeeded' },
  { plan: 'cycle' },
  { plan: 'taper', steps: [step('3', '5'), step('1.5', '')] },
  { isMedicine: false, reading: 'sugar' },
])('saving %j unchanged a month later changes nothing', (fields) => {
  const records = addReminder(
    recordsWith(),
    v.parse(reminderFormSchema('.', ''), typed(fields)),
    contextAt(),
  );
  const [saved] = records.reminders.all();
  const form = toReminderForm(toReminderDraft(saved), saved.stock && 30, ',');
  const draft = v.parse(reminderFormSchema(',', form.left), form);
  expect(editReminder(records, saved.id, draft, contextAt('2027-02-08T12:00'))).toBe(records);
});

test.each([
  ['insulin 12 units', [12, 'unit'], { quantity: '14' }, true],
  [
    'insulin 12 units',
    [12, 'unit'],
    { plan: 'taper', steps: [step('14', '3'), step('12', '')] },
    true,
  ],
  ['half a tablet bisoprolol', [0.5, 'tablet'], { quantity: '1' }, true],
  ['insulin 12 units', [12, 'unit'], { quantity: '12' }, false],
  ['insulin 14 units', [12, 'unit'], { quantity: '14' }, false],
  ['Ramipril 5mg', [1, 'dose'], { quantity: '2' }, false],
  ['Ibuprofen 24 tablets', [1, 'tablet'], { quantity: '2' }, false],
])(
  'the title "%s" of %j, changed to %j, is stale: %s',
  (title, [quantity, unit], fields, stale) => {
    const schema = reminderFormSchema('.', '', { quantity, unit });
    const { issues = [] } = v.safeParse(schema, typed({ title, unit, ...fields }));
    expect(issues.map(({ path }) => path[0].key)).toEqual(stale ? ['title'] : []);
  },
);

test.each([
  [{ quantity: '5', unit: 'mg', left: '30' }, ['left']],
  [{ quantity: '5', unit: 'mg', left: '150' }, []],
  [{ quantity: '5', unit: 'mg', left: '' }, []],
  [{ quantity: '2', unit: 'capsule', left: '30' }, []],
])('one tablet, with 30 left, changed to %j has errors at %j', (fields, keys) => {
  const schema = reminderFormSchema('.', '30', { quantity: 1, unit: 'tablet' });
  const { issues = [] } = v.safeParse(schema, typed(fields));
  expect(issues.map(({ path }) => path[0].key)).toEqual(keys);
});

test.each([
  ['2027-01-10T01:59', { lastTaken: '2027-01-10T01:59', quantity: 2 }],
  ['2027-01-10T02:00', { lastTaken: '2027-01-09T20:00', quantity: 2 }],
  ['2027-01-10T10:00', { lastTaken: '2027-01-09T20:00', quantity: 1 }],
])('four old doses ticked at %s were not all taken then', (at, use) => {
  const medicine = aMedicine();
  const records = ['08T08', '08T20', '09T08', '09T20']
    .map((time) => ({ source: 'reminder', id: medicine.id, slot: `2027-01-${time}:00` }))
    .reduce(
      (before, dose) => reminderSource.setState(before, dose, 'done', contextAt(at)),
      recordsWith({ reminders: [medicine] }),
    );
  expect(recentUse(records, medicine, contextAt(at).now)).toEqual(use);
});

test('a finished course keeps its tally', () => {
  const medicine = aMedicine({ recurrence: repeating('daily', { until: '2027-01-14' }) });
  const slot = `${START}T08:00`;
  const occurrenceMarks = [{ ownerId: medicine.id, slot, state: 'done', at: slot }];
  const records = recordsWith({ reminders: [medicine], occurrenceMarks });
  for (const day of eachDay('2027-01-15', '2027-02-20'))
    expect(recentShare(records, medicine, contextAt(`${day}T12:00`).now)).toEqual({
      taken: 1,
      due: 14,
    });
});

test('a cycle falls on the days that counting gives', () => {
  const days = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(days, days, fc.nat(400), (daysOn, off, offset) => {
      const rule = repeating('everyNDays', { interval: daysOn + off, daysOn });
      const [from, to] = [addDays(START, offset), addDays(START, offset + 70)];
      const expected = eachDay(from, to).filter(
        (day) => daysBetween(START, day) % rule.interval < daysOn,
      );
      expect(occurrencesBetween(rule, START, from, to)).toEqual(expected);
      expect(previousOccurrences(rule, START, addDays(to, 1), 1)).toEqual(expected.slice(-1));
    }),
  );
});

test('a calendar file has a cycle as plain rules, without its days off', () => {
  const medicine = aMedicine({
    times: undefined,
    recurrence: repeating('everyNDays', { interval: 28, daysOn: 21 }),
  });
  const records = recordsWith({ reminders: [medicine] });
  const runs = reminderRuns(records, medicine);
  const mornings = eachDay(START, '2027-04-01').map((day) => `${day}T08:00`);
  expect(runs.filter(({ recurrence }) => recurrence.daysOn)).toEqual([]);
  expect(mornings.filter((time) => runs.some((run) => fallsAt(run, time)))).toEqual(
    slotsBetween(records, medicine, mornings[0], mornings.at(-1)),
  );
});
