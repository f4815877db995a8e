import * as v from 'valibot';
import { entryDraftSchema } from '@/rules/quickEntry/draft';
import {
  nextEntry,
  withChoices,
  withLine,
  withLogChoices,
  withPlainPart,
  withType,
} from '@/rules/quickEntry/entry';
import { alertChoice } from '@/rules/quickEntry/fill';
import { CONTEXT, shown, typed } from './typing/outcome';

const choose = (entry, ...choices) =>
  choices.reduce((last, choice) => withChoices(last, choice, CONTEXT), entry);
const errorsOf = (entry) =>
  Object.fromEntries(
    (v.safeParse(entryDraftSchema, entry).issues ?? []).map(({ path, message }) => [
      path[0].key,
      message,
    ]),
  );

describe('what is set by hand', () => {
  test('a planner slot keeps its day and time, and the words stay in the title', () => {
    const entry = typed('dentist tue 3pm', { day: '2027-01-20', time: '10:00' });
    expect(shown(entry)).toBe('appointment | dentist tue 3pm | 20 Jan 10:00-11:00');
    expect(entry.hint).toContain('stay in the title');
  });

  test('words still fill the fields that a slot leaves open', () => {
    const entry = typed('physio weekly for 30 min', { day: '2027-01-20', time: '10:00' });
    expect(shown(entry)).toBe('appointment | physio | 20 Jan 10:00-10:30 | Weekly on Wed');
  });

  test('an end date that was picked follows the start, so a night stays one night', () => {
    const night = [{ times: ['22:00'] }, { endClock: '06:00' }, { endDay: '2027-01-22' }];
    const picked = choose(typed('Shift', { type: 'event' }), { day: '2027-01-21' }, ...night);
    expect(choose(picked, { day: '2027-01-14' }).end).toBe('2027-01-15T06:00');
    expect(choose(picked, { day: '2027-01-28' }).end).toBe('2027-01-29T06:00');
    const written = choose(typed('Shift 21 jan', { type: 'event' }), ...night);
    expect(withLine(written, 'Shift 14 jan', CONTEXT).end).toBe('2027-01-15T06:00');
  });

  test('an end date that is too early waits for the start to be put right', () => {
    const entry = typed('Trip', { type: 'event', day: '2027-01-21', time: '10:00' });
    expect(choose(entry, { endDay: '2027-01-16' }, { day: '2027-01-14' }).end).toBe(
      '2027-01-16T11:00',
    );
  });

  test.each([
    ['dentist 3 march at 9', [60, 1440]],
    ['dentist 14:30', [10, 1440]],
  ])('the appointment “%s” alerts the day before, and in time to leave', (line, leads) => {
    expect(typed(line, { type: 'appointment' })).toMatchObject({ alert: true, leads });
  });

  test('a chosen type stays', () => {
    expect(typed('Yoga every tue 6-7pm', { type: 'appointment' }).type).toBe('appointment');
    expect(shown(typed('pills daily at 8am and 8pm', { type: 'habit' }))).toBe(
      'habit | pills at 8am and 8pm | 8 Jan | Daily',
    );
  });

  test('correcting a field keeps the rest of what was read, and no stale words', () => {
    const entry = choose(typed('Yoga every tue 6-7:30pm'), { times: ['17:00'] });
    expect(entry.line).toBe('Yoga');
    expect(shown(entry)).toBe('event | Yoga | 12 Jan 17:00-18:30 | Weekly on Tue');
    expect(withLine(entry, 'Yoga at 9am', CONTEXT).times).toEqual(['17:00']);
  });

  test('the end of a late night can move to either side of midnight', () => {
    const party = typed('party sat 8pm-1am');
    expect(choose(party, { endClock: '02:00' }).end).toBe('2027-01-10T02:00');
    expect(choose(party, { endClock: '23:00' }).end).toBe('2027-01-09T23:00');
  });

  test('the next line starts on the planner’s day, and may name another', () => {
    const origin = { day: '2027-01-20', time: '10:00' };
    const next = nextEntry(typed('first', origin), origin, CONTEXT);
    expect(shown(withLine(next, 'second', CONTEXT))).toBe('task | second | 20 Jan');
    expect(shown(withLine(next, 'second tomorrow', CONTEXT))).toBe('task | second | 9 Jan');
  });
});

describe('an expense, a reading or a note', () => {
  const as = (type, line) => withType(typed(line), type, CONTEXT);

  test.each([
    ['appointment', 'Sam 10.30', 'appointment | Sam | 9 Jan 10:30-11:30'],
    ['expense', 'dentist 10.30', 'expense | 1030 | dentist | 8 Jan'],
    ['expense', 'lunch 12 on monday', 'expense | 1200 | lunch | 4 Jan'],
    ['task', '12,50 lunch', 'task | 12,50 lunch | 8 Jan'],
    ['reading', '120 80', 'bp | 120/80'],
    ['note', 'bp 128/82 tomorrow', 'note | bp 128/82 tomorrow'],
  ])('with %s tapped, “%s” is one', (type, line, outcome) => {
    expect(shown(as(type, line))).toBe(outcome);
  });

  test('a corrected amount holds until the line gives another, and a category for good', () => {
    const expense = { amountMinor: '13', categoryId: 'health' };
    const entry = withLogChoices(typed('12.50 lunch'), { expense }, CONTEXT);
    expect(withLine(entry, '12.50 lunch out', CONTEXT).log.draft).toMatchObject(expense);
    expect(withLine(entry, '9.00 taxi', CONTEXT).log.draft).toMatchObject({
      amountMinor: '9.00',
      categoryId: 'health',
    });
  });

  test('a planner day that is past dates an expense, and one to come makes it a task', () => {
    expect(shown(typed('12.50 lunch', { day: '2027-01-05' }))).toBe(
      'expense | 1250 | lunch | 5 Jan',
    );
    expect(typed('12.50 lunch', { day: '2027-01-12' }).log).toBeNull();
  });

  test('only a tapped type holds for the next line', () => {
    expect(nextEntry(as('expense', '3 tea'), {}, CONTEXT).log.type).toBe('expense');
    expect(nextEntry(withLogChoices(typed('3.00 tea'), {}, CONTEXT), {}, CONTEXT).log).toBeNull();
  });
});

test.each([
  ['pills at 8am and 8pm', 'reminder | pills | 11 Jan 08:00 20:00 | Daily'],
  ['pills from tomorrow at 8am and 8pm', 'reminder | pills | 11 Jan 08:00 20:00 | Daily'],
  ['pills tomorrow at 8am and 8pm', 'reminder | pills | 11 Jan 08:00 20:00'],
  ['dentist appointment tue', 'appointment | dentist appointment | 11 Jan-'],
])('picking a date keeps what “%s” implied', (line, outcome) => {
  expect(shown(choose(typed(line), { day: '2027-01-11' }))).toBe(outcome);
});

test('a part turned back into text stays text, whole, while typing goes on', () => {
  const read = typed('Yoga every tue');
  const plain = withPlainPart(read, read.parts[0], CONTEXT);
  expect(shown(withLine(plain, 'Yoga every tue 6pm', CONTEXT))).toBe(
    'task | Yoga every tue | 8 Jan 18:00',
  );
});

test('“twice a day” is not read with only one time', () => {
  const entry = typed('drops twice a day at 8pm');
  expect(shown(entry)).toBe('reminder | drops twice a day | 8 Jan 20:00 | Daily');
  expect(entry.hint).toContain('Give each time');
});

test('a habit’s alert and its time are one thing', () => {
  const habit = typed('floss', { type: 'habit' });
  const ringing = choose(habit, alertChoice(habit, true));
  expect(ringing).toMatchObject({ alert: true, times: ['09:00'] });
  expect(choose(ringing, alertChoice(ringing, false))).toMatchObject({ alert: false, times: [] });
});

test('late at night a new event starts on the next day', () => {
  const entry = typed('call', { type: 'event' }, { ...CONTEXT, now: '2027-01-08T23:20' });
  expect(shown(entry)).toBe('event | call | 9 Jan 00:00-01:00');
});

test.each([
  ['tomorrow', {}, { title: 'Enter a title.' }],
  [`${'x'.repeat(120)} tomorrow`, {}, {}],
  ['x'.repeat(121), {}, { title: 'Keep the title to 120 characters or fewer.' }],
  ['x'.repeat(61), { type: 'habit' }, { title: 'Keep the name to 60 characters or fewer.' }],
  ['talk mon 10:00-09:00', {}, { end: 'The end must be after the start.' }],
  ['talk mon 10:00-10:00', {}, { end: 'The end must be after the start.' }],
  ['class every wed until 11 jan', {}, { recurrence: 'The repeat ends before its first date.' }],
])('typed lines pass the ordinary validation (%#)', (line, origin, errors) => {
  expect(errorsOf(typed(line, origin))).toEqual(errors);
});
