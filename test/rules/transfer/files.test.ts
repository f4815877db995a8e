import fc from 'fast-check';
import { zipSync } from 'fflate';
import { unparse } from 'papaparse';
import { homeAmount } from '@/rules/money/foreign';
import { Refusal } from '@/rules/refusal';
import { finish } from '@/rules/steps';
import { addDays } from '@/rules/time/days';
import { exportExpenses, exportHabitChecks, exportVitals } from '@/rules/transfer/csv/exports';
import { parseCsv } from '@/rules/transfer/csv/parse';
import { aHabit, newId, recordsWith } from '../../support/builders';
import { bytesOf, imported, review, zipOf } from '../../support/transfer';

const SEEDED = { seed: 9, numRuns: 60 };
const pieces = fc.constantFrom(...`a,;"'=+-@ \n\t1é🙂`, 'null', 'Transfer to ', '2027-01-04');
const text = fc.string({ unit: pieces, maxLength: 6 }).map((value) => value.trim());
// Dashes alone stand for no note.
const note = text.filter((value) => !/^-+$/.test(value));
const day = fc.integer({ min: -900, max: 0 }).map((days) => addDays('2027-01-08', days));
const mark = fc.constantFrom('.', ',');
const valuesOf = (table) =>
  table
    .all()
    .map((row) =>
      JSON.stringify({ ...row, id: '' }, Object.keys({ ...row, ...row.foreign }).sort()),
    )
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
  const categoryId = fc.constantFrom('food', 'other');
  const none = fc.constant(null);
  const abroad = fc.record({
    currency: fc.constantFrom('EUR', 'JPY'),
    amountMinor: fc.integer({ min: 5_00, max: 9000_00 }),
    rate: fc.constantFrom('1.085', '0.0067', '12'),
  });
  const amount = fc.oneof(
    fc.record({ amountMinor: fc.integer({ min: 1, max: 10_000_000_00 }) }),
    abroad.map((foreign) => ({ amountMinor: homeAmount(foreign), foreign })),
  );

  test.each([
    ['expenses', { categoryId, billId: none }],
    ['refunds', { categoryId, expenseId: none }],
    ['incomes', { regularIncomeId: none }],
  ])('%s import back to the same values', (name, fields) => {
    const parts = fc.tuple(fc.record({ date: day, note, ...fields }), amount);
    expectRoundTrip(
      name,
      exportExpenses,
      parts.map(([row, paid]) => ({ ...row, ...paid })),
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
      .tuple(reading, day, fc.constantFrom('00:00', '23:59'), note)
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
    const mostly = (arbitrary) => fc.oneof({ arbitrary, weight: 4 }, cell);
    const figure = mostly(fc.integer({ min: 40, max: 160 }));
    const header = fc.constantFrom('Date,Amount,Category,Note', 'Date,Sleep (min),SYS,DIA', '');
    const reached = { refusal: 0, expenses: 0, vitals: 0 };
    fc.assert(
      fc.property(
        header,
        fc.array(fc.tuple(mostly(day), figure, figure, figure)),
        fc.nat(),
        (first, rows, choice) => {
          const file = [first, ...rows].join('\n');
          const answers = {};
          let step;
          try {
            while ((step = review(file, { answers })).question) {
              const { topic, options } = step.question;
              answers[topic] = options[choice % options.length].value;
            }
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            return void reached.refusal++;
          }
          if (step.next === 'columns') return;
          // This checks every record against its schema.
          const { records, leftOut } = imported(file, { answers });
          const { expenses, refunds, incomes, vitals } = records;
          expect(
            expenses.size + refunds.size + incomes.size + vitals.size + leftOut.length,
          ).toBeGreaterThan(0);
          if (expenses.size > 0) reached.expenses++;
          if (vitals.size > 0) reached.vitals++;
        },
      ),
      { ...SEEDED, numRuns: 300 },
    );
    expect(Object.entries(reached).filter(([, count]) => count < 20)).toEqual([]);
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
    ['cannot be read as text', new Uint8Array(Buffer.from('Date,Amount', 'utf16le'))],
    ['Row 2 has a quotation mark', 'Date,Note,Amount\n2027-01-04,"Tea,5\n2027-01-05,Bus,3'],
    ['more than 250,000 rows', `Date,Amount\n${'2027-01-04,5\n'.repeat(250_001)}`],
    ['unpacks to over 100 MB', zipListing(101 * 2 ** 20)],
    ['damaged', zipListing(3)],
    ['damaged', zipOf({ 'a.csv': 'Date,Amount' }).slice(0, 40)],
    ['several CSV files', zipOf({ 'a.csv': 'a', 'b.csv': 'b' })],
  ])('a refusal says “%s”', (message, file) => {
    expect(() => review(file)).toThrow(message);
  });
});

describe('character sets', () => {
  const table = 'Date,Amount,Note\n2027-01-04,£5,Café';
  const calendar =
    'BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nDTSTART:20270111\r\nSUMMARY:Ca\r\n fé\r\nEND:VEVENT\r\nEND:VCALENDAR';

  test.each([
    ['Windows-1252', (content) => Buffer.from(content, 'latin1')],
    ['UTF-16', (content) => Buffer.from(`\uFEFF${content}`, 'utf16le')],
    ['big-endian UTF-16', (content) => Buffer.from(`\uFEFF${content}`, 'utf16le').swap16()],
    ['Windows-1252 in a ZIP', (content, name) => zipOf({ [name]: Buffer.from(content, 'latin1') })],
  ])('%s is read', (_, save) => {
    expect(imported(save(table, 'a.csv')).rows.expenses).toMatchObject([
      { amountMinor: 5_00, note: 'Café' },
    ]);
    expect(imported(save(calendar, 'a.ics')).rows.plannerItems).toMatchObject([{ title: 'Café' }]);
  });

  test('the user can choose another', () => {
    const file = Buffer.from('Date,Amount,Note\n2027-01-04,5,Ve\xE8e\xF8e', 'latin1');
    expect(imported(file, { encoding: 'windows-1250' }).rows.expenses[0].note).toBe('Večeře');
  });

  test.each(['\r\n ', '\n\t'])('a calendar’s fold %j may divide a letter', (fold) => {
    const file = Buffer.from(`\xEF\xBB\xBF${calendar.replace('é', `\xC3${fold}\xA9`)}`, 'latin1');
    expect(imported(file).rows.plannerItems[0].title).toBe('Café');
  });
});
