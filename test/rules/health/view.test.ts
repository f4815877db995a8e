import { usualYears } from '@/dev/sample/records';
import { settleView, viewedTrend, viewShowing } from '@/rules/health/view';
import { at, recordsWith } from '../../support/builders';
import { aPressure, aReading } from '../../support/healthBuilders';

const TODAY = '2027-01-08';

const trend = (vitals, view = {}, settings = {}) =>
  viewedTrend(
    recordsWith({ vitals, settings }),
    { type: vitals[0].type, span: 'week', back: 0, ...view },
    TODAY,
  );

test('5.5 mmol/L plots as 99 mg/dL, and the other way round', () => {
  const vitals = [
    aReading('sugar', 5.5, 'mmol/L', { at: '2027-01-07T08:00' }),
    aReading('sugar', 108, 'mg/dL'),
  ];
  const plotted = (settings) =>
    trend(vitals, {}, settings).series[0].points.map(({ average }) => average);
  expect(plotted()).toEqual([99, 108]);
  expect(plotted({ chartUnits: { sugar: 'mmol/L' } })).toEqual([5.5, 6]);
});

test('points sit at their time, whatever order they were entered in', () => {
  const times = ['2027-01-05T12:00', '2027-01-02T00:00', '2027-01-03T18:00'];
  const { stops } = trend(times.map((time) => aReading('weight', 70, 'kg', { at: time })));
  expect(stops.map(({ x }) => x)).toEqual([0, 0.25, 0.5]);
});

test('periods hold whole days and follow each other without a gap', () => {
  const vitals = ['2027-01-01T23:59', '2027-01-02T00:00', '2027-01-08T23:59'].map((time) =>
    aReading('sleep', 7, 'h', { at: time }),
  );
  expect(trend(vitals)).toMatchObject({ readings: vitals.slice(1), hasEarlier: true });
  expect(trend(vitals, { back: 1 })).toMatchObject({ readings: [vitals[0]], hasEarlier: false });
});

test('pulse is averaged over the readings that have one', () => {
  const { series } = trend([aPressure(120, 80), aPressure(130, 70, { pulse: 60 })]);
  expect(
    series.map(({ name, lowest, average, highest }) => [name, lowest, average, highest]),
  ).toEqual([
    ['Systolic', 120, 125, 130],
    ['Diastolic', 70, 75, 80],
    ['Pulse', 60, 60, 60],
  ]);
  expect(trend([aPressure()]).series).toHaveLength(2);
});

test('ten years become monthly points that still show the one high reading', () => {
  const records = usualYears(10, at());
  const vitals = records.vitals.add([aPressure(210, 100, { at: '2020-05-05T10:00' })]);
  const { grain, series } = viewedTrend(
    { ...records, vitals },
    { type: 'bp', span: 'all', back: 0 },
    TODAY,
  );
  expect([grain, series[0].points.length, series[0].highest]).toEqual(['month', 121, 210]);
  expect(series[0].points.filter(({ highest }) => highest === 210)).toHaveLength(1);
});

test('a day with many readings weighs more in the average than a day with one', () => {
  const many = Array.from({ length: 199 }, () => aReading('sugar', 100, 'mg/dL'));
  const { grain, series } = trend([
    ...many,
    aReading('sugar', 300, 'mg/dL', { at: '2027-01-07T08:00' }),
  ]);
  expect([grain, series[0].average]).toEqual(['day', 101]);
});

test('"All" includes a restored reading dated ahead of today', () => {
  expect(trend([aPressure(120, 80, { at: '2027-02-01T08:00' })], { span: 'all' }).period).toEqual({
    from: '2027-01-02',
    to: '2027-02-01',
  });
});

test('the tab opens on a vital and a span that have readings', () => {
  const records = recordsWith({
    vitals: [aReading('weight', 70, 'kg', { at: '2026-06-01T08:00' })],
  });
  expect(settleView(records, {}, TODAY)).toEqual({ type: 'weight', span: 'year', back: 0 });
  expect(settleView(recordsWith(), {}, TODAY)).toEqual({ type: 'bp', span: 'month', back: 0 });
});

test('a view changes only as far as a saved reading needs', () => {
  const view = { type: 'bp', span: 'week', back: 1 };
  expect(viewShowing(view, { type: 'bp', at: '2026-12-30T08:00' }, TODAY)).toEqual(view);
  expect(viewShowing(view, { type: 'sleep', at: '2026-11-30T08:00' }, TODAY)).toEqual({
    type: 'sleep',
    span: 'quarter',
    back: 0,
  });
});

test('the chart leaves a unit with its last reading, unless that unit was chosen', () => {
  const vitals = [aReading('weight', 80, 'kg')];
  expect(trend(vitals, {}, { lastUnits: { weight: 'lb' } }).unit).toBe('kg');
  expect(trend(vitals, {}, { chartUnits: { weight: 'lb' } }).unit).toBe('lb');
});
