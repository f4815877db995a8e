import { FIRST_CATEGORIES } from '@/rules/money/schema';
import { newItem } from '@/rules/planner/newItem';
import { firstRecords, recordsFrom } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import { momentAt } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';

export const ZONE = 'Europe/Berlin';
/** A Friday. */
export const NOW = '2027-01-08T13:50';

let lastId = 0;
export const newId = () => `id-${++lastId}`;

export const at = (local = NOW, zone = ZONE) => momentAt(toInstant(local, zone), zone);

export const contextAt = (local = NOW, zone = ZONE) => ({ now: at(local, zone), newId });

/** A new install's records with these rows added. */
export function recordsWith({ settings = {}, device = {}, ...rows } = {}) {
  const first = firstRecords({ currencySymbol: '$', weekStart: 1 });
  const records = recordsFrom(
    { ...first.settings, ...settings },
    { categories: FIRST_CATEGORIES, ...rows },
  );
  return { ...records, device };
}

export const anItem = (fields = {}) =>
  newItem(
    { type: 'task', title: 'Pick up parcel', start: '2027-01-08T17:30', ...fields },
    contextAt('2026-01-01T00:00'),
  );

export const aReminder = (fields = {}) => ({
  id: newId(),
  title: 'Tablets',
  note: '',
  at: '2027-01-08T17:00',
  recurrence: repeating('daily'),
  sound: 'chime',
  snoozeMinutes: 10,
  active: true,
  notificationIds: [],
  lastFiredAt: null,
  ...fields,
});

export const aHabit = (fields = {}) => ({
  id: newId(),
  name: 'Stretch',
  color: '#4A2FE0',
  schedule: repeating('daily'),
  reminderTime: null,
  archived: false,
  createdAt: '2027-01-03',
  ...fields,
});

export const anExpense = (fields = {}) => ({
  id: newId(),
  amountMinor: 1250,
  categoryId: 'food',
  date: '2027-01-08',
  note: 'Lunch',
  billId: null,
  ...fields,
});

export const aBill = (fields = {}) => ({
  id: newId(),
  kind: 'bill',
  name: 'Internet',
  amountMinor: 3999,
  cycle: 'monthly',
  nextDue: '2027-01-11',
  remindDaysBefore: 1,
  active: true,
  ...fields,
});
