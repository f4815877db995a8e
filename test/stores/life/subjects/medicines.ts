import { markOf } from '@/rules/agenda/marks';
import { occurrencesOf } from '@/rules/alerts/alert';
import { allMedicines, amountAt } from '@/rules/medicines/dose';
import { supplyOf } from '@/rules/medicines/stock';
import { repeating } from '@/rules/recurrence/schema';
import { toReminderDraft } from '@/rules/reminders/draft';
import { addDays } from '@/rules/time/days';
import { changeStock, takeAsNeeded } from '@/stores/medicines';
import { deleteReminder, saveReminder, setReminderActive } from '@/stores/reminders';
import { aMedicineDraft } from '../../../support/medicines';
import {
  adding,
  between,
  changing,
  deleting,
  markingActions,
  oneOf,
  pausingActions,
} from '../actions';
import { expectRows, isDone, isOpen, when } from '../view';

export const lives = 5;

export function look({ records, rows, now }) {
  return allMedicines(records).map((record) => {
    const { id, title: name, active } = record;
    const draft = toReminderDraft(record);
    const { day, times, dose, taper, asNeeded, recurrence } = draft;
    const plan = [day, dose.quantity, taper?.length, asNeeded, recurrence.daysOn].join();
    return {
      kind: 'medicine',
      name,
      id,
      record,
      draft,
      fields: { times, plan, active },
      left: supplyOf(records, record, now.today).left,
      rows: rows(name).map((row) => ({
        ...row,
        detail: amountAt(records, record, row.at).quantity,
        alertAt: row.at,
        takenAt: markOf(records, id, row.at)?.filledIn ? row.at : row.recordedAt,
      })),
      pastOf: ({ at }, { local }) => at <= local,
    };
  });
}

export const takenFrom = ({ rows }, { countsFrom, countedAt, unticked = [] }) =>
  rows
    .filter((row) => isDone(row) && row.at >= countsFrom)
    .filter(({ at, takenAt }) => !(unticked.includes(at) && takenAt < countedAt))
    .reduce((sum, { detail }) => sum + detail, 0);

function counted(medicine, quantity, { today, local }) {
  const due = medicine.rows.filter(({ at }) => at <= local);
  const countsFrom = addDays(today, due.some(({ at }) => at > today) ? 0 : -1);
  return {
    countsFrom,
    countedAt: local,
    unticked: due.filter((row) => !isDone(row)).map(({ at }) => at),
    had: quantity + takenFrom(medicine, { countsFrom }),
  };
}

const PLANS = {
  'one a time': {},
  'half a time': { dose: { quantity: 0.5, unit: 'tablet' } },
  'a taper': { taper: [3, 2, 1].map((quantity) => ({ quantity, days: 3 })) },
  'a cycle': { recurrence: repeating('everyNDays', { interval: 5, daysOn: 3 }) },
  'as needed': { asNeeded: true },
};
const anyPlan = oneOf(...Object.keys(PLANS), 'a taper');

const add = adding('medicine', 'Medicine', {
  weight: 8,
  choices: { kind: anyPlan, times: oneOf(['08:00', '20:00'], ['08:00']), count: between(5, 40) },
  plan: (title, { kind, times, count }, { view: { now } }) => ({
    says: `add ${title} as ${kind} at ${times}, with ${count} in stock`,
    run: () =>
      saveReminder(aMedicineDraft({ title, day: now.today, times, count, ...PLANS[kind] })),
    remembers: counted({ rows: [] }, count, now),
  }),
});

export const actions = {
  add,

  changePlan: changing('medicine', {
    weight: 5,
    reschedules: true,
    choices: { kind: anyPlan },
    plan({ id, name, draft, rows }, { kind }, { view: { now } }) {
      const changed = aMedicineDraft({
        title: name,
        day: now.today,
        times: draft.times,
        noticeDays: 7,
        ...PLANS[kind],
      });
      const settled = (all) =>
        all
          .filter((row) => isDone(row) || row.at < now.today)
          .map(({ at, detail }) => [at, detail]);
      return {
        says: `make ${name} ${kind}`,
        run: () => saveReminder(changed, id),
        // Only the right clock tells which of today's doses were still to take.
        needsRightClock: rows.some(({ at }) => at > now.today && at <= now.local),
        promises: {
          'earlier days and what was taken keep their dose': ({ after }) =>
            expect(settled(after.of(name).rows)).toEqual(settled(rows)),
        },
      };
    },
  }),

  changeStock: changing('medicine', {
    weight: 3,
    choices: { kind: oneOf('refill', 'count'), quantity: between(1, 30) },
    plan(medicine, { kind, quantity }, { view: { now, memory } }) {
      const count = memory[medicine.name];
      const adds = kind === 'refill' && count.had >= takenFrom(medicine, count);
      return {
        says: `${kind} ${quantity} of ${medicine.name}`,
        run: () => changeStock(medicine.id, { kind, quantity }),
        remembers: adds ? { had: count.had + quantity } : counted(medicine, quantity, now),
        keepsSnoozes: true,
      };
    },
  }),

  takeAsNeeded: changing('medicine', {
    weight: 4,
    plan: ({ name, record }) =>
      record.asNeeded && {
        says: `take ${name}`,
        run: () => takeAsNeeded(record),
        correctsPast: true,
      },
  }),

  answerSharedAlert: {
    weight: 6,
    plan({ view, phone: { scheduler } }) {
      const alert = scheduler.shown.findLast(({ payload }) => payload.occurrence?.sharedWith);
      if (!alert || view.records.answeredAlerts.get(`done|${alert.id}`)) return undefined;
      const { occurrence } = alert.payload;
      const named = view.things.filter((thing) =>
        occurrencesOf(occurrence).some(({ id }) => id === thing.id),
      );
      const ticked = (row) =>
        row.at === occurrence.slot && isOpen(row) ? { ...row, state: 'done' } : row;
      return {
        says: `press done on the shared alert of ${when(occurrence.slot)}`,
        about: named.map(({ name }) => name),
        run: () =>
          scheduler.press('done', alert).then(
            () => true,
            () => false,
          ),
        correctsPast: true,
        promises: {
          'Done ticks the open doses that the alert named': ({ after }) =>
            named.forEach(({ name, rows }) => expectRows(after.of(name).rows, rows.map(ticked))),
        },
      };
    },
  },

  ...markingActions('medicine', ['done', 'done', 'done', 'skipped']),
  ...pausingActions('medicine', setReminderActive),
  delete: deleting('medicine', ({ id }) => deleteReminder(id)),
};
