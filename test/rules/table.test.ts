import fc from 'fast-check';
import { Table } from '@/rules/records/table';
import { anExpense, recordsWith } from '../support/builders';

const aKey = fc.integer({ min: 0, max: 12 }).map(String);
const aRow = fc.record({ id: aKey, part: fc.constantFrom('a', 'b', 'c'), value: fc.nat(9) });
const aStep = fc.oneof(
  fc.record({ put: fc.array(aRow) }),
  fc.record({ remove: fc.array(aKey) }),
  fc.record({ drop: fc.nat(9) }),
);
const byId = (rows) => [...rows].sort((a, b) => a.id - b.id);

test('a table holds what a plain map would', () => {
  fc.assert(
    fc.property(fc.array(aStep), (steps) => {
      let table = new Table({ keyOf: (row) => row.id, partOf: (row) => row.part });
      const model = new Map();
      for (const { put = [], remove = [], drop } of steps) {
        table = table
          .put(put)
          .remove(remove)
          .removeWhere((row) => row.value === drop);
        for (const row of put) model.set(row.id, row);
        for (const [id, row] of model)
          if (remove.includes(id) || row.value === drop) model.delete(id);
        expect(byId(table.all())).toEqual(byId(model.values()));
        expect(table.get('3')).toBe(model.get('3'));
        for (const [name, rows] of table.toParts())
          expect(new Set(rows.map((row) => row.part))).toEqual(new Set([name]));
      }
    }),
  );
});

test('a change leaves the parts that it does not touch as they are', () => {
  const { expenses } = recordsWith({ expenses: [anExpense({ date: '2026-12-01' }), anExpense()] });
  expect(expenses.put([anExpense()]).inMonth('2026-12')).toBe(expenses.inMonth('2026-12'));
  expect(expenses.remove(['no-such-id'])).toBe(expenses);
});
