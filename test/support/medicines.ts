import { toReminderDraft } from '@/rules/reminders/draft';
import { aReminder } from './builders';

/** One tablet at 08:00 and at 20:00, from the morning of the tests' day. */
export const aMedicine = (fields = {}) =>
  aReminder({
    title: 'White tablets',
    at: '2027-01-08T08:00',
    times: ['08:00', '20:00'],
    dose: { quantity: 1, unit: 'tablet' },
    ...fields,
  });

export const aStock = (quantity) => ({
  changes: [{ kind: 'count', day: '2027-01-01', quantity }],
  noticeDays: 7,
});

export const aMedicineDraft = (fields = {}) => ({
  ...toReminderDraft(aMedicine()),
  noticeDays: 'count' in fields ? 7 : undefined,
  ...fields,
});
