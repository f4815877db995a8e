import { DAY_MINUTES } from '@/constants/durations';
import { type Clock, clockToMinutes } from '@/rules/time/localTime';

/** A time that moves less than this across midnight stays in its night, and not in its day. */
const NIGHT_MINUTES = 8 * 60;

/** How far a dose moves when its time changes: 20:00 to 00:00 is four hours later. */
export function shiftMinutes(from: Clock, to: Clock): number {
  const withinDay = clockToMinutes(to) - clockToMinutes(from);
  const overMidnight = withinDay - Math.sign(withinDay) * DAY_MINUTES;
  return Math.abs(overMidnight) < NIGHT_MINUTES ? overMidnight : withinDay;
}

function distance([from, to]: [Clock, Clock]): number {
  return Math.abs(shiftMinutes(from, to));
}

/** Keeps the order of the doses, in which the last of a day can become the first of the next. */
function pairInOrder(removed: Clock[], added: Clock[]): [Clock, Clock][] {
  const cost = (pairs: [Clock, Clock][]): number =>
    pairs.reduce((sum, pair) => sum + distance(pair) ** 2, 0);
  return [0, 1, -1]
    .map((turn) =>
      removed.map((from, i): [Clock, Clock] => [from, added.at((i + turn) % added.length)!]),
    )
    .reduce((best, pairs) => (cost(pairs) < cost(best) ? pairs : best));
}

/** What each old time of day became: in order if as many were added as taken off, else the nearest. */
export function pairTimes(before: Clock[], after: Clock[]): Map<Clock, Clock> {
  const pairs = new Map(before.filter((time) => after.includes(time)).map((time) => [time, time]));
  const removed = before.filter((time) => !pairs.has(time));
  const added = after.filter((time) => !pairs.has(time));
  const candidates =
    removed.length === added.length
      ? pairInOrder(removed, added)
      : removed
          .flatMap((from) => added.map((to): [Clock, Clock] => [from, to]))
          .sort((a, b) => distance(a) - distance(b));
  const free = new Set(added);
  for (const [from, to] of candidates) {
    if (!pairs.has(from) && free.delete(to)) pairs.set(from, to);
  }
  return pairs;
}
