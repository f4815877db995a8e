import { repeating } from '@/rules/recurrence/schema';
import { aBill, aHabit, anExpense, anItem, recordsWith } from './builders';
import { aPressure, aReading } from './healthBuilders';
import { aMedicine, aStock } from './medicines';
import { anIncome, aRefund } from './moneyBuilders';
import { aDocument } from './notesAndDocuments';

export const SUNDAY = '2027-01-10T19:00';

const january = (date) => `2027-01-${`${date}`.padStart(2, '0')}`;

export const aTaskOn = (date, title, fields = {}) =>
  anItem({ title, start: `${january(date)}T00:00`, allDay: true, ...fields });

const checks = (habitId, dates) =>
  dates.map((date) => ({ habitId, date: january(date), done: true }));

const taken = (clock, dates) =>
  dates
    .map((date) => `${january(date)}T${clock}`)
    .map((slot) => ({ ownerId: 'tablets', slot, at: slot, state: 'done', quantity: 1 }));

/** 4 to 10 January with every module in use, and something just outside it on each side. */
export const aFullWeek = (settings = {}) =>
  recordsWith({
    settings,
    plannerItems: [
      aTaskOn(3, 'Take the tree down'),
      aTaskOn(4, 'Post the parcel', { done: true, doneAt: '2027-01-04T10:00' }),
      anItem({ title: 'Oil the gate', start: null, done: true, doneAt: '2027-01-06T10:00' }),
      aTaskOn(7, 'Return library books'),
      aTaskOn(9, 'Call the insurer'),
      aTaskOn(14, 'Send the tax return'),
      aTaskOn(18, 'Book the train'),
      anItem({
        type: 'event',
        title: 'Walk',
        start: '2027-01-04T07:00',
        recurrence: repeating('daily'),
      }),
    ],
    habits: [aHabit({ id: 'read', name: 'Read' }), aHabit({ id: 'stretch', name: 'Stretch' })],
    habitChecks: [...checks('read', [4, 5, 7, 8, 9, 10]), ...checks('stretch', [4, 6, 8, 10])],
    reminders: [aMedicine({ id: 'tablets', at: '2027-01-04T08:00', stock: aStock(32) })],
    occurrenceMarks: [
      ...taken('08:00', [4, 5, 6, 7, 8, 9, 10]),
      ...taken('20:00', [4, 5, 7, 8, 9]),
    ],
    expenses: [
      anExpense({ date: '2027-01-03', amountMinor: 24300, note: 'Boots' }),
      anExpense({ date: '2027-01-04', amountMinor: 20000, note: 'Groceries' }),
      anExpense({ date: '2027-01-10', amountMinor: 2200 }),
    ],
    refunds: [aRefund()],
    incomes: [anIncome()],
    vitals: [
      aPressure(160, 100, { at: '2027-01-03T23:59' }),
      aPressure(124, 78),
      aPressure(128, 82, { at: '2027-01-10T08:00' }),
      aReading('sleep', 7, 'h'),
      aReading('sleep', 7.5, 'h', { at: '2027-01-09T07:00' }),
    ],
    bills: [
      aBill(),
      aBill({
        kind: 'membership',
        name: 'Film club',
        amountMinor: 900,
        nextDue: '2027-01-18',
        cancelBy: { day: '2027-01-16', freeTrial: true },
      }),
    ],
    documents: [aDocument({ name: 'Passport.pdf', expiry: { on: '2027-01-17', noticeDays: 0 } })],
  });
