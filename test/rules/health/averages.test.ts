import fc from 'fast-check';
import { averagesOf } from '@/rules/health/averages';
import { readingsAt, trendOf } from '@/rules/health/trend';
import { formatFigure, formatReading } from '@/rules/health/wording';
import { addDays } from '@/rules/time/days';
import { aPressure, aReading, nightsAndNaps } from '../../support/healthBuilders';

const averages = (readings) =>
  averagesOf({ ...readings[0], readings }).map(
    ({ of = 'All', average }) => `${of} ${formatReading(average, '.')}`,
  );
const sugar = (value, context) => aReading('sugar', value, 'mg/dL', { context });

test('a week of 7.5-hour nights and half-hour naps averages 8 hours', () => {
  expect(averages(nightsAndNaps())).toEqual(['All 8 h']);
});

test('an average halfway between two tenths is rounded up', () => {
  for (let tenths = 30; tenths < 200; tenths++) {
    const [low, high] = [tenths / 10, (tenths + 1) / 10];
    const readings = [low, high].map((value) => aReading('sugar', value, 'mmol/L'));
    expect(averagesOf({ ...readings[0], readings })[0].average.value).toBe(high);
    expect(formatFigure((low + high) / 2, 'mmol/L', '.')).toBe(high.toFixed(1));
  }
});

test('sleep averages its total over the days that have any, however long the chart', () => {
  const days = fc.array(fc.array(fc.nat(8), { maxLength: 3 }), { maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(days, (sleeps) => {
      const readings = sleeps.flatMap((day, i) =>
        day.map((hours) =>
          aReading('sleep', hours, 'h', { at: `${addDays('2025-01-01', i)}T07:00` }),
        ),
      );
      fc.pre(readings.length > 0);
      const period = { from: '2025-01-01', to: '2027-01-08' };
      expect(
        trendOf({ type: 'sleep', unit: 'h', period, readings }, 1).series[0].average,
      ).toBeCloseTo(
        sleeps.flat().reduce((a, b) => a + b) / sleeps.filter((day) => day.length > 0).length,
      );
    }),
    { seed: 6, numRuns: 20 },
  );
});

test('an afternoon pressure counts only overall, and one after midnight is of the evening', () => {
  expect(
    averages([
      aPressure(140, 90, { at: '2027-01-07T00:30' }),
      aPressure(120, 80, { at: '2027-01-07T11:59' }),
      aPressure(150, 94, { at: '2027-01-07T12:00' }),
      aPressure(130, 84, { at: '2027-01-07T17:00' }),
    ]),
  ).toEqual(['All 135 / 87', 'Mornings 120 / 80', 'Evenings 135 / 87']);
});

test('sugar is averaged by context, however that was typed', () => {
  expect(
    averages([
      sugar(100, 'fasting'),
      aReading('sugar', 6, 'mmol/L', { context: ' Fasting, felt fine' }),
      sugar(180, 'after meal'),
      sugar(196, '2 hours after lunch'),
      sugar(90, 'after gym'),
      sugar(94, 'After  gym.'),
      sugar(150, 'non-fasting'),
      sugar(130, ''),
    ]),
  ).toEqual(['Fasting 104 mg/dL', 'After meal 188 mg/dL', 'After gym 92 mg/dL', 'Other 140 mg/dL']);
  expect(averages([sugar(100, ''), sugar(110, 'dizzy')])).toEqual(['All 105 mg/dL']);
});

test.each([3, 100, 400])('%i days of sugar are charted as a line for each context', (days) => {
  const readings = Array.from(
    { length: days },
    (_, i) => `${addDays('2025-01-01', i)}T08:00`,
  ).flatMap((at) => [
    { ...sugar(90, 'fasting'), at },
    { ...sugar(200, 'after lunch'), at },
  ]);
  const period = { from: '2025-01-01', to: '2027-01-08' };
  const trend = trendOf({ type: 'sugar', unit: 'mg/dL', period, readings }, 1);
  expect(trend.series).toMatchObject([
    { of: 'Fasting', marker: 'circle', lowest: 90, highest: 90, count: days },
    { of: 'After meal', marker: 'diamond', lowest: 200, highest: 200, count: days },
  ]);
  const touched = readingsAt(trend, trend.stops[0].x).readings;
  expect(new Set(touched.map(({ value }) => value))).toEqual(new Set([90]));
});
