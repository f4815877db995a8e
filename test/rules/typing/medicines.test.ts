import * as v from 'valibot';
import { entrySchema } from '@/rules/quickEntry/check';
import { withChoices, withLine, withType } from '@/rules/quickEntry/entry';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { MEDICINE_PHRASES } from './medicinePhrases';
import { asTyped, CONTEXT, shown, typed } from './outcome';

function medicineOf({ type, title, dose, isMedicine, taper, asNeeded, day, times, recurrence }) {
  const steps = (taper ?? [dose]).map((step) =>
    [step?.quantity, step?.days].filter(Boolean).join('×'),
  );
  const schedule = [
    times.join(' ') || 'no time',
    recurrence ? describeRecurrence(recurrence, day, 1) : 'once',
  ];
  return [
    type !== 'reminder' && type,
    title,
    isMedicine && `${steps.join(' ')} ${dose.unit}`,
    ...(asNeeded ? ['as needed'] : schedule),
  ]
    .filter(Boolean)
    .join(' | ');
}

test.each(Object.entries(MEDICINE_PHRASES))('reads “%s”', (line, outcome) => {
  expect(medicineOf(typed(line))).toBe(outcome);
  const { issues } = v.safeParse(entrySchema(CONTEXT), typed(line));
  expect(issues?.[0].message).toBe(outcome.includes('no time') ? 'Choose a time.' : undefined);
});

test.each([
  'prednisolone 40mg at 8am for 3 days then 20mg for 3 days',
  'prednisolone 40mg for 3 days then 20mg for 2 months',
  'prednisolone 40mg for 3 days then 20mg every other day',
  'prednisolone 40mg for 3 days then 20mg until review',
  'prednisolone 2 x 5mg for 3 days then 5mg for 3 days',
  'prednisolone 40mg reduce by 5mg every 3 days',
  'pill 30mcg every day 9pm 21 days on 7 off',
])('reads no part of the schedule of “%s”, and says so', (line) => {
  expect(medicineOf(typed(line))).toBe(`${line} | 1 dose | no time | once`);
  expect(typed(line).hint).toMatch(/^This schedule was not read/);
});

test.each([
  'buy 500g flour',
  'order 12 units',
  'water plants as needed',
  'dishwasher tablets as needed',
  'buy paracetamol 500mg if needed',
  'sort pills after lunch',
  'took paracetamol 500mg after lunch',
])('“%s” stays a task', (line) => {
  expect([shown(typed(line)), typed(line).hint]).toEqual([asTyped(line), undefined]);
});

test.each([
  ['ibuprofen 400 mg', 'ibuprofen | 400 mg | no time | once'],
  ['lantus 12 units at bedtime', 'lantus at bedtime | 12 unit | no time | Daily'],
])('“%s” may be a medicine, which one tap settles', (line, outcome) => {
  expect(typed(line)).toMatchObject({
    type: 'task',
    hint: 'If this is a medicine to take, tap Reminder.',
  });
  expect(medicineOf(withType(typed(line), 'reminder', CONTEXT))).toBe(outcome);
});

test('the dose outlasts a time set by hand, and goes back to the title with Medicine off', () => {
  const entry = withChoices(typed('ramipril 5mg daily 8am'), { times: ['07:00'] }, CONTEXT);
  expect(medicineOf(entry)).toBe('ramipril | 5 mg | 07:00 | Daily');
  expect(medicineOf(withChoices(entry, { isMedicine: false }, CONTEXT))).toBe(
    'ramipril 5mg | 07:00 | Daily',
  );
});

test.each(['aspirin 75mg as needed', 'aspirin 75mg for 3 days then 30mg'])(
  'nothing of “%s” stays in a form that is retyped',
  (line) => {
    const entry = typed(line);
    const retyped = { ...entry, ...withLine(entry, 'aspirin 1 tablet daily 8am', CONTEXT) };
    expect(medicineOf(retyped)).toBe('aspirin | 1 tablet | 08:00 | Daily');
  },
);
