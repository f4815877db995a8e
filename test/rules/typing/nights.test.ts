import { withChoices } from '@/rules/quickEntry/entry';
import { momentAt } from '@/rules/time/moment';
import { CONTEXT, shown, typed } from './outcome';

/** In Berlin, for a day that ends at 06:00. */
function contextAt(time) {
  const moment = momentAt(Date.parse(time), 'Europe/Berlin', '06:00');
  return { ...CONTEXT, now: moment.local, today: moment.today, dayEnd: moment.dayEnd, moment };
}

const MONDAY_EVENING = contextAt('2027-03-08T19:00+01:00');
const MONDAY_NIGHT = contextAt('2027-03-09T02:30+01:00');

test.each([
  ['snack 3am daily', 'habit | snack | 8 Mar 03:00 | Daily'],
  ['eat today 2am', 'task | eat | 9 Mar 02:00'],
  ['eat 8 March 2am', 'task | eat | 8 Mar 02:00'],
  ['shift 22.00-06.30', 'event | shift | 8 Mar 22:00-9 Mar 06:30'],
  ['shift thu 2200-0630', 'event | shift | 11 Mar 22:00-12 Mar 06:30'],
  ['bloods at 0400', 'task | bloods | 9 Mar 04:00'],
  ['call payroll 0800-1230', 'task | call payroll 0800-1230 | 8 Mar'],
  ['sort photos 2010-2020', 'task | sort photos 2010-2020 | 8 Mar'],
  ['locker 0400', 'task | locker 0400 | 8 Mar'],
])('on Monday evening, “%s”', (line, outcome) => {
  expect(shown(typed(line, {}, MONDAY_EVENING))).toBe(outcome);
});

test.each([
  ['snack 3am daily', 'habit | snack | 8 Mar 03:00 | Daily'],
  ['snack 1am daily', 'habit | snack | 9 Mar 01:00 | Daily'],
  ['eat tomorrow 2am', 'task | eat | 10 Mar 02:00'],
  ['shift 8 March 22:00-06:30', 'event | shift | 8 Mar 22:00-9 Mar 06:30'],
  ['coffee $2.50 at 02:00', 'expense | 250 | coffee | 8 Mar'],
  ['taxi $20 at 7am', 'task | taxi $20 | 9 Mar 07:00'],
])('at 02:30 in Monday’s night, “%s”', (line, outcome) => {
  expect(shown(typed(line, {}, MONDAY_NIGHT))).toBe(outcome);
});

test('a time in the small hours that is picked by hand is tonight’s', () => {
  const dayOf = (type) =>
    withChoices(typed('Eat', { type }, MONDAY_EVENING), { times: ['03:00'] }, MONDAY_EVENING).day;
  expect(['reminder', 'task', 'habit'].map(dayOf)).toEqual([
    '2027-03-09',
    '2027-03-09',
    '2027-03-08',
  ]);
});

test.each([
  ['2027-03-28T00:30:40+01:00', 'drip in 4 hours', '28 Mar 05:30'],
  ['2027-03-28T04:30+02:00', 'bp 120/80 3 hours ago', '28 Mar 00:30'],
  ['2027-10-31T00:30+02:00', 'drip in 4 hours', '31 Oct 03:30'],
  ['2027-10-31T02:30+02:00', 'drip in 45 min', '31 Oct 03:00'],
  ['2027-10-31T02:30+01:00', 'drip in 2 hours', '31 Oct 04:30'],
])('as the clocks change, at %s “%s” is %s', (time, line, outcome) => {
  expect(shown(typed(line, {}, contextAt(time)))).toContain(outcome);
});

test.each([
  ['water 8 times a day', 'habit | water | 8 Jan | Daily | 8 times a day'],
  ['snack at most twice a day', 'habit | snack | 8 Jan | Daily | at most 2 times a day'],
  ['quit energy drinks', 'habit | quit energy drinks | 8 Jan | Daily | avoid'],
])('as a habit, “%s”', (line, outcome) => {
  expect(shown(typed(line, { type: 'habit' }))).toBe(outcome);
  expect(shown(typed(`habit: ${line}`))).toBe(outcome);
});
