import fc from 'fast-check';
import { isSameData, shareUnchanged } from '@/rules/sameData';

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

test('sharing never changes what the data says, and gives the old data back if it says the same', () => {
  fc.assert(
    fc.property(fc.array(data), fc.array(data), (a, b) => {
      const written = JSON.stringify([a, b]);
      expect(shareUnchanged(a, b)).toEqual(b);
      expect(shareUnchanged(a, JSON.parse(written)[0])).toBe(a);
      expect(JSON.stringify([a, b])).toBe(written);
    }),
  );
});

test('what has nothing to share is not copied', () => {
  const next = [{ id: 'a', title: 'New', steps: [2] }];
  expect(shareUnchanged([{ id: 'a', title: 'Old', steps: [1] }], next)).toBe(next);
});
