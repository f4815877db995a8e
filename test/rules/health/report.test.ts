import fc from 'fast-check';
import { withMedicines } from '@/dev/sample/medicines';
import { usualYears } from '@/dev/sample/records';
import { entriesIn, firstChoice, hasContent, reportPeriod } from '@/rules/health/report/contents';
import { writeReport } from '@/rules/health/report/report';
import { finish } from '@/rules/steps';
import { aReminder, at, NOW, recordsWith } from '../../support/builders';
import { aLabSummary, aPressure, aReading, nightsAndNaps } from '../../support/healthBuilders';

const CHOICE = firstChoice('2027-01-08');
const TABLET = { quantity: 1, unit: 'tablet' };
const EVERYTHING = reportPeriod('all', '2027-01-08');

const write = (records, choice = {}, conventions = {}) =>
  finish(
    writeReport(
      records,
      { ...CHOICE, ...choice },
      { decimalMark: '.', clock24: true, weekStart: 1, ...conventions },
      at(),
    ),
  );

const read = (...asked) =>
  write(...asked)
    .html.replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test('only the chosen parts of the chosen period are included', () => {
  const records = recordsWith({
    vitals: [
      aPressure(124, 79),
      aPressure(141, 91, { at: '2026-12-09T23:59' }),
      aReading('weight', 72.5, 'kg'),
    ],
    labSummaries: [aLabSummary(), aLabSummary({ title: 'Old scan', date: '2026-01-01' })],
    reminders: [aReminder({ title: 'Private matter', at: '2027-01-01T08:00' })],
  });
  const text = read(records, { leftOut: ['weight'] });
  expect(text).toMatch(/10 Dec 2026 – 8 Jan 2027.*Not medical advice.*124 \/ 79.*HbA1c 5.4%/);
  expect(text).not.toMatch(/141|Weight|Old scan|Private matter/);
});

test('a changed dose has a summary line and a section for each title', () => {
  const reminder = aReminder({
    title: 'Ramipril 10 mg',
    at: '2027-01-04T08:00',
    pastTitles: [{ title: 'Ramipril 5 mg', lastSlot: '2027-01-06T08:00' }],
  });
  const text = read(recordsWith({ reminders: [reminder] }), { reminderIds: [reminder.id] });
  expect(text).toContain('Ramipril 5 mg 4 Jan 2027 6 Jan 2027 3 0 0 3 Ramipril 10 mg 7 Jan 2027');
  expect(text).toMatch(/Ramipril 5 mg Reminder, due 3 times.*Ramipril 10 mg Reminder, due 2 times/);
});

test('an unanswered time reads "not recorded", and one still to come is left out', () => {
  const reminder = aReminder({ at: '2027-01-05T20:00' });
  const occurrenceMarks = [
    { ownerId: reminder.id, slot: '2027-01-05T20:00', state: 'done', at: '2027-01-06T00:06' },
    { ownerId: reminder.id, slot: '2027-01-06T20:00', state: 'skipped', at: '2027-01-06T20:01' },
  ];
  const text = read(recordsWith({ reminders: [reminder], occurrenceMarks }), {
    reminderIds: [reminder.id],
    period: EVERYTHING,
  });
  expect(text).toContain('due 3 times: 1 done, 1 skipped, 1 not recorded');
  expect(text).toMatch(
    /5 Jan 2027 20:00 done, recorded as 6 Jan 00:06 .* 20:00 skipped Thu 7 Jan 2027 20:00 not recorded $/,
  );
});

test('a reading is listed as it was entered, and as it is charted', () => {
  const records = recordsWith({
    vitals: [aReading('sugar', 5.5, 'mmol/L', { context: 'fasting' })],
    settings: { chartUnits: { sugar: 'mg/dL' } },
  });
  expect(read(records, {}, { decimalMark: ',', clock24: false })).toContain(
    '7:40 am 5,5 mmol/L (99 mg/dL) fasting',
  );
});

test('"Everything" starts at the first entry', () => {
  const records = recordsWith({
    vitals: [aPressure()],
    labSummaries: [aLabSummary({ date: '2020-03-04' })],
  });
  expect(write(records, { period: EVERYTHING }).name).toBe(
    'Health report 2020-03-04 to 2027-01-08',
  );
});

test('a long report is summed up by month unless every entry is asked for', () => {
  const records = usualYears(1, at());
  const rows = (tables) =>
    write(records, { period: EVERYTHING, tables }).html.match(/<tr>/g).length;
  expect(rows()).toBeLessThan(80);
  expect(rows('entries')).toBeGreaterThan(records.vitals.size);
});

test('there is nothing to report when the dates are backwards or the only part is left out', () => {
  const reminder = aReminder({ at: '2027-01-01T08:00' });
  const records = recordsWith({ vitals: [aPressure()], reminders: [reminder] });
  const ready = (choice) => hasContent(entriesIn(records, choice.period, NOW), choice);
  expect(ready(CHOICE)).toBe(true);
  expect(ready({ ...CHOICE, leftOut: ['bp'] })).toBe(false);
  expect(
    ready({
      ...CHOICE,
      reminderIds: [reminder.id],
      period: { from: '2027-01-08', to: '2027-01-02' },
    }),
  ).toBe(false);
});

test('whatever the user wrote adds no markup', () => {
  function signsWith(text) {
    const reminder = aReminder({ title: text, at: '2027-01-07T08:00' });
    const records = recordsWith({
      vitals: [aPressure(120, 80, { context: text })],
      labSummaries: [
        aLabSummary({
          title: text,
          summary: text,
          documentId: 'scan',
          results: [{ name: `a${text}`, value: text, unit: text }],
        }),
      ],
      documents: [{ id: 'scan', name: text }],
      reminders: [reminder, { ...reminder, id: 'medicine', dose: TABLET }],
    });
    return write(records, { name: text, reminderIds: [reminder.id] }).html.replace(/[^<>"']/g, '');
  }
  const texts = fc.string({ unit: fc.constantFrom('<b>', '</td>', '<', '"', "'", '&', 'LDL < 3') });
  fc.assert(
    fc.property(texts, (text) => signsWith(text) === signsWith('plain')),
    { seed: 6, numRuns: 30 },
  );
});

test('it opens with current medicines, averages and the latest results', () => {
  const medicine = aReminder({ title: 'Ramipril', at: '2027-01-05T08:00', dose: TABLET });
  const ldl = (date, value) =>
    aLabSummary({ date, results: [{ name: 'LDL', value, unit: 'mmol/L' }] });
  const records = recordsWith({
    reminders: [medicine],
    occurrenceMarks: [{ ownerId: medicine.id, slot: medicine.at, state: 'done', at: medicine.at }],
    vitals: nightsAndNaps(),
    labSummaries: [ldl('2026-03-01', 3.1), ldl('2026-10-01', 2.6)],
  });
  expect(read(records)).toMatch(
    /Ramipril 1 tablet Daily · 08:00 1 of 4 \(25%\) Averages.*7 days\) 8 h .*LDL 1 Oct 2026 2.6 mmol\/L 3.1/,
  );
  expect(read(records, { leftOut: [medicine.id, 'results'] })).not.toMatch(/Ramipril|LDL/);
});

test('a falling taper falls, as one medicine or as a reminder for each step', () => {
  const steps = [3, 2, 1].map((quantity) => ({ quantity, days: 2 }));
  const dose = { ...TABLET, taper: { from: '2027-01-03', steps } };
  expect(read(recordsWith({ reminders: [aReminder({ at: '2027-01-03T08:00', dose })] }))).toMatch(
    /3 tablets 3 Jan 2027 4 Jan.*2 tablets 5 Jan 2027 6 Jan.*1 tablet 7 Jan 2027 8 Jan/,
  );
  const reminders = [30, 20, 10].map((mg, i) =>
    aReminder({ title: `${mg} mg`, at: `2027-01-0${i + 1}T08:00` }),
  );
  const text = read(recordsWith({ reminders }), { reminderIds: reminders.map(({ id }) => id) });
  expect(text.match(/\d0(?= mg)/g).join(' ')).toBe('30 20 10 30 30 20 20 10 10');
});

test.each(['entries', 'months'])('no table of %s averages sugar across contexts', (tables) => {
  const vitals = [100, 108, 180, 196].map((value) =>
    aReading('sugar', value, 'mg/dL', { context: value < 150 ? 'fasting' : 'after meal' }),
  );
  const text = read(recordsWith({ vitals }), { tables });
  expect(text).toMatch(/Fasting, mg\/dL 100 104 108 .*After meal, mg\/dL 180 188 196/);
  expect(text).not.toContain('146');
});

test('a medicine taken as needed is never "due"', () => {
  const text = read(withMedicines(recordsWith(), at()));
  expect(text).toMatch(/Pain relief As needed, taken 3 times Date Time Pain relief .* 1 tablet/);
});
