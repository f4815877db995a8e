import { todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { reminderHistory } from '@/rules/reminders/history';
import { addDays, eachDay } from '@/rules/time/days';
import { userDayOf } from '@/rules/time/moment';
import { fallsOn } from '../actions';
import { expectLines, isOpen, lineOf } from '../view';

const repeatsIn = ({ things }) =>
  things.filter(({ kind, draft }) => kind === 'reminder' && draft.recurrence);

export const checks = {
  'a course has exactly its number of doses'({ after }, { reached }) {
    for (const { name, rows, draft, fields } of repeatsIn(after)) {
      const { count } = draft.recurrence;
      const { dosesBefore, countsFrom = '' } = after.memory[name];
      const doses = rows.filter(({ at }) => at >= countsFrom);
      const total = dosesBefore + doses.length;
      const goesOn = doses.some((row) => isOpen(row) && row.at > reached);
      if ((total > count && goesOn) || (total < count && fields.active))
        throw new Error(
          `${name} has ${total} of ${count}: ${dosesBefore} before it was added, ${doses.map(lineOf).join(', ')}`,
        );
    }
  },

  'the coming days are as the form says'({ after }, { reached }) {
    const days = eachDay(addDays(reached, 2), addDays(reached, 16));
    for (const { rows, draft } of repeatsIn(after).filter(({ fields }) => fields.active)) {
      const { recurrence, day: start, times } = draft;
      const end = recurrence.count ? (rows.findLast(isOpen)?.at ?? '') : after.seen.to;
      const shown = rows.filter(({ at }) => days.includes(at.slice(0, 10)));
      expectLines(
        shown.map(({ at }) => at),
        days
          .filter((day) => fallsOn(recurrence, start, day))
          .flatMap((day) => times.map((time) => `${day}T${time}`))
          .filter((at) => at <= end),
        shown.filter((row) => !isOpen(row)).map(({ at }) => at),
      );
    }
  },

  'the history agrees with the agenda'({ after }) {
    const { records, now, seen } = after;
    const past = (rows) => rows.filter(({ at }) => at <= now.local).map(lineOf);
    for (const { record, rows } of repeatsIn(after)) {
      const history = reminderHistory(records, record, seen.from, now.local);
      expectLines(
        past(history.map(({ slot, mark }) => ({ at: slot, state: mark?.state ?? 'open' }))),
        past(rows),
      );
    }
  },

  'a missed dose leaves Today when it comes round again'({ after }) {
    const { records, now } = after;
    const { overdue } = withoutOvertaken(todayAgenda(records, now), now.local);
    for (const { id, name, rows, draft } of repeatsIn(after)) {
      const on = (day) => rows.filter(({ at }) => userDayOf(at, now) === day);
      const today = on(now.today);
      const reached = today.filter((row) => !isOpen(row) || row.at <= now.local);
      if (reached.length < Math.max(today.length, draft.times.length)) continue;
      // A dose whose time was taken off the reminder never comes round again.
      const { timesChangedAt = '' } = after.memory[name];
      const beside = overdue.filter(
        (entry) =>
          entry.occurrence.id === id &&
          entry.day > timesChangedAt &&
          isOpen(entry) &&
          on(userDayOf(entry.start, now)).length === today.length,
      );
      expectLines(
        beside.map(({ start }) => start),
        [],
      );
    }
  },
};
