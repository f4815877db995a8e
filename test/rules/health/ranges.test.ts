import * as v from 'valibot';
import { checkReading } from '@/rules/health/ranges';
import { vitalSchema } from '@/rules/health/schema';
import { readUnit, unitOf } from '@/rules/health/units';
import { aPressure, aReading } from '../../support/healthBuilders';

test.each([
  ['sugar', 'mg/dL', 10, 700, 'Blood sugar must be from 10 to 700 mg/dL.'],
  ['sugar', 'mmol/L', 0.5, 40, 'Blood sugar must be from 0.5 to 40 mmol/L.'],
  ['weight', 'kg', 1, 500, 'Weight must be from 1 to 500 kg.'],
  ['weight', 'lb', 2.3, 1102.3, 'Weight must be from 2.3 to 1102.3 lb.'],
  ['sleep', 'h', 0, 24, 'Sleep must be from 0 to 24 hours.'],
])('%s in %s runs from %d to %d, on entry and on restore', (type, unit, min, max, message) => {
  const readings = [min, max, min - 0.01, max + 0.01, null].map((value) =>
    aReading(type, value, unit),
  );
  expect(readings.map((reading) => checkReading(reading))).toEqual([
    null,
    null,
    message,
    message,
    message,
  ]);
  expect(readings.map((reading) => v.is(vitalSchema, reading))).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test.each([
  [aPressure(50, 30), null],
  [aPressure(260, 160, { pulse: 300 }), null],
  [aPressure(300, 90), 'Systolic must be from 50 to 260 mmHg.'],
  [aPressure(49, 30), 'Systolic must be from 50 to 260 mmHg.'],
  [aPressure(200, 161), 'Diastolic must be from 30 to 160 mmHg.'],
  [aPressure(120, null), 'Diastolic must be from 30 to 160 mmHg.'],
  [aPressure(120.5, 80), 'Systolic must be a whole number from 50 to 260 mmHg.'],
  [aPressure(120, 80, { pulse: 7 }), 'Pulse must be from 20 to 300 bpm.'],
])('blood pressure case %#', (reading, message) => {
  expect(checkReading(reading)).toBe(message);
  expect(v.is(vitalSchema, reading)).toBe(message === null);
});

test('systolic must exceed diastolic on entry, but not on restore', () => {
  expect(checkReading(aPressure(80, 80))).toBe('Systolic must be higher than diastolic.');
  expect(v.is(vitalSchema, aPressure(80, 120))).toBe(true);
});

test('the range is written with the decimal mark of the phone', () => {
  expect(checkReading(aReading('sugar', 99, 'mmol/L'), ',')).toContain('0,5 to 40');
});

test.each([
  ['sugar', 5.5, 'MMOL/l', 'mmol/L'],
  ['sugar', 35, 'mg_dl', 'mg/dL'],
  ['sugar', 5.5, '', 'mmol/L'],
  ['sugar', 99, '', 'mg/dL'],
  ['weight', 800, 'lbs.', 'lb'],
  ['weight', 72, 'Kilograms', 'kg'],
  ['weight', 72, '', 'kg'],
  ['sleep', 7, 'hours', 'h'],
])('a restored %s of %d "%s" is in %s', (type, value, spelling, unit) => {
  expect(unitOf(v.parse(vitalSchema, aReading(type, value, spelling)))).toBe(unit);
});

test('a unit of another vital is not read', () => {
  expect(readUnit('weight', 'mg/dL')).toBeUndefined();
});
