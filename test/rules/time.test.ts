import { format } from 'date-fns/format';
import fc from 'fast-check';
import {
  addDays,
  dayInMonth,
  eachDay,
  fromDayNumber,
  isDay,
  startOfWeek,
  toDayNumber,
  weekdayAt,
} from '@/rules/time/days';
import { addMinutes, minutesBetween } from '@/rules/time/localTime';
import { formatClock, formatDay, formatDayAs, formatNearDay } from '@/rules/time/wording';
import { convertZone, isKnownZone, toInstant, toLocalTime } from '@/rules/time/zones';

const ZONES = [
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'America/Santiago',
];

test('day numbers agree with the calendar', () => {
  fc.assert(
    fc.property(fc.integer({ min: -300_000, max: 2_900_000 }), (number) => {
      const date = new Date(number * 86_400_000);
      const day = date.toISOString().slice(0, 10);
      expect([fromDayNumber(number), toDayNumber(day), weekdayAt(number)]).toEqual([
        day,
        number,
        date.getUTCDay(),
      ]);
    }),
    { numRuns: 2000 },
  );
});

test('only real days are days', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-04-31', '2027-13-01', '2027-1-8', '0202-01-08'].filter(
      isDay,
    ),
  ).toEqual(['2028-02-29']);
});

test('day arithmetic crosses months, years and changes of the clocks', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
  expect(addMinutes('2026-12-31T23:50', 15)).toBe('2027-01-01T00:05');
  expect(minutesBetween('2027-03-28T01:00', '2027-03-28T04:00')).toBe(180);
  expect([startOfWeek('2027-01-03', 1), startOfWeek('2027-01-03', 0)]).toEqual([
    '2026-12-28',
    '2027-01-03',
  ]);
  expect(dayInMonth('2027-02', 31)).toBe('2027-02-28');
});

test('local times agree with Intl and lead back to their instant', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES),
      fc.integer({ min: 26_000_000, max: 34_000_000 }),
      (timeZone, minute) => {
        const instant = minute * 60_000;
        const local = toLocalTime(instant, timeZone);
        expect(local).toBe(
          new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16).replace(' ', 'T'),
        );
        expect(toLocalTime(toInstant(local, timeZone), timeZone)).toBe(local);
      },
    ),
  );
});

test('a skipped time moves on with the clocks, and a doubled one is the first', () => {
  expect(toLocalTime(toInstant('2027-03-28T02:30', 'Europe/Berlin'), 'Europe/Berlin')).toBe(
    '2027-03-28T03:30',
  );
  expect(toInstant('2027-10-31T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T00:30Z'));
});

test('15:00 in Berlin is 09:00 in New York on 10 March and 10:00 on 17 March', () => {
  const inNewYork = (time) => convertZone(time, 'Europe/Berlin', 'America/New_York');
  expect([inNewYork('2027-03-10T15:00'), inNewYork('2027-03-17T15:00')]).toEqual([
    '2027-03-10T09:00',
    '2027-03-17T10:00',
  ]);
});

test('an unknown zone is recognised as unknown', () => {
  expect([isKnownZone('Asia/Calcutta'), isKnownZone('Mars/Olympus')]).toEqual([true, false]);
});

test('days and times are written the way people say them', () => {
  expect(formatDay('2027-01-08', 'medium', '2027-06-01')).toBe('Fri 8 Jan');
  expect(formatDay('2026-12-31', 'short', '2027-01-01')).toBe('31 Dec 2026');
  expect(formatNearDay('2027-01-07', '2027-01-08')).toBe('Yesterday');
  expect(['00:05', '12:00', '17:30'].map((clock) => formatClock(clock, false))).toEqual([
    '12:05\u00A0am',
    '12:00\u00A0pm',
    '5:30\u00A0pm',
  ]);
});

test('days are written as date-fns writes them', () => {
  const pattern = 'EEEEE EEEE EEE d do MMMMM MMMM MMM yyyy';
  const days = eachDay('2028-01-01', '2028-12-31');
  expect(days.map((day) => formatDayAs(day, pattern))).toEqual(
    days.map((day) => format(new Date(`${day}T12:00`), pattern)),
  );
});
