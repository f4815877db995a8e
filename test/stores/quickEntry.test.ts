import * as v from 'valibot';
import { entrySchema } from '@/rules/quickEntry/check';
import { withChoices } from '@/rules/quickEntry/entry';
import { saveCategory } from '@/stores/money';
import { addEntry } from '@/stores/quickEntry';
import { currentRecords } from '@/stores/records';
import { CONTEXT, typed } from '../rules/typing/outcome';
import { launchPhone } from '../support/phone';

test.each([
  ['post the form', {}, undefined, null],
  ['post the form tomorrow', { alert: true }, '2027-01-09T09:00', 'Saved in Planner for tomorrow'],
  ['post the form', { undated: true }, undefined, 'Saved under “No date” on Today'],
  ['dentist tue 3pm', {}, '2027-01-11T15:00', 'Saved in Planner for Tue 12 Jan'],
  ['dentist 3pm', { alert: false }, undefined, null],
  ['Yoga every tue 6-7pm', {}, '2027-01-12T17:50', 'Saved in Planner for Tue 12 Jan'],
  ['tablets every day at 8am and 8pm', {}, '2027-01-08T20:00', null],
  ['remind me to stretch daily at 7am', {}, '2027-01-09T07:00', 'Saved in Planner for tomorrow'],
  [
    'remind me to call in 20 min',
    { alert: false },
    undefined,
    'Saved as paused in Reminders, under More',
  ],
  ['habit: run every mon 7am', {}, '2027-01-11T07:00', 'Saved in Habits for Mon 11 Jan'],
])('“%s” with %j first rings at %s', async (line, choices, firstAlert, elsewhere) => {
  const phone = await launchPhone();
  expect(await addEntry(withChoices(typed(line), choices, CONTEXT))).toEqual({
    text: expect.stringContaining(elsewhere ?? 'Saved on Today'),
    inSight: !elsewhere,
  });
  expect((await phone.pendingAlerts())[0]?.slice(0, 16)).toBe(firstAlert);
});

const save = (line) => addEntry(v.parse(entrySchema(CONTEXT), typed(line)));

test('an expense says where it went and what is left of its limit', async () => {
  await launchPhone();
  await saveCategory(
    { ...currentRecords().categories.get('food'), monthlyLimitMinor: 20000 },
    'food',
  );
  expect((await save('12,50 lunch')).text).toBe(
    '$12.50 · Saved in Money · Food: $187.50 left of $200.00',
  );
  expect(currentRecords().plannerItems.all()).toEqual([]);
});

test.each([
  ['salary 2500', 'incomes', { amountMinor: 250000 }, '$2,500.00 income · Saved in Money'],
  ['refund 20 shoes', 'refunds', { categoryId: 'shopping' }, '$20.00 refund · Saved in Money'],
])('“%s” is saved among the %s', async (line, collection, row, text) => {
  await launchPhone();
  expect(await save(line)).toEqual({ text });
  expect(currentRecords()[collection].all()).toMatchObject([row]);
  expect(currentRecords().expenses.size).toBe(0);
});

test.each([
  [{}, { quantity: 2, unit: 'puff' }],
  [{ isMedicine: false }, undefined],
])('a reminder that names a dose is saved, with %j, with the dose %j', async (choices, dose) => {
  await launchPhone();
  const entry = withChoices(typed('inhaler 2 puffs daily 8am'), choices, CONTEXT);
  await addEntry(v.parse(entrySchema(CONTEXT), entry));
  expect(currentRecords().reminders.all()[0].dose).toEqual(dose);
});

test('a medicine typed as needed never rings, and a typed taper rings with each step', async () => {
  const phone = await launchPhone();
  expect((await save('paracetamol 500mg as needed')).text).toBe(
    'paracetamol · Saved in Health, under More',
  );
  expect(currentRecords().reminders.all()).toMatchObject([
    { active: true, asNeeded: true, dose: { quantity: 500, unit: 'mg' } },
  ]);
  await save('prednisolone 40mg for 2 days then 20mg for 1 day at 8am');
  const alerts = await phone.advanceTo('2027-01-20T12:00', 'done');
  expect(alerts.map(({ payload }) => payload.body)).toEqual([
    '40 mg · Due Sat 9 Jan at 08:00',
    '40 mg · Due Sun 10 Jan at 08:00',
    '20 mg · Due Mon 11 Jan at 08:00',
  ]);
});

test('a reading out of range is refused', () => {
  expect(() => save('bp 300/90')).toThrow(/Systolic/);
});

test.each([
  [
    'water 8 glasses a day',
    { step: 1, schedule: { goal: { amount: 8, unit: 'glasses', per: 'day' } } },
  ],
  ['walk 10,000 steps a day', { step: 1000, schedule: { goal: { amount: 10000 } } }],
  ['quit smoking', { reminderTime: null, schedule: { avoid: true } }],
])('“%s” is saved as its kind of habit', async (line, habit) => {
  await launchPhone();
  await save(line);
  expect(currentRecords().habits.all()).toMatchObject([habit]);
});

test('a stretch of days is saved as one all-day event', async () => {
  await launchPhone();
  await addEntry(typed('Rome 12-15 march'));
  expect(currentRecords().plannerItems.all()).toMatchObject([
    {
      type: 'event',
      title: 'Rome',
      allDay: true,
      start: '2027-03-12T00:00',
      end: '2027-03-15T23:59',
    },
  ]);
});
