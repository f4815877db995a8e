import { DAY_MINUTES } from '@/constants/durations';
import { todayAgenda } from '@/rules/agenda/today';
import { groupBy } from '@/rules/groupBy';
import { addDays, later } from '@/rules/time/days';
import { addMinutes, clockOf, clockToMinutes, dayOf } from '@/rules/time/localTime';
import { fallsOn } from './actions';
import { expectLines, isDone, isOpen, lineOf } from './view';

const SAME_NIGHT_MINUTES = 8 * 60;

/** What a repeating reminder's step promises when one of its times of day moves. */
export function movedDoses({ name, id, rows, draft, fields }, from, to, { view, memory, reached }) {
  const { now, seen } = view;
  const { kind, count, until } = draft.recurrence;
  const inDay = clockToMinutes(to) - clockToMinutes(from);
  const overMidnight = inDay - Math.sign(inDay) * DAY_MINUTES;
  const crosses = Math.abs(overMidnight) < SAME_NIGHT_MINUTES;
  // Other repeats name their days, and a dose cannot leave them.
  const shift = crosses && kind === 'daily' ? overMidnight : inDay;

  // A dose that stayed behind at an earlier move stands in for one at the form's time.
  const standsFor = {};
  const usualTimes = rows.map(({ at }) => memory[name].standsFor?.[at] ?? at);
  const expected = rows.map((row, i) => {
    const moves = clockOf(usualTimes[i]) === from;
    const usual = moves ? addMinutes(usualTimes[i], shift) : usualTimes[i];
    const isSettled = row.at <= now.local && (!isOpen(row) || !fields.active);
    const isOfThisRepeat = fallsOn(draft.recurrence, draft.day, dayOf(usualTimes[i]));
    if (usual !== row.at && usual > now.local && !isSettled && isOfThisRepeat)
      return { ...row, at: usual };
    standsFor[row.at] = usual;
    return row;
  });

  function expectEachDoseOnce({ after }) {
    const found = after.of(name).rows;
    // The new time may come up for a dose that was never shown, as in a pause or before the start.
    const newcomers = found.filter(({ at }) => {
      const old = addMinutes(at, -shift);
      const wasOutside =
        old <= now.local || old < later(draft.day, rows[0]?.at ?? '') || dayOf(old) > until;
      return at > now.local && clockOf(at) === to && wasOutside && !usualTimes.includes(old);
    });
    // Doses can change places at the end of a course, whose length is checked by itself.
    const courseEnd = count && expected.findLast(isOpen)?.at;
    const lastDay = addDays(courseEnd || until || seen.to, -1);
    const compared = (all) => all.filter(({ at }) => at <= now.local || at < lastDay).map(lineOf);
    // Two doses that meet at one time become one, which keeps what was recorded.
    const merged = [...groupBy(expected, ({ at }) => at).values()].map(
      (met) => met.find((row) => !isOpen(row)) ?? met[0],
    );
    expectLines(compared(found), compared(merged), newcomers.map(lineOf));
  }

  const overdue = ({ records }) =>
    todayAgenda(records, now)
      .overdue.filter((entry) => entry.occurrence.id === id && isOpen(entry))
      .map(({ start }) => start)
      .filter((start) => start in standsFor);

  // There are two right answers for a dose in the hours that a flight west repeats, and for a first
  // dose that would move to the evening before the start.
  const leavesStart = shift < 0 && shift !== inDay && `${draft.day}T${to}` > now.local;
  const unsureUntil =
    leavesStart || reached > now.local
      ? addDays(later(reached, draft.day), 2)
      : (memory[name].unsureUntil ?? '');

  return {
    remembers: { standsFor, unsureUntil },
    promises: {
      'a new time loses no tick': ({ after }) =>
        expectLines(
          ...[after.of(name).rows, rows].map((all) =>
            all.filter(isDone).map((row) => `ticked ${row.recordedAt}`),
          ),
        ),
      'a new time leaves an overdue row on Today': ({ before, after }) =>
        expectLines(overdue(after), overdue(before), overdue(after)),
      ...(now.local >= unsureUntil && {
        'a new time applies from the next dose, and none is lost or doubled': expectEachDoseOnce,
      }),
    },
  };
}
