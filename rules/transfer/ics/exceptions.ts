import type { Steps } from '@/rules/steps';
import { compareText } from '@/rules/time/days';
import { atClock, type Clock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { type Stamp, timeIn } from './clocks';
import { lengthBetween } from './entry';
import { propertiesOf } from './parse';
import type { Repeat } from './repeats';
import { everHappens, fallsAt, once, type Run } from './runs';
import { type Duration, readDuration, readTime } from './values';

/** The occurrences of one entry, as dates are added to its rule's and taken from them. */
export class OccurrenceSet {
  /** The lengths of added dates that have their own. */
  readonly lengths = new Map<LocalTime, Duration>();
  private readonly repeats: Run[];
  private readonly singles: Set<LocalTime>;
  private readonly timesOfDay: Set<Clock>;
  private readonly removed = new Set<LocalTime>();

  constructor(
    private readonly repeat: Repeat,
    runs: Run[],
  ) {
    this.repeats = runs.filter((run) => run.recurrence);
    this.singles = new Set(runs.filter((run) => !run.recurrence).map((run) => run.start));
    this.timesOfDay = new Set(runs.map((run) => clockOf(run.start)));
  }

  /** Applies the entry's RDATE and EXDATE. */
  *applyListedDates(): Steps<void> {
    for (const stamp of this.stampsOf('rdate')) yield this.add(stamp);
    for (const stamp of this.stampsOf('exdate')) yield this.exclude(stamp);
  }

  /** A stamp in the entry's own clock time. */
  timeOf(stamp: Stamp): LocalTime {
    const { entry, start } = this.repeat;
    if (!start.isDate && !stamp.isDate) return timeIn(start.zone ?? entry.clocks.phone, stamp);
    return atClock(entry.clocks.dayMeant(stamp), clockOf(start.time));
  }

  /** The occurrence that a stamp names. Its hour is stale if the series has since moved. */
  identify(stamp: Stamp): LocalTime {
    const time = this.timeOf(stamp);
    const sameDay = this.onDayOf(time);
    return sameDay.length === 1 ? sameDay[0]! : time;
  }

  includes(time: LocalTime): boolean {
    return this.isGiven(time) && !this.removed.has(time);
  }

  remove(time: LocalTime): void {
    this.removed.add(time);
  }

  runs(): Run[] {
    const removed = [...this.removed];
    return this.repeats
      .map((run) => {
        const days = removed.filter((time) => fallsAt(run, time)).map(dayOf);
        return { ...run, exceptDays: [...new Set([...run.exceptDays, ...days])].sort() };
      })
      .filter(everHappens)
      .concat([...this.singles].filter((time) => !this.removed.has(time)).map(once))
      .sort((a, b) => compareText(a.start, b.start));
  }

  private *stampsOf(name: 'rdate' | 'exdate'): Generator<Stamp> {
    const { entry, changes } = this.repeat;
    for (const property of propertiesOf(entry.component, name)) {
      for (const stamp of entry.clocks.stamps(property)) {
        // Without a zone of its own, it is in that of the start.
        if (stamp) yield stamp.isUtc || property.params.tzid ? stamp : { ...stamp, zone: null };
        else changes.add('One of its added or excluded dates cannot be read, and is ignored.');
      }
    }
  }

  private isGiven(time: LocalTime): boolean {
    return (
      this.singles.has(time) ||
      this.repeats.some((run) => fallsAt(run, time) && !run.exceptDays.includes(dayOf(time)))
    );
  }

  private onDayOf(time: LocalTime): LocalTime[] {
    return [...this.timesOfDay]
      .map((clock) => atClock(dayOf(time), clock))
      .filter((each) => this.isGiven(each));
  }

  private add(stamp: Stamp): void {
    const time = this.timeOf(stamp);
    if (this.isGiven(time)) return;
    this.singles.add(time);
    this.timesOfDay.add(clockOf(time));
    if (!stamp.periodEnd) return;
    const end = readTime(stamp.periodEnd);
    const length = end
      ? lengthBetween(stamp, { ...end, zone: stamp.zone }, this.repeat.entry.clocks)
      : readDuration(stamp.periodEnd);
    if (length) this.lengths.set(time, length);
  }

  private exclude(stamp: Stamp): void {
    const time = this.timeOf(stamp);
    if (stamp.isDate) return this.onDayOf(time).forEach((each) => this.remove(each));
    const meant = this.identify(stamp);
    if (meant !== time && this.includes(meant))
      this.repeat.changes.add(
        'A deleted date is given with another time of day. It is taken as deleted.',
      );
    this.remove(meant);
  }
}
