import { MINUTE_MS } from '@/constants/durations';
// From `zone.tab` and `iso3166.tab` of the IANA time zone database, which is in the public domain.
import ZONES_BY_COUNTRY from '@/constants/zonesByCountry.json';
import { filterByQuery } from '@/rules/search/filter';
import { twoDigits } from '@/rules/time/days';
import { isKnownZone, offsetAt } from '@/rules/time/zones';

const MOST_CHOICES = 20;

/** Offered first, and also found by these other names. */
const WELL_KNOWN: Record<string, string> = {
  'America/Los_Angeles': 'USA Pacific Time PST PDT San Francisco Seattle California',
  'America/Denver': 'USA Mountain Time MST MDT',
  'America/Chicago': 'USA Central Time CST CDT Dallas Houston Texas',
  'America/New_York': 'USA Eastern Time EST EDT Washington Boston Miami Atlanta',
  'America/Sao_Paulo': 'Rio de Janeiro Brasilia',
  UTC: 'GMT Coordinated Universal Time',
  'Europe/London': 'UK GMT BST Britain England Scotland Wales',
  'Europe/Berlin': 'Central European Time CET CEST Munich Frankfurt Hamburg',
  'Africa/Johannesburg': 'Cape Town',
  'Asia/Dubai': 'UAE Abu Dhabi',
  'Asia/Kolkata': 'IST New Delhi Mumbai Bengaluru Bangalore Chennai Calcutta',
  'Asia/Shanghai': 'Beijing Shenzhen',
  'Asia/Tokyo': 'JST Osaka',
  'Australia/Sydney': 'AEST AEDT Canberra',
  'Pacific/Auckland': 'NZST NZDT Wellington',
};

interface ZoneChoice {
  zone: string;
  country?: string;
}

const COUNTRIES = new Map(
  Object.entries(ZONES_BY_COUNTRY).flatMap(([country, zones]) =>
    zones.map((zone) => [zone, country] as const),
  ),
);

/** "New York" for `America/New_York`. */
export function cityOf(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Whether a name, in lower case, is that of a zone's city or country. */
export function isZonePlace(name: string): boolean {
  return [...COUNTRIES].some(([zone, country]) =>
    [cityOf(zone), country].some((place) => place.toLowerCase() === name),
  );
}

/** "UTC+5:30", at an instant. */
export function describeOffset(zone: string, instant: number): string {
  const offset = offsetAt(instant, zone) / MINUTE_MS;
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  return `UTC${offset < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${twoDigits(minutes)}` : ''}`;
}

function textOf({ zone, country = '' }: ZoneChoice): string {
  return `${zone} ${cityOf(zone)} ${country} ${WELL_KNOWN[zone] ?? ''}`;
}

/** Every zone, beginning with `first`. */
export function zoneChoices(first: string[]): ZoneChoice[] {
  const zones = new Set([...first, ...Object.keys(WELL_KNOWN), ...COUNTRIES.keys()]);
  return [...zones].map((zone) => ({ zone, country: COUNTRIES.get(zone) }));
}

/** The first few matches that this phone knows; asking it about all of them would be slow. */
export function findZones(choices: ZoneChoice[], query: string): ZoneChoice[] {
  return filterByQuery(choices, query, textOf)
    .slice(0, MOST_CHOICES)
    .filter(({ zone }) => isKnownZone(zone));
}
