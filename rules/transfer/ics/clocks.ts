import { addDays, type Day } from '@/rules/time/days';
import { clockOf, dayOf, END_OF_DAY, type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import { toInstant, toLocalTime } from '@/rules/time/zones';
import { type Component, propertiesOf, type Property, textOf } from './parse';
import { readOffset, readTime, type WrittenTime } from './values';
import { definedZone, type FileZone, fixedZone } from './zoneDefinition';
import { ianaZone, labelledZone } from './zoneNames';

/** A date or time of a file. Without a zone it is the same on the clock everywhere. */
export interface Stamp extends WrittenTime {
  zone: FileZone | null;
  /** Tells the user that the zone is a guess. */
  doubt?: string;
  /** What follows the slash of a period. */
  periodEnd?: string;
}

type ZoneReading = Pick<Stamp, 'zone' | 'doubt'>;

function knownZone(name: string): FileZone {
  return {
    toInstant: (time) => toInstant(time, name),
    toLocal: (instant) => toLocalTime(instant, name),
    nameFor: () => name,
  };
}

export const UTC = knownZone('UTC');

/** What the clocks of `zone` show at a stamp. */
export function timeIn(zone: FileZone, stamp: Stamp): LocalTime {
  if (!stamp.zone || stamp.zone === zone) return stamp.time;
  return zone.toLocal(stamp.zone.toInstant(stamp.time));
}

function isEdgeOfDay(time: LocalTime): boolean {
  return clockOf(time) === START_OF_DAY || clockOf(time) === END_OF_DAY;
}

function namesZone({ properties }: Component): boolean {
  return ['dtstart', 'due'].some((name) => properties.get(name)?.[0]?.params.tzid);
}

/** Reads the times of one calendar by its own zones. */
export class CalendarClocks {
  readonly phone: FileZone;
  /** The zone that the calendar says it is kept in. */
  private readonly home: FileZone | null = null;
  private readonly nearby: string[];
  private readonly definitions = new Map<string, Component>();
  private readonly readings = new Map<string, ZoneReading>();

  constructor(calendar: Component, phoneZone: string) {
    const stated = textOf(calendar, 'x-wr-timezone');
    const home = ianaZone(stated) ?? labelledZone(stated);
    this.phone = knownZone(phoneZone);
    this.nearby = home ? [home, phoneZone] : [phoneZone];
    for (const child of calendar.children) {
      if (child.name === 'vtimezone') this.definitions.set(textOf(child, 'tzid'), child);
    }
    this.home = home ? knownZone(home) : this.impliedZone(calendar);
  }

  /** Each value of a property; null for one that is no date. */
  stamps({ value, params }: Property): (Stamp | null)[] {
    // A zone's name that holds a colon but lacks its quotes spills over into the value.
    const spilt = params.tzid ? /^(.*):(\d{8}.*)$/.exec(value) : null;
    const name = spilt ? `${params.tzid}:${spilt[1]}` : params.tzid;
    return (spilt?.[2] ?? value)
      .split(',')
      .filter((text) => text.trim())
      .map((text) => {
        const [start = '', periodEnd] = text.split('/');
        const written = readTime(start);
        if (!written) return null;
        const isDate = params.value?.toUpperCase() === 'DATE' && written.time.endsWith('T00:00');
        return { ...this.place(isDate ? { ...written, isDate } : written, name), periodEnd };
      });
  }

  stamp(component: Component, name: string): Stamp | null {
    const property = component.properties.get(name)?.[0];
    return (property && this.stamps(property)[0]) ?? null;
  }

  /** The day that a stamp means for something all-day. Exchange writes its own midnight in UTC. */
  dayMeant({ time, isUtc }: WrittenTime): Day {
    if (!isUtc || isEdgeOfDay(time)) return dayOf(time);
    const edge = [this.home, ...[...this.definitions.keys()].map((name) => this.read(name).zone)]
      .flatMap((zone) => zone?.toLocal(UTC.toInstant(time)) ?? [])
      .find(isEdgeOfDay);
    if (edge) return dayOf(edge);
    // Somebody's midnight, or the minute before it: the nearest is the one meant.
    return addDays(dayOf(time), Number(clockOf(time) > '12:00') - Number(time.endsWith('9')));
  }

  /** A file's only zone, if no event names it, can only be meant for the times without one. */
  private impliedZone({ children }: Component): FileZone | null {
    const [only, ...others] = [...this.definitions.values()].flatMap((each) =>
      propertiesOf(each, 'tzid'),
    );
    if (!only || others.length > 0 || children.some(namesZone)) return null;
    return this.read(only.value).zone;
  }

  private place(written: WrittenTime, zoneName?: string): Stamp {
    if (written.isDate) return { ...written, zone: null };
    if (written.isUtc) return { ...written, zone: UTC };
    return { ...written, ...(zoneName ? this.read(zoneName) : { zone: this.home }) };
  }

  private read(name: string): ZoneReading {
    if (!this.readings.has(name))
      this.readings.set(name, this.resolve(name.replaceAll('\\', '').trim()));
    return this.readings.get(name)!;
  }

  private resolve(name: string): ZoneReading {
    const iana = ianaZone(name);
    // Google has written `Europe/lisbon` and defined it as another zone, so only exact names win.
    if (iana && name.endsWith(iana)) return { zone: knownZone(iana) };
    const hints = { named: iana ?? labelledZone(name), nearby: this.nearby };
    const definition = this.definitions.get(name);
    const defined = definition && definedZone(definition, hints);
    if (defined) return { zone: defined };
    if (hints.named) return { zone: knownZone(hints.named) };
    const unknown = `The file does not explain its time zone, “${name}”,`;
    const [, offset, rest] = /^\(?(?:UTC|GMT)? ?([+-]\d[\d:.]*)\)?(.*)/i.exec(name) ?? [];
    if (offset) {
      const doubt = rest ? `${unknown} so it is read as UTC${offset} all year.` : undefined;
      return { zone: fixedZone(readOffset(offset)!, hints), doubt };
    }
    const standIn = this.home ? 'the calendar’s own zone is used' : 'its time is kept as written';
    return { zone: this.home, doubt: `${unknown} so ${standIn}.` };
  }
}
