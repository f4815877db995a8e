import fc from 'fast-check';
import * as v from 'valibot';
import { readQuantity } from '@/rules/medicines/typedQuantity';
import { occurrencesBetween, previousOccurrences } from '@/rules/recurrence/expand';
import { repeating } from '@/rules/recurrence/schema';
import { addReminder, editReminder } from '@/rules/reminders/changes';
import { toReminderDraft } from '@/rules/reminders/draft';
import { reminderFormSchema, toReminderForm } from '@/rules/reminders/form';
import { slotsBetween } from '@/rules/reminders/slots';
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
