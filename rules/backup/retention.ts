import { groupBy } from '@/rules/groupBy';
import { daysBetween, earlier, startOfWeek } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';

export const WAY_BACK_DAYS = 30;

export interface SnapshotLabel {
  /**
   * `before` is the state that a restore replaced. `tried` is one too, but of a state that had only
   * just been restored itself.
   */
  kind: 'daily' | 'before' | 'tried';
  /** Counts the days of use. It gives the true order, whatever the clock said. */
  serial: number;
  taken: Moment;
}

const DAYS_KEPT = 7;
const WEEKS_KEPT = 6;
/** A week's last snapshot also stays for this many days of use, however far the clock has jumped. */
const USES_KEPT = 21;

/** Takes the snapshots newest first, of which at least one is daily. */
export function outdatedSnapshots<Snapshot extends SnapshotLabel>(all: Snapshot[]): Snapshot[] {
  const daily = all.filter(({ kind }) => kind === 'daily');
  const usesSince = ({ serial }: Snapshot): number => daily[0]!.serial - serial;
  const weeks = groupBy(daily, ({ taken }) => startOfWeek(taken.today, 1));
  const weekly = [...weeks.values()]
    .map(([last]) => last!)
    .filter((last, i) => i < WEEKS_KEPT || usesSince(last) <= USES_KEPT);
  const kept = [...daily.slice(0, DAYS_KEPT), ...weekly];
  // One day with the clock far ahead must not end a way back, so two days of use have to agree.
  const lastDays = daily.slice(0, 2).map(({ taken }) => taken.today);
  const today = lastDays.reduce(earlier);
  return all.filter((snapshot) =>
    snapshot.kind === 'daily'
      ? !kept.includes(snapshot)
      : Math.max(daysBetween(snapshot.taken.today, today), usesSince(snapshot)) > WAY_BACK_DAYS,
  );
}
