import { NEVER_FALLS } from '@/rules/recurrence/draft';
import { Refusal } from '@/rules/refusal';
import type { Steps } from '@/rules/steps';
import { type Day, earlier, LAST_DAY, later, makeDay, yearOf } from '@/rules/time/days';
import { atClock, dayOf, END_OF_DAY, LAST_TIME, type LocalTime } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { type Stamp, timeIn, UTC } from './clocks';
import { type Changes, type Entry, isDone } from './entry';
import { listDates, removeDates } from './listDates';
import { propertiesOf } from './parse';
import { patternsOf } from './patterns';
import { readRule, type Rule } from './rule';
import { monthEndHorizon, once, type Run, runBetween, runsOfPatterns } from './runs';

/** An entry whose rules are being read. */
export interface Repeat {
  entry: Entry;
  start: Stamp;
  today: Day;
  changes: Changes;
}

/** Runs in the clock time of the file, and the zone in which those that repeat are held. */
export interface Schedule {
  runs: Run[];
  zone?: string;
}

const NO_SUCH_REPEAT = 'Daykeep has no repeat like this one';
const NO_SUCH_ZONE = 'This phone has no time zone like this one';

function rulesOf({ entry, start, changes }: Repeat, name: 'rrule' | 'exrule'): Rule[] {
  const texts = new Set(propertiesOf(entry.component, name).map(({ value }) => value));
  const rules = [...texts].flatMap((text) => readRule(text, start) ?? []);
  if (rules.length < texts.size)
    changes.add('Its repeat rule cannot be read, so it comes in without that rule.');
  return rules;
}

function untilOf({ until }: Rule, { entry: { clocks }, start }: Repeat): LocalTime {
  if (!until || dayOf(until.time) >= LAST_DAY) return LAST_TIME;
  if (start.isDate || until.isDate) return atClock(clocks.dayMeant(until), END_OF_DAY);
  return timeIn(start.zone ?? clocks.phone, { ...until, zone: until.isUtc ? UTC : null });
}

function* listed(rules: Rule[], repeat: Repeat, cause: string): Steps<Schedule> {
  const { start, today, changes } = repeat;
  const found = new Set<LocalTime>();
  let whole = true;
  for (const rule of rules) {
    const listing = yield* listDates(rule, start.time, untilOf(rule, repeat), today);
    for (const time of listing.times) found.add(time);
    whole &&= listing.whole;
  }
  const times = [...found].sort();
  for (const rule of rulesOf(repeat, 'exrule'))
    yield* removeDates(found, rule, start.time, untilOf(rule, repeat));
  const [first, last] = [times[0]!, times.at(-1)!].map((time) => formatDay(dayOf(time), 'short'));
  changes.add(
    whole
      ? `${cause}, so each of its dates comes in as a separate item.`
      : `${cause}, so its dates from ${first} to ${last} come in as separate items. The rest are left out.`,
  );
  return { runs: times.filter((time) => found.has(time)).map(once) };
}

function continuesAfter(runs: Run[], day: Day): boolean {
  return runs.some((run) => runBetween(run, atClock(day, END_OF_DAY), LAST_TIME).length > 0);
}

/** Zones that agree until next year go on agreeing, for no later change is known yet. */
function lastYearToCompare(runs: Run[], { start, today }: Repeat): number {
  let year = yearOf(start.time);
  if (continuesAfter(runs, today)) return Math.max(year, yearOf(today) + 1);
  while (continuesAfter(runs, earlier(makeDay(year, 12, 31), today))) year++;
  return year;
}

/** What an entry's rules give: repeats where those are exact and `mayRepeat`, else single dates. */
export function* scheduleOf(repeat: Repeat, mayRepeat: boolean): Steps<Schedule> {
  const { entry, start, today, changes } = repeat;
  const rules = rulesOf(repeat, 'rrule');
  const [rule] = rules;
  if (rule && isDone(entry)) changes.add('It is completed, so it no longer repeats.');
  if (!rule || isDone(entry)) return { runs: [once(start.time)] };
  if (rules.every((each) => dayOf(untilOf(each, repeat)) < dayOf(start.time)))
    throw new Refusal(NEVER_FALLS);

  const isPlain = mayRepeat && rules.length === 1 && !entry.component.properties.has('exrule');
  const patterns = isPlain && patternsOf(rule, start.time);
  if (!patterns) return yield* listed(rules, repeat, NO_SUCH_REPEAT);
  const until = later(untilOf(rule, repeat), start.time);
  const runs = runsOfPatterns(patterns, { start: start.time, until, count: rule.count }, today);
  const zone = start.zone?.nameFor(yearOf(start.time), lastYearToCompare(runs, repeat));
  if (start.zone && !zone) return yield* listed(rules, repeat, NO_SUCH_ZONE);

  if (runs.filter((run) => run.recurrence).length > 1)
    changes.add(
      `${NO_SUCH_REPEAT}, so it comes in as ${countOf(runs.length, 'item')} with the same dates.`,
    );
  const horizon = monthEndHorizon(today);
  const skipping = runs.filter((run) => run.exceptDays.length > 0);
  if (continuesAfter(skipping, horizon))
    changes.add(`It skips months that lack its day, as in the file, until ${yearOf(horizon)}.`);
  return { runs, zone };
}
