import fc from 'fast-check';
import { isSameData } from '@/rules/sameData';

const { data } = fc.letrec((tie) => ({
  data: fc.oneof(
    { maxDepth: 2 },
    fc.constantFrom(0, 1, '', '1', null, false),
    fc.array(tie('data'), { maxLength: 2 }),
    fc.record({ a: tie('data'), b: tie('data') }, { requiredKeys: [], noNullPrototype: true }),
  ),
}));

test('data is the same exactly when it is written the same', () => {
  fc.assert(
    fc.property(data, data, (a, b) => {
      expect(isSameData(a, JSON.parse(JSON.stringify(a)))).toBe(true);
      expect(isSameData(a, b)).toBe(JSON.stringify(a) === JSON.stringify(b));
    }),
    { examples: [[[], {}]] },
  );
});

test('functions and maps that only look alike are not the same', () => {
  expect(isSameData({ onPress: () => 1 }, { onPress: () => 1 })).toBe(false);
  expect(isSameData(new Map([[1, 1]]), new Map([[1, 2]]))).toBe(false);
});
