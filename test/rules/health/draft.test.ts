import fc from 'fast-check';
import * as v from 'valibot';
import { toVitalDraft, valueInUnit, vitalDraftSchema } from '@/rules/health/draft';
import { labDraftSchema, toLabDraft } from '@/rules/health/labDraft';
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

test('a switch of unit converts a saved figure and back, but not one just typed', () => {
  const saved = aReading('weight', 80.25, 'kg');
  const draft = toVitalDraft(saved, ',');
  expect(valueInUnit(draft, 'lb', saved, ',')).toBe('176,9');
  expect(valueInUnit({ ...draft, value: '176,9', unit: 'lb' }, 'kg', saved, ',')).toBe('80,25');
  expect(valueInUnit({ ...draft, value: '175' }, 'lb', saved, ',')).toBe('175');
});

const submitLab = (fields, mark = '.') =>
  v.safeParse(labDraftSchema(mark, '2027-01-08'), aLabSummary({ results: [], ...fields }));

test('a lab summary needs a title, a day that has come and whole results, and has a limit', () => {
  const { issues } = submitLab({
    title: ' ',
    date: '2027-12-01',
    summary: 'x'.repeat(20_001),
    results: [{ name: 'LDL', value: ' ', unit: '' }],
  });
  expect(issues.map(({ message }) => message)).toEqual([
    'Enter a title.',
    'Choose today or an earlier day.',
    'Keep the summary to 20,000 characters or fewer.',
    'A result is not complete.',
  ]);
});

test.each([
  [' 2,6 ', 'mmol/L', 2.6, 'mmol/L'],
  ['5.4%', '', 5.4, '%'],
  ['100 mg/dL', 'mmol/L', 100, 'mg/dL'],
  ['-2.5', '', -2.5, ''],
  ['<5', 'mg/L', '<5', 'mg/L'],
  ['1:80', '', '1:80', ''],
])('the result "%s" in "%s"', (typed, typedUnit, value, unit) => {
  const results = [
    { name: 'Test', value: typed, unit: typedUnit },
    { name: '', value: '', unit: '' },
  ];
  expect(submitLab({ results }).output.results).toEqual([{ name: 'Test', value, unit }]);
});

test('opening a lab summary and saving it changes no result', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 900_000 }), fc.constantFrom('.', ','), (n, mark) => {
      const results = [{ name: 'TSH', value: n / 1000, unit: 'mU/L' }];
      expect(submitLab(toLabDraft({ results }, mark), mark).output.results).toEqual(results);
    }),
    { seed: 6, numRuns: 100 },
  );
});
