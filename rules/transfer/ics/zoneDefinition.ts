import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import { compareText, earlier, makeDay, yearOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  END_OF_DAY,
  fromMinuteNumber,
  type LocalTime,
  START_OF_DAY,
  toMinuteNumber,
} from '@/rules/time/localTime';
import { isKnownZone, offsetAt } from '@/rules/time/zones';
import { expandRule } from './expandRule';
import { type Component, propertiesOf, textOf } from './parse';
import { readRule, type Rule } from './rule';
import { readOffset, readTime } from './values';
import { zonesAtOffset } from './zoneNames';

/** The clocks by which a file's times are read. */
export interface FileZone {
  toInstant(time: LocalTime): number;
  toLocal(instant: number): LocalTime;
  /** A zone that this phone knows, whose clocks are the same throughout these years. */
  nameFor(firstYear: number, lastYear: number): string | undefined;
}

/** When clocks go from one offset to another. Offsets are in minutes. */
interface Observance {
  from: number;
  to: number;
  start: LocalTime;
  dates: LocalTime[];
  rule: Rule | null;
}

/** `at` is in minutes since 1970, UTC. */
type ClockChange = Pick<Observance, 'from' | 'to'> & { at: number };

/** Known zones to try first: the one that the name suggests, then those the user lives in. */
export interface ZoneHints {
  named: string | undefined;
  nearby: string[];
}

function readObservance(component: Component): Observance | null {
  const to = readOffset(textOf(component, 'tzoffsetto'));
  // "Since for ever" is the year 1601 to Outlook, and the year 1 to some others.
  const start = readTime(textOf(component, 'dtstart').replace(/^0\d{3}/, '1601'));
  if (to === null || !start) return null;
  const ruleText = textOf(component, 'rrule');
  const rule = ruleText ? readRule(ruleText, start) : null;
  if (ruleText && rule?.frequency !== 'YEARLY') return null;
  const dates = propertiesOf(component, 'rdate')
    .flatMap(({ value }) => value.split(','))
    .flatMap((text) => readTime(text)?.time ?? []);
  const from = readOffset(textOf(component, 'tzoffsetfrom')) ?? to;
  return { from, to, start: start.time, dates: [start.time, ...dates], rule };
}

function changesOf({ from, to, start, dates, rule }: Observance, year: number): ClockChange[] {
  const times = dates.filter((time) => yearOf(time) === year);
  if (rule) {
    const first = atClock(makeDay(year, 1, 1), START_OF_DAY);
    const end = atClock(makeDay(year, 12, 31), END_OF_DAY);
    const until = rule.until ? addMinutes(earlier(rule.until.time, end), DAY_MINUTES) : end;
    times.push(...[...expandRule(rule, start, first, earlier(end, until))].flat());
  }
  return times.map((time) => ({ at: toMinuteNumber(time) - from, from, to }));
}

class DefinedZone implements FileZone {
  private readonly changes = new Map<number, ClockChange[]>();
  private readonly openingOffsets = new Map<number, number>();
  private readonly agreements = new Map<string, boolean>();

  /** Observances come earliest first. */
  constructor(
    private readonly observances: Observance[],
    private readonly hints: ZoneHints,
  ) {}

  toInstant(time: LocalTime): number {
    const shown = toMinuteNumber(time);
    // A time that the clocks skip or repeat is read by the offset from before they changed.
    const change = this.changesIn(yearOf(time)).findLast(
      ({ at, from, to }) => at + Math.max(from, to) <= shown,
    );
    return (shown - (change?.to ?? this.openingOffset(yearOf(time)))) * MINUTE_MS;
  }

  toLocal(instant: number): LocalTime {
    const minute = instant / MINUTE_MS;
    return fromMinuteNumber(minute + this.offsetAt(minute));
  }

  nameFor(firstYear: number, lastYear: number): string | undefined {
    const { named, nearby } = this.hints;
    const years = Array.from({ length: lastYear - firstYear + 1 }, (_, i) => firstYear + i);
    // Outlook defines only the rules of the day; the named zone knows earlier and later ones too.
    if (named && years.some((year) => this.agrees(named, year))) return named;
    const offsets = this.changesIn(firstYear).map(({ to }) => to);
    const standard = Math.min(this.openingOffset(firstYear), ...offsets);
    return [...nearby, ...zonesAtOffset(standard)].find(
      (zone) => isKnownZone(zone) && years.every((year) => this.agrees(zone, year)),
    );
  }

  private changesIn(year: number): ClockChange[] {
    if (!this.changes.has(year)) {
      const changes = this.observances.flatMap((observance) => changesOf(observance, year));
      changes.sort((a, b) => a.at - b.at);
      this.changes.set(year, changes);
    }
    return this.changes.get(year)!;
  }

  private openingOffset(year: number): number {
    const first = this.observances[0]!;
    let offset = this.openingOffsets.get(year);
    for (let past = year - 1; offset === undefined && past >= yearOf(first.start); past--)
      offset = this.changesIn(past).at(-1)?.to;
    offset ??= first.from;
    this.openingOffsets.set(year, offset);
    return offset;
  }

  private offsetAt(minute: number): number {
    const year = yearOf(fromMinuteNumber(minute));
    return this.changesIn(year).findLast(({ at }) => at <= minute)?.to ?? this.openingOffset(year);
  }

  private agrees(zone: string, year: number): boolean {
    const key = `${year} ${zone}`;
    if (!this.agreements.has(key)) {
      const agrees = [1, 4, 7, 10]
        .map((month) => toMinuteNumber(atClock(makeDay(year, month, 15), START_OF_DAY)))
        .concat(this.changesIn(year).flatMap(({ at }) => [at - 1, at]))
        .every((at) => offsetAt(at * MINUTE_MS, zone) === this.offsetAt(at) * MINUTE_MS);
      this.agreements.set(key, agrees);
    }
    return this.agreements.get(key)!;
  }
}

/** The zone that a VTIMEZONE defines, unless any part of it is unreadable. */
export function definedZone(definition: Component, hints: ZoneHints): FileZone | null {
  const observances = definition.children.flatMap((child) => readObservance(child) ?? []);
  if (observances.length === 0 || observances.length < definition.children.length) return null;
  observances.sort((a, b) => compareText(a.start, b.start));
  return new DefinedZone(observances, hints);
}

export function fixedZone(offset: number, hints: ZoneHints): FileZone {
  const always = { from: offset, to: offset, start: fromMinuteNumber(0), dates: [], rule: null };
  return new DefinedZone([always], hints);
}
