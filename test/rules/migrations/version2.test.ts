import { toVersion2 } from '@/rules/migrations/version2';
import { importedId } from '@/rules/records/importedIds';
import { finish } from '@/rules/steps';

test('only the days of an imported habit count as imported', () => {
  const [imported, own] = [importedId('run'), 'own'].map((habitId) => ({
    habitId,
    date: '2027-01-04',
    done: true,
  }));
  const { habitChecks } = finish(toVersion2({ settings: {}, habitChecks: [imported, own] }));
  expect(habitChecks).toEqual([{ ...imported, imported: true }, own]);
});
