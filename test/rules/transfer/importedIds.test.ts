import fc from 'fast-check';
import { IMPORTED } from '@/rules/planner/schema';
import { importedId, isImportedId } from '@/rules/records/importedIds';

test('every id that an importer makes is told from every id that the app makes', () => {
  const prefixes = fc.constantFrom('', IMPORTED);
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.nat(),
      prefixes,
      fc.uuid(),
      (key, earlier, prefix, own) => {
        expect(isImportedId(importedId(key, earlier, prefix))).toBe(true);
        expect(isImportedId(own)).toBe(false);
      },
    ),
  );
});
