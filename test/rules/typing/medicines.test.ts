import * as v from 'valibot';
import { entrySchema } from '@/rules/quickEntry/check';
import { withChoices, withLine, withType } from '@/rules/quickEntry/entry';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { ONE_DOSE } from '@/rules/typing/doses';
import { DOSES, DOUBTFUL_DOSES, MEDICINE_PHRASES, OTHER_THINGS } from './medicinePhrases';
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
  'prednisolone 40mg for 3 days then half for 3 days',
  'prednisolone 40mg for 3 days then 20mg as needed',
  'ibuprofen 400mg at 8am and 8pm for 3 days then once a day',
  'warfarin 5mg mon wed fri 3mg other days 6pm',
  'insulin 10 units at 8am and 6 at 8pm',
  'metformin 2 tablets in the morning and one at night',
  'methotrexate 10mg a week for 6 weeks',
  'methotrexate 10mg qw for 6 weeks',
  'methotrexate 10mg on monday at 8am for 6 weeks',
  'weekly methotrexate 10mg at 8am and 8pm',
  'prednisolone 5mg alternate days for 2 weeks',
])('reads no part of the schedule of “%s”, and says so', (line) => {
  expect(medicineOf(typed(line))).toBe(`${line} | 1 dose | no time | once`);
  expect(typed(line).hint).toMatch(/^This schedule was not read/);
});

test.each([
  'paracetamol 500mg as needed not to exceed 8 tablets',
  'paracetamol as needed maximum of 8 tablets',
  'paracetamol as needed max dose 4000mg',
  'ibuprofen as needed at most 1200mg',
  'ibuprofen as needed, 6 tablets daily max',
  'metformin 1000mg total at 8am and 8pm',
  'metformin 1000mg daily in two doses at 8am and 8pm',
  'sertraline 50mg 1 and 1/2 tablets daily 8am',
  'sertraline 50mg 1 tablet and a half daily 8am',
  'sertraline 50mg half of 1 tablet daily 8am',
  'heparin 12 500 units at 8am and 8pm',
  'amoxicillin two 5ml spoons daily 8am',
  'aspirin 75mg 28 tablets daily 8am',
  'aspirin 81 tablet daily 8am',
])('no figure of “%s” is taken for the dose', (line) => {
  const { type, dose = ONE_DOSE } = typed(line);
  expect([type, dose]).toEqual(['reminder', ONE_DOSE]);
});

test.each([
  'buy 500g flour',
  'add 50ml milk before dinner',
  'whisky 50ml after dinner',
  'set up 2 tablets after lunch',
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

test.each(OTHER_THINGS)('“%s” is no medicine', (line) => {
  expect(typed(line).isMedicine).toBe(false);
});

test.each(DOSES)('“%s” is a medicine', (line) => {
  expect(typed(line)).toMatchObject({ type: 'reminder', isMedicine: true });
});

test.each(DOUBTFUL_DOSES)(
  '“%s” rings with its dose, and one switch makes it a medicine',
  (line) => {
    const entry = typed(line);
    const [dose] = /\d+ ?[a-z]+/.exec(line);
    expect(entry).toMatchObject({
      type: 'reminder',
      alert: true,
      title: expect.stringContaining(dose),
      hint: 'If this is a medicine to take, switch Medicine on.',
    });
    const medicine = withChoices(entry, { isMedicine: true }, CONTEXT);
    expect(medicine).toMatchObject({ isMedicine: true, dose: { quantity: parseInt(dose, 10) } });
    expect(withChoices(medicine, { isMedicine: false }, CONTEXT).hint).toBeUndefined();
  },
);

test.each(['2 paracetamol tablets', 'take 2 aspirin'])('“%s” rings at its time', (title) => {
  expect(medicineOf(typed(`${title} at 4pm`))).toBe(`${title} | 16:00 | once`);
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
