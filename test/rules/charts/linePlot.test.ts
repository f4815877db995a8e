import fc from 'fast-check';
import { plotLines, roundLevels } from '@/rules/charts/linePlot';

const point = (x, value) => ({ x, average: value, lowest: value, highest: value });

test('levels are round numbers', () => {
  expect(roundLevels(78, 135)).toEqual([60, 80, 100, 120, 140]);
});

test('a single value sits between levels, and none is negative', () => {
  expect(roundLevels(72.5, 72.5)).toEqual([71, 72, 73, 74]);
  expect(roundLevels(0, 0)[0]).toBe(0);
});

test('any values fit in the box, between two and six levels', () => {
  const values = fc.array(fc.integer({ min: 0, max: 11_023 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(values, (tenths) => {
      const points = tenths.map((value, i) => point(i / tenths.length, value / 10));
      const plot = plotLines([{ marker: 'circle', points }], 300, 170);
      expect(plot.levels.length).toBeGreaterThanOrEqual(2);
      expect(plot.levels.length).toBeLessThanOrEqual(6);
      expect(points.every(({ average }) => plot.toY(average) > 0 && plot.toY(average) < 170)).toBe(
        true,
      );
    }),
    { seed: 6 },
  );
});

test('a crowded line marks only its last point', () => {
  const markersOf = (count) => {
    const points = Array.from({ length: count }, (_, i) => point(i / count, 70));
    return plotLines([{ marker: 'square', points }], 300, 170).lines[0].markers.match(/M/g).length;
  };
  expect([markersOf(30), markersOf(100)]).toEqual([30, 1]);
});
