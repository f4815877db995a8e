import { isZonePlace } from '@/rules/planner/zoneChoices';
import type { Phrase } from './phrase';

const ZONE_NAME =
  /^ (?:utc|gmt|bst|ces?t|[ecmp][sd]?t|ist|aest|(?:eastern|central|mountain|pacific|uk) time)\b/;
const PLACE_TIME = /^ ([a-z]+(?: [a-z]+)?) time\b/;

function opensWithZone(words: string): boolean {
  const place = PLACE_TIME.exec(words)?.[1];
  return ZONE_NAME.test(words) || (!!place && isZonePlace(place));
}

/** "3pm Berlin time" must not pass for 3pm where the phone is. */
export function inOwnZoneOnly({ pattern, read }: Phrase): Phrase {
  return {
    pattern,
    read(groups, setting) {
      const reading = read(groups, setting);
      return reading && 'times' in reading && opensWithZone(setting.after)
        ? { doubt: 'A time in another zone is not read. Give it in your own.' }
        : reading;
    },
  };
}
