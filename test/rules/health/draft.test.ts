import fc from 'fast-check';
import * as v from 'valibot';
import { labDraftSchema, toVitalDraft, vitalDraftSchema } from '@/rules/health/draft';
import { aLabSummary, aReading } from '../../support/healthBuilders';

function submit(type, typed, mark = '.') {
  const blank = toVitalDraft({ type, unit: '', at: '2027-01-08T07:40' }, mark);
  const { output, issues } = v.safeParse(vitalDraftSchema(mark, '2027-01-08'), {
    ...blank,
    ...typed,
  });
  return issues
    ? Object.fromEntries(issues.map(({ path, message }) => [path[0].key, message]))
    : output;
}

test.each(['.', ','])('either separator is read on a phone that writes "%s"', (mark) => {
  expect(submit('weight', { value: ' 72,5 ' }, mark).value).toBe(72.5);
  expect(submit('weight', { value: '72.5' }, mark).value).toBe(72.5);
  expect(submit('sugar', { value: '5,6', unit: 'mmol/L' }, mark)).toMatchObject({
    value: 5.6,
    unit: 'mmol/L',
  });
});

test('each wrong field has its own message', () => {
  expect(
    submit('bp', { systolic: '300', diastolic: '', pulse: 'fast', day: '2027-01-09' }),
  ).toEqual({
    systolic: 'Systolic must be from 50 to 260 mmHg.',
    diastolic: 'Diastolic must be from 30 to 160 mmHg.',
    pulse: 'Pulse must be from 20 to 300 bpm.',
    day: 'Choose today or an earlier day.',
  });
});

test('what was typed for another vital is not kept', () => {
  expect(submit('weight', { value: '70', systolic: '999', pulse: '1', minutes: 'x' })).toEqual({
    ...aReading('weight', 70, 'kg'),
    id: undefined,
  });
});

test.each([
  ['7', '30', { value: 7.5 }],
  ['7,5', '', { value: 7.5 }],
  ['7:30', '', { value: 7.5 }],
  ['', '45', { value: 0.75 }],
  ['0', '', { value: 0 }],
  ['', '', { value: 'Sleep must be from 0 to 24 hours.' }],
  ['24', '1', { value: 'Sleep must be from 0 to 24 hours.' }],
  ['7', '75', { minutes: 'Minutes must be a whole number from 0 to 59.' }],
  ['7.5', '30', { minutes: 'Use whole hours with minutes, or leave the minutes empty.' }],
])('sleep of "%s" hours and "%s" minutes', (value, minutes, result) => {
  expect(submit('sleep', { value, minutes })).toMatchObject(result);
});

test('opening a reading and saving it changes no value', () => {
  const readings = fc.oneof(
    fc.integer({ min: 0, max: 1440 }).map((minutes) => aReading('sleep', minutes / 60, 'h')),
    fc.integer({ min: 0, max: 2400 }).map((value) => aReading('sleep', value / 100, 'h')),
    fc
      .integer({ min: 2300, max: 1_102_300 })
      .map((value) => aReading('weight', value / 1000, 'lb')),
  );
  fc.assert(
    fc.property(readings, fc.constantFrom('.', ','), (reading, mark) => {
      expect(submit(reading.type, toVitalDraft(reading, mark), mark).value).toBeCloseTo(
        reading.value,
        9,
      );
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('a lab summary needs a title, and has a limit', () => {
  const { issues } = v.safeParse(
    labDraftSchema,
    aLabSummary({ title: ' ', summary: 'x'.repeat(20_001) }),
  );
  expect(issues.map(({ message }) => message)).toEqual([
    'Enter a title.',
    'Keep the summary to 20,000 characters or fewer.',
  ]);
});
