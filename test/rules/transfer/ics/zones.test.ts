import WINDOWS_ZONES from '@/constants/windowsZones.json';
import { isKnownZone } from '@/rules/time/zones';
import { event, zone } from '@/test/support/calendarFiles';
import { importing, reasons, shown, starts } from '@/test/support/calendarTransfer';

const NEW_YORK = [
  ['-0500', '0200', 'BYMONTH=11;BYDAY=1SU'],
  ['-0400', '0200', 'BYMONTH=3;BYDAY=2SU'],
];
const ACROSS_THE_CHANGE = ['2027-03-08T14:00', '2027-03-15T13:00'];

const twoMondays = (name) =>
  event(`DTSTART${name && `;TZID=${name}`}:20270308T090000`, 'RRULE:FREQ=WEEKLY;COUNT=2');

test.each([
  'America/New_York',
  'america/new_york',
  'US/Eastern',
  '/mozilla.org/20050126_1/America/New_York',
  '/freeassociation.sourceforge.net/Tzfile/America/New_York',
  'Eastern Standard Time',
  '"(UTC-05:00) Eastern Time (US & Canada)"',
  '(UTC-05:00) Eastern Time (US & Canada)',
  '"Toronto, Ottawa"',
])('%s is known without a definition', (name) => {
  const plan = importing(twoMondays(name));
  expect(starts(plan, 'UTC')).toEqual(ACROSS_THE_CHANGE);
  expect(plan.adjusted).toEqual([]);
});

test('every Windows name leads to a zone', () => {
  const zones = Object.values(WINDOWS_ZONES).flatMap(Object.values);
  expect(zones.filter((name) => !isKnownZone(name))).toEqual([]);
});

test.each(['Customized Time Zone', 'Greenwich Standard Time', 'Europe/lisbon'])(
  'the file’s own definition of %s is matched to a real zone',
  (name) => {
    const plan = importing(twoMondays(name), zone(name, ...NEW_YORK).replace('1601', '0001'));
    expect(plan.items).toMatchObject([{ zone: 'America/New_York' }]);
    expect(starts(plan, 'UTC')).toEqual(ACROSS_THE_CHANGE);
  },
);

test('a repeat older than the rules that Outlook defines still repeats', () => {
  const name = 'Eastern Standard Time';
  const plan = importing(
    zone(name, ...NEW_YORK),
    event(`DTSTART;TZID=${name}:20040105T090000`, 'RRULE:FREQ=WEEKLY'),
  );
  expect(plan).toMatchObject({ items: [{ zone: 'America/New_York' }], adjusted: [] });
});

test('a night shift keeps its end when the clocks change during the first', () => {
  const { items } = importing(
    event(
      'DTSTART;TZID=Europe/Berlin:20270327T220000',
      'DTEND;TZID=Europe/Berlin:20270328T060000',
      'RRULE:FREQ=WEEKLY',
    ),
  );
  expect(items[0].end).toBe('2027-03-28T06:00');
});

test('a zone like no other gives single dates at the right times', () => {
  const island = zone(
    'Island',
    ['+0115', '0300', 'BYMONTH=9;BYDAY=1SU'],
    ['+0215', '0200', 'BYMONTH=3;BYMONTHDAY=10'],
  );
  const plan = importing(island, twoMondays('Island'));
  expect(starts(plan, 'UTC')).toEqual(['2027-03-08T07:45', '2027-03-15T06:45']);
  expect(reasons(plan.adjusted)).toMatch(/no time zone like this one/);
});

test('an unexplained zone is reported', () => {
  const plan = importing(twoMondays('Atlantis'));
  expect(starts(plan)).toEqual(['2027-03-08T09:00', '2027-03-15T09:00']);
  expect(reasons(plan.adjusted)).toMatch(/“Atlantis”.*as written/);
});

test.each(['X-WR-TIMEZONE:America/New_York', zone('Office', ...NEW_YORK)])(
  'a time without a zone is in the calendar’s own (%#)',
  (own) => {
    expect(starts(importing(own, twoMondays('')), 'UTC')).toEqual(ACROSS_THE_CHANGE);
  },
);

test('a repeat in UTC does not follow the phone’s summer time', () => {
  const plan = importing(event('DTSTART:20270322T230000Z', 'RRULE:FREQ=WEEKLY;COUNT=2'));
  expect(starts(plan)).toEqual(['2027-03-23T00:00', '2027-03-30T01:00']);
});

test('a flight starts in one zone and ends in another', () => {
  const { records } = importing(
    event(
      'DTSTART;TZID=Asia/Tokyo:20270310T170000',
      'DTEND;TZID=America/Los_Angeles:20270310T100000',
    ),
  );
  expect(shown(records, '2027-03-10', '2027-03-10', 'UTC')).toMatchObject([
    { start: '2027-03-10T08:00', end: '2027-03-10T18:00' },
  ]);
});

test('both passes of the hour that repeats in autumn are kept apart', () => {
  const plan = importing(event('DTSTART:20271031T003000Z'), event('DTSTART:20271031T013000Z'));
  expect(starts(plan, 'UTC')).toEqual(['2027-10-31T00:30', '2027-10-31T01:30']);
});
