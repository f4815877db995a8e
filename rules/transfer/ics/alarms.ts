import { DAY_MINUTES } from '@/constants/durations';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { MAX_ALERT_LEAD_MINUTES } from '@/rules/planner/schema';
import { clockToMinutes, minutesBetween } from '@/rules/time/localTime';
import { timeIn } from './clocks';
import type { Changes, Entry, Timing } from './entry';
import { type Component, keywordOf, propertiesOf, textOf } from './parse';
import { minutesIn, readDuration } from './values';

/** A file counts an all-day alarm from midnight, and Daykeep from the morning. */
export const MORNING_MINUTES = clockToMinutes(MORNING_ALERT);

const MAX_ALERTS = 10;

/** Minutes after the start at which an alarm first rings. */
function triggerOf(alarm: Component, { clocks }: Entry, timing: Timing): number | null {
  const { start, written = timing } = timing;
  const fixed = clocks.stamp(alarm, 'trigger');
  if (fixed) return minutesBetween(start.time, timeIn(start.zone ?? clocks.phone, fixed));
  const [trigger] = propertiesOf(alarm, 'trigger');
  const offset = trigger && readDuration(trigger.value);
  if (!offset) return null;
  const fromEnd = trigger.params.related?.toUpperCase() === 'END';
  return (
    minutesBetween(start.time, written.start.time) +
    minutesIn(offset) +
    (fromEnd ? minutesIn(written.length) : 0)
  );
}

function ringsOf(alarm: Component, first: number): number[] {
  const gap = readDuration(textOf(alarm, 'duration'));
  const repeats = Math.min(Number(textOf(alarm, 'repeat')), MAX_ALERTS);
  if (!gap || !(repeats > 0)) return [first];
  return Array.from({ length: repeats + 1 }, (_, i) => first + i * minutesIn(gap));
}

/** Apple writes a silent alarm where there is none, and a snooze as an alarm of its own. */
function isAlarm(child: Component): boolean {
  return (
    child.name === 'valarm' &&
    keywordOf(child, 'action') !== 'NONE' &&
    !child.properties.has('related-to')
  );
}

/** All-day items alert in the morning, so only the day of the alarm is kept. */
function allDayLead(ring: number, changes: Changes): number {
  const lead = -Math.floor(ring / DAY_MINUTES) * DAY_MINUTES;
  if (ring + lead !== MORNING_MINUTES) changes.movedToMorning = true;
  return lead;
}

function withinLimits(lead: number, changes: Changes): number {
  if (lead < 0) changes.add('An alert after the start is moved to the start.');
  if (lead > MAX_ALERT_LEAD_MINUTES)
    changes.add('An alert more than four weeks ahead is moved to four weeks before.');
  return Math.max(0, Math.min(lead, MAX_ALERT_LEAD_MINUTES));
}

export function alertsOf(entry: Entry, timing: Timing | null, changes: Changes): number[] {
  const leads = new Set<number>();
  for (const alarm of entry.component.children.filter(isAlarm)) {
    const first = timing && triggerOf(alarm, entry, timing);
    if (!timing) changes.add('It has no date, so its alert is left out.');
    else if (first === null) changes.add('An alert that cannot be read is left out.');
    else {
      for (const ring of ringsOf(alarm, first))
        leads.add(withinLimits(timing.start.isDate ? allDayLead(ring, changes) : -ring, changes));
    }
  }
  if (leads.size > MAX_ALERTS) changes.add(`Only its last ${MAX_ALERTS} alerts are kept.`);
  return [...leads].sort((a, b) => a - b).slice(0, MAX_ALERTS);
}
