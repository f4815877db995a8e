// Windows's zones by standard offset, each with the zone that Unicode's CLDR gives for it.
import WINDOWS_ZONES from '@/constants/windowsZones.json';
import ZONES_BY_COUNTRY from '@/constants/zonesByCountry.json';
import { cityOf } from '@/rules/planner/zoneChoices';
import { isKnownZone } from '@/rules/time/zones';
import { readOffset } from './values';

const ZONES = Object.values(ZONES_BY_COUNTRY).flat();
const BY_NAME = new Map(ZONES.map((zone) => [zone.toLowerCase(), zone]));
const BY_CITY = new Map(ZONES.map((zone) => [cityOf(zone).toLowerCase(), zone]));

const SHORT_NAMES: [RegExp, string][] = [
  [/^(z|utc?|gmt|coordinated universal time|tzone:\/\/microsoft\/utc)$/, 'UTC'],
  [/^(e[sd]t|est5edt)$/, 'America/New_York'],
  [/^cst6cdt$/, 'America/Chicago'],
  [/^(mdt|mst7mdt)$/, 'America/Denver'],
  [/^(p[sd]t|pst8pdt)$/, 'America/Los_Angeles'],
  [/^wes?t$/, 'Europe/Lisbon'],
  [/^ces?t$/, 'Europe/Berlin'],
  [/^ees?t$/, 'Europe/Athens'],
];

const BY_WINDOWS_NAME = new Map(
  Object.values(WINDOWS_ZONES)
    .flatMap((zones) => Object.entries<string>(zones))
    .map(([name, zone]) => [name.toLowerCase(), zone]),
);

const BY_OFFSET = new Map(
  Object.entries(WINDOWS_ZONES).map(([offset, zones]) => [
    readOffset(offset),
    Object.values<string>(zones),
  ]),
);

/** The zone of an IANA name, also behind a prefix such as `/mozilla.org/20050126_1/`. */
export function ianaZone(name: string): string | undefined {
  const path = name.replaceAll(' ', '_').split('/');
  if (path.length < 2) return undefined;
  return [path.slice(-3).join('/'), path.slice(-2).join('/')]
    .map((tail) => BY_NAME.get(tail.toLowerCase()) ?? tail)
    .find(isKnownZone);
}

/** The zone of a Windows name, or of a label such as "(UTC+01:00) Amsterdam, Berlin". */
export function labelledZone(name: string): string | undefined {
  // iOS may not know old names such as US/Eastern.
  const label = name.toLowerCase().replace(/^(\((utc|gmt)[^)]*\)\s*|us\/|etc\/)/, '');
  const region = label.replace(/( (standard|daylight|summer))?( time)?( \(us.*| \d+)?$/, '');
  return [
    SHORT_NAMES.find(([pattern]) => pattern.test(label))?.[1],
    BY_WINDOWS_NAME.get(label),
    BY_WINDOWS_NAME.get(`${region} standard time`),
    ...label.split(/[,/:;]/).map((city) => BY_CITY.get(city.trim())),
  ].find((zone) => zone && isKnownZone(zone));
}

/** One zone for each set of clock rules in use at a standard offset, given in minutes. */
export function zonesAtOffset(minutes: number): string[] {
  return BY_OFFSET.get(minutes) ?? [];
}
