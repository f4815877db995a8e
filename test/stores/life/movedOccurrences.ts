import { groupBy } from '@/rules/groupBy';
import { addDays, daysBetween, eachDay } from '@/rules/time/days';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { expectLines, isDone, lineOf, without } from './view';

/** Repeats keep to half hours, so an occurrence that was moved alone is known by its odd minute. */
export const ODD_MINUTES = 7;
export const wasMovedAlone = ({ at }) => !at.endsWith('0');

export const fullLine = (row) => `${lineOf(row)} ${row.detail}`;

export function isInScope(scope, chosen, row) {
  return row === chosen || scope === 'all' || (scope === 'following' && row.at > chosen.at);
}

/** Where a row may be once the chosen one has gone to `start`. */
function placesOf(row, start, { chosen, scope, underRepeat }) {
  const days = daysBetween(chosen.at, start);
  const day = addDays(row.at, days);
  // Under Repeat, parts that were on different weekdays all take the new one.
  const newDays = underRepeat
    ? eachDay(addDays(day, -6), addDays(day, 6)).filter(
        (each) => daysBetween(each, start) % 7 === 0,
      )
    : [day];
  const atTimeOf = (time) => newDays.map((each) => `${each}T${clockOf(time)}`);
  if (row === chosen) return [start];
  // It keeps its own time, and also its day unless that is still the repeat's.
  if (wasMovedAlone(row) && scope !== 'one') return [row.at, ...atTimeOf(row.at)];
  return isInScope(scope, chosen, row) ? atTimeOf(days === 0 ? start : row.at) : [row.at];
}

/** Every row is in one of its places, for one of the `starts` that the chosen row may have. */
export function expectMoved({ before, after }, name, starts, move) {
  const { rows } = before.of(name);
  const found = after.of(name).rows.map(fullLine);
  // An endless repeat moves in and out of view at the far end.
  const [lastChecked, lastCertain] = [addDays(before.seen.to, -14), addDays(before.seen.to, -28)];
  const outcomes = starts.map((start) => {
    const choices = rows
      .filter(({ at }) => at < lastChecked)
      .map((row) => placesOf(row, start, move).map((at) => fullLine({ ...row, at })))
      .sort((a, b) => a.length - b.length);
    const spare = groupBy(found, (line) => line);
    return choices.map((lines) => lines.find((line) => spare.get(line)?.pop()) ?? lines[0]);
  });
  const misfits = (lines) =>
    without(lines, found).length +
    without(found, lines).filter((line) => line < lastCertain).length;
  const [best] = outcomes.sort((a, b) => misfits(a) - misfits(b));
  expectLines(
    found,
    best,
    found.filter((line) => line > lastCertain),
  );
}

/** Put off along its own days, a repeat leaves its ticks behind, and loses no other occurrence. */
export function expectTicksLeft({ before, after }, name) {
  const [was, is] = [before.of(name).rows, after.of(name).rows];
  const skips = (rows) => rows.filter(({ state }) => state === 'skipped').length;
  const ticks = (rows) => rows.filter(isDone).map((row) => `${dayOf(row.at)} ${row.recordedAt}`);
  const clocks = (rows) => [...new Set(rows.map(({ at }) => clockOf(at)))];
  // A tick belongs to its day, so it shows at the time of whichever part has moved onto that day.
  expectLines(ticks(is), ticks(was));
  expectLines(clocks(is), [], clocks(was));
  expect(skips(is)).toBe(skips(was));
  if (was.at(-1).at > addDays(before.seen.to, -28)) return;
  expect(is.length).toBeGreaterThanOrEqual(was.length);
  expect(is.length).toBeLessThanOrEqual(was.length + was.filter(isDone).length);
}
