import fc from 'fast-check';
import { zipSync } from 'fflate';
import { unparse } from 'papaparse';
import { Refusal } from '@/rules/refusal';
import { addDays } from '@/rules/time/days';
import { exportExpenses, exportHabitChecks, exportVitals } from '@/rules/transfer/csv/exports';
import { parseCsv } from '@/rules/transfer/csv/parse';
import { aHabit, anExpense, newId, recordsWith } from '../../support/builders';
import { bytesOf, finish, imported, review, zipOf } from '../../support/transfer';

const SEEDED = { seed: 9, numRuns: 60 };
const pieces = fc.constantFrom(...`a,;"'=+-@ \n\t1é🙂`, 'null', 'Transfer to ', '2027-01-04');
const text = fc.string({ unit: pieces, maxLength: 6 }).map((value) => value.trim());
const day = fc.integer({ min: -900, max: 0 }).map((days) => addDays('2027-01-08', days));
const mark = fc.constantFrom('.', ',');
const valuesOf = (table) =>
  table
    .all()
    .map((row) => JSON.stringify({ ...row, id: '' }, Object.keys(row).sort()))
    .sort();

function expectRoundTrip(name, write, row) {
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), mark, (rows, decimalMark) => {
      const records = recordsWith({ [name]: rows.map((fields) => ({ ...fields, id: newId() })) });
      const file = finish(write(records, decimalMark));
      expect(valuesOf(imported(file).records[name])).toEqual(valuesOf(records[name]));
      expect(imported(file, { records }).alreadyHere).toBe(rows.length);
    }),
    SEEDED,
  );
}

describe('exports', () => {
  test('expenses import back to the same values', () => {
    const amountMinor = fc.integer({ min: 1, max: 10_000_000_00 });
    const categoryId = fc.constantFrom('food', 'other');
    expectRoundTrip(
      'expenses',
      exportExpenses,
      fc.record({ date: day, note: text, amountMinor, categoryId }).map(anExpense),
    );
  });

  test('vitals import back to the same values', () => {
    const reading = fc.constantFrom(
      { type: 'bp', unit: 'mmHg', systolic: 120, diastolic: 80 },
      { type: 'bp', unit: 'mmHg', systolic: 130, diastolic: 70, pulse: 61 },
      { type: 'sugar', unit: 'mmol/L', value: 5.5 },
      { type: 'sugar', unit: 'mg/dL', value: 35 },
      { type: 'weight', unit: 'lb', value: 170.125 },
      { type: 'weight', unit: 'kg', value: 70 },
      { type: 'sleep', unit: 'h', value: 7 + 20 / 60 },
      { type: 'sleep', unit: 'h', value: 0 },
    );
    const vital = fc
      .tuple(reading, day, fc.constantFrom('00:00', '23:59'), text)
      .map(([figures, date, clock, context]) => ({
        systolic: null,
        diastolic: null,
        value: null,
        ...figures,
        at: `${date}T${clock}`,
        context,
      }));
    expectRoundTrip('vitals', exportVitals, vital);
  });

  test('text that a spreadsheet would run stays text', () => {
    const habit = aHabit({ name: '=1+1' });
    const habitChecks = [
      { habitId: habit.id, date: '2027-01-05', done: false, skipped: true },
      { habitId: habit.id, date: '2027-01-04', done: true, amount: 2.5, note: '@home' },
    ];
    expect(finish(exportHabitChecks(recordsWith({ habits: [habit], habitChecks }), ','))).toBe(
      `\uFEFFDate;Habit;State;Amount;Unit;Note\r\n2027-01-04;"'=1+1";Done;2,5;;"'@home"\r\n2027-01-05;"'=1+1";Skipped;;;\r\n`,
    );
  });
});

describe('reading a file', () => {
  test('no row suffers from a long file being read in slices', () => {
    fc.assert(
      fc.property(
        fc.array(text, { minLength: 3 }),
        fc.constantFrom('\n', '\r\n'),
        (notes, newline) => {
          const rows = Array.from({ length: 5000 }, (_, i) => [
            '2027-01-04',
            `a${notes[i % notes.length]}z`,
            `${i}`,
          ]);
          const lines = finish(parseCsv(unparse(rows, { newline })));
          expect(lines.findIndex(({ cells }, i) => cells.join('|') !== rows[i].join('|'))).toBe(-1);
          expect(lines.at(-1).number).toBe(5000);
        },
      ),
      { ...SEEDED, numRuns: 15 },
    );
  });

  test('any table is either refused with a message or gives valid records', () => {
    const cell = fc.oneof(text, day, fc.double().map(String), fc.integer().map(String));
    const header = fc.constantFrom('Date,Amount,Category,Note', 'Date,Sleep (min),SYS,DIA', '');
    fc.assert(
      fc.property(
        header,
        fc.array(fc.tuple(fc.oneof(day, cell), cell, cell, cell)),
        (first, rows) => {
          const file = [first, ...rows].join('\n');
          let next;
          try {
            ({ next } = review(file));
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
          if (next === 'preview') expect(() => imported(file)).not.toThrow();
        },
      ),
      { ...SEEDED, numRuns: 300 },
    );
  });

  function zipListing(size) {
    const zip = Buffer.from(
      zipSync({ 'a.csv': bytesOf('Date,Amount\n2027-01-04,5') }, { level: 0 }),
    );
    zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
    return new Uint8Array(zip);
  }

  test.each([
    ['empty', ''],
    ['no rows', 'Date,Amount'],
    ['the whole ZIP', 'Date,Value,Notes\n2027-01-04,YES_MANUAL,'],
    ['Restore', '{"format":"daily-backup"}'],
    ['not a UTF-8', new Uint8Array(Buffer.from('Date,Amount', 'utf16le'))],
    ['Row 2 has a quotation mark', 'Date,Note,Amount\n2027-01-04,"Tea,5\n2027-01-05,Bus,3'],
    ['more than 250,000 rows', `Date,Amount\n${'2027-01-04,5\n'.repeat(250_001)}`],
    ['unpacks to over 100 MB', zipListing(101 * 2 ** 20)],
    ['damaged', zipListing(3)],
    ['damaged', zipOf({ 'a.csv': 'Date,Amount' }).slice(0, 40)],
    ['several CSV files', zipOf({ 'a.csv': 'a', 'b.csv': 'b' })],
  ])('a refusal says “%s”', (message, file) => {
    expect(() => review(file)).toThrow(message);
  });

  test('a file whose letters would be lost is refused', () => {
    const file = new Uint8Array(Buffer.from('Date,Amount,Note\n2027-01-04,5,Café', 'latin1'));
    expect(() => review(file)).toThrow(/not UTF-8/);
  });
});
