import { sampleRecords } from '@/dev/sample/records';
import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { buildRecords } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import { aBill, aHabit, anExpense, anItem, aReminder, at } from '../../support/builders';
import { aLabSummary, aPressure } from '../../support/healthBuilders';
import { aChecklist, aDocument, aNote } from '../../support/notesAndDocuments';

/** As long as a title may be. */
export const long = (start, length = 120) =>
  `${start} that was agreed with the neighbours last autumn, and everything else that must be remembered before the holidays begin`
    .slice(0, length)
    .trim();

const anEvent = (title, fields = {}) =>
  anItem({ type: 'event', title, start: '2027-01-08T15:00', end: '2027-01-08T16:00', ...fields });

/** The sample records, with the longest titles, the largest amount and every state of a row. */
export function demandingRecords() {
  const sample = sampleRecords(at());
  const amountMinor = MAX_AMOUNT_MINOR;
  const added = {
    plannerItems: [
      anItem({ title: long('Errand'), start: '2027-01-06T10:00' }),
      anItem({ title: long('Chore'), start: null }),
      anEvent(long('Meeting'), {
        start: '2027-01-08T15:15',
        recurrence: repeating('daily'),
        alerts: [10],
        notes: long('Plan'),
      }),
      anEvent(long('Fair'), { allDay: true, start: '2027-01-08T00:00', end: null }),
      ...['Call', 'Visit', 'Delivery', 'Lesson'].map((title) => anEvent(title)),
    ],
    reminders: [
      aReminder({ title: long('Dose'), note: long('Advice'), at: '2027-01-05T13:00' }),
      aReminder({ title: 'Hay fever spray', active: false }),
    ],
    habits: [
      aHabit({ name: long('Walk', 60), createdAt: '2025-06-01', reminderTime: '21:00', order: -1 }),
      aHabit({ name: long('Swim', 60), archived: true }),
    ],
    categories: [
      { id: 'works', name: long('Works', 40), color: '#1559C2', order: -1, monthlyLimitMinor: 100 },
    ],
    expenses: [
      anExpense({
        note: long('Roof'),
        categoryId: 'works',
        amountMinor,
        foreign: { currency: 'CHF', amountMinor: amountMinor / 1.25, rate: '1.25' },
      }),
    ],
    bills: [
      aBill({ name: long('Loan'), amountMinor, nextDue: '2027-01-05', categoryId: 'works' }),
      aBill({ name: 'Newspaper', active: false }),
    ],
    vitals: [aPressure(260, 160, { at: '2027-01-08T12:00', pulse: 180, context: long('Run', 60) })],
    labSummaries: [
      aLabSummary({
        title: long('Test'),
        summary: long('Result'),
        results: [{ name: 'LDL', value: 2.6, unit: 'mmol/L' }],
      }),
    ],
    notes: [
      aNote({ title: long('Letter'), body: long('Reply'), pinned: true }),
      aChecklist([long('Gift'), '+Stamps'], { title: long('List'), pinned: true }),
    ],
    documents: [aDocument()],
  };
  return buildRecords({ ...sample, device: { unbackedSince: '2026-11-01' } }, (name) =>
    sample[name].add(added[name] ?? []),
  );
}
