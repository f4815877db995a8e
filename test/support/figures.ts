import { agendaBetween, SOURCES } from '@/rules/agenda/agenda';
import { alertTextOf } from '@/rules/alerts/plan';
import { nextDues } from '@/rules/bills/dueDates';
import { runningCost, stillToPay } from '@/rules/bills/overview';
import { paymentHistory } from '@/rules/bills/payments';
import { dayStates } from '@/rules/habits/dayStates';
import { habitStatistics } from '@/rules/habits/statistics';
import { spendingTrend } from '@/rules/money/spending';
import { reminderHistory } from '@/rules/reminders/history';
import { reminderOverview } from '@/rules/reminders/overview';
import { slotsBetween } from '@/rules/reminders/slots';
import { addDays, eachMonth } from '@/rules/time/days';
import { toLocalTime } from '@/rules/time/zones';
import { alertWording } from '@/stores/alerts/wording';

const DAYS_BACK = 150;
const DAYS_AHEAD = 45;
const ALERTS_PER_RECORD = 8;
const DAY_SIGNS = {
  done: 'x',
  extra: '+',
  skipped: 's',
  missed: '!',
  open: 'o',
  spared: '~',
  rest: 'r',
  unscheduled: '.',
};

const line = (...parts) => parts.filter((part) => part || part === 0).join(' ');
const byId = (rows, figure) => Object.fromEntries(rows.map((row) => [row.id, figure(row)]));
/** Leaves the day out when it is that of `other`. */
const beside = (other, time) => (time?.startsWith(other.slice(0, 10)) ? time.slice(11) : time);

function grouped(pairs) {
  const groups = {};
  for (const [name, text] of pairs) (groups[name] ??= []).push(text);
  for (const texts of Object.values(groups)) texts.sort();
  return groups;
}

function agendaRow({ day, start, end, allDay, state, recordedAt, amountMinor }) {
  return line(
    day,
    !allDay && beside(day, start),
    end && `to ${beside(day, end)}`,
    amountMinor,
    state !== 'open' && state,
    beside(day, recordedAt),
  );
}

function reminderFigures(records, { reminder, status, next }, from, now) {
  const ends = reminder.recurrence?.count || reminder.recurrence?.until;
  return {
    // Version 1 wrongly called a reminder finished before its last time was dealt with.
    status: status === 'overdue' || status === 'snoozed' ? 'finished' : status,
    next,
    last: ends
      ? slotsBetween(records, reminder, '2000-01-01T00:00', '2100-01-01T00:00').at(-1)
      : undefined,
    history: reminderHistory(records, reminder, from, now.local).map(({ slot, mark }) =>
      line(slot, mark?.state),
    ),
  };
}

/** An item goes by its time alone, since users never see which record holds an occurrence. */
function wantedAlerts(records, now) {
  const until = addDays(now.today, DAYS_AHEAD);
  const planned = Object.values(SOURCES).flatMap((source) =>
    source.alertTimes(records, now, 2 * DAYS_AHEAD, until).flat(),
  );
  const snoozed = records.snoozes
    .all()
    .map(({ fireAt, ...occurrence }) => ({ occurrence, fireAt: Date.parse(fireAt) }))
    .filter(({ occurrence }) => alertTextOf(records, occurrence, now, alertWording(records)));
  const times = grouped(
    [...planned, ...snoozed]
      .filter(({ fireAt }) => fireAt > now.instant)
      .map(({ occurrence: { source, id }, fireAt }) => [
        source === 'item' ? 'items' : id,
        toLocalTime(fireAt, now.zone),
      ])
      .filter(([, time]) => time < until),
  );
  for (const id of Object.keys(times)) if (id !== 'items') times[id].splice(ALERTS_PER_RECORD);
  return times;
}

/** What the app shows for these records, as plain data that does not depend on how they are kept. */
export function figuresOf(records, now) {
  const { today } = now;
  const [from, to] = [addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD)];
  const figures = {
    agenda: grouped(
      [...agendaBetween(records, from, to, now).values()]
        .flat()
        .filter(({ kind }) => kind !== 'habit')
        .map((entry) => [`${entry.kind} ${entry.title}`, agendaRow(entry)]),
    ),
    reminders: Object.fromEntries(
      reminderOverview(records, now).map((row) => [
        row.reminder.id,
        reminderFigures(records, row, from, now),
      ]),
    ),
    habits: byId(records.habits.all(), (habit) => ({
      ...habitStatistics(records, habit, today),
      days: dayStates(records, habit, from, to, today)
        .map((state) => DAY_SIGNS[state])
        .join(''),
    })),
    bills: byId(records.bills.all(), (bill) => ({
      dues: bill.active ? nextDues(records, bill, 4) : 'paused',
      payments: paymentHistory(records.billPayments, bill.id).map(({ due, paidOn, amountMinor }) =>
        line(due, paidOn, amountMinor),
      ),
    })),
    billCosts: { ...runningCost(records.bills.all()), toPay: stillToPay(records, today) },
    months: spendingTrend(records, eachMonth(from, addDays(today, 400)))
      .filter(({ amountMinor }) => amountMinor > 0)
      .map(({ month, amountMinor, byCategory }) =>
        line(
          month,
          amountMinor,
          ...byCategory.map((share) => `${share.category.name}=${share.amountMinor}`),
        ),
      ),
    alerts: wantedAlerts(records, now),
  };
  return JSON.parse(JSON.stringify(figures));
}
