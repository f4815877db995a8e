import fc from 'fast-check';
import { todayAgenda } from '@/rules/agenda/today';
import { Refusal } from '@/rules/refusal';
import { planCalendarImport } from '@/rules/transfer/ics/import';
import { Interview } from '@/rules/transfer/questions';
import { at, contextAt, recordsWith } from '@/test/support/builders';
import { alarm, calendar, event, todo, zone } from '@/test/support/calendarFiles';
import { importFiles, importing, reasons, starts } from '@/test/support/calendarTransfer';

const START = 'DTSTART:20270310T190000';
const ALL_DAY = 'DTSTART;VALUE=DATE:20270310';

describe('times', () => {
  test.each([
    [[START, 'DTEND:20270310T203000'], '2027-03-10T20:30', false],
    [[START, 'DTEND:20270310T240000'], '2027-03-11T00:00', false],
    [[START, 'DURATION:P1DT2H'], '2027-03-11T21:00', false],
    [[START, 'DTEND:20270310T190000'], null, false],
    [['DTSTART:2027-03-10T19:00:00'], null, false],
    [[ALL_DAY, 'DTEND;VALUE=DATE:20270311'], null, true],
    [[ALL_DAY, 'DTEND;VALUE=DATE:20270310'], null, true],
    [['DTSTART:20270310', 'DTEND:20270313'], '2027-03-12T23:59', true],
    [[ALL_DAY, 'DURATION:P1W'], '2027-03-16T23:59', true],
    [
      ['DTSTART:20270309T230000Z', 'DTEND:20270310T230000Z', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
      null,
      true,
    ],
  ])('%j ends at %s', (lines, end, allDay) => {
    const start = `2027-03-10T${allDay ? '00' : '19'}:00`;
    expect(importing(event(...lines))).toMatchObject({
      items: [{ type: 'event', start, end, allDay }],
      adjusted: [],
    });
  });

  test('an end before the start is dropped, and the event kept', () => {
    const { items, adjusted } = importing(event(START, 'DTEND:20270310T180000'));
    expect(items).toMatchObject([{ end: null }]);
    expect(adjusted).toEqual([
      { about: 'Choir · 10 Mar 2027', reason: expect.stringMatching(/ends before it starts/) },
    ]);
  });

  test('past events and past repeats of a to-do stay out of Today', () => {
    const { records } = importing(
      event('DTSTART:20270107T100000'),
      todo('DUE;VALUE=DATE:20260105', 'RRULE:FREQ=WEEKLY'),
    );
    expect(todayAgenda(records, at())).toMatchObject({ overdue: [], schedule: [] });
  });
});

describe('words', () => {
  test('a missing or very long title loses nothing', () => {
    const long = '🎻'.repeat(130);
    const { items, adjusted } = importing(
      event(START, 'SUMMARY:'),
      event(START, `SUMMARY:${long}`),
    );
    expect(items).toMatchObject([
      { title: 'Untitled' },
      { title: `${'🎻'.repeat(119)}…`, notes: long },
    ]);
    expect(adjusted).toHaveLength(2);
  });

  test('the place is kept, and description and link become plain notes', () => {
    const { items } = importing(
      event(
        START,
        'SUMMARY;LANGUAGE=fr:Répé\r\n tition\\, salle 2',
        'LOCATION:Town hall',
        'DESCRIPTION:<b>Bring</b> tea &amp; <a href="https://example.org/a">score</a><br>1 < 2',
        'URL:https://example.org',
      ),
    );
    expect(items[0].place).toBe('Town hall');
    expect(items[0].title).toBe('Répétition, salle 2');
    expect(items[0].notes).toBe(
      'Bring tea & score (https://example.org/a)\n1 < 2\n\nhttps://example.org',
    );
  });
});

test('to-dos become tasks, with or without a date', () => {
  const plan = importing(
    todo('DUE;VALUE=DATE:20270201'),
    todo(),
    todo('COMPLETED:20270102T100000Z'),
    todo('STATUS:COMPLETED'),
  );
  expect(plan.items).toMatchObject([
    { type: 'task', allDay: true, done: false },
    { start: null, done: false },
    { start: null, done: true, doneAt: '2027-01-02T11:00' },
    { done: true },
  ]);
  expect(starts(plan, 'Pacific/Honolulu')).toEqual(['2027-02-01']);
});

test.each([
  [START, ['TRIGGER:-P1W'], [10_080], /^$/],
  [START, ['TRIGGER;RELATED=END:-PT90M'], [30], /^$/],
  [START, ['TRIGGER;VALUE=DATE-TIME:20270310T160000Z'], [120], /^$/],
  [START, ['TRIGGER:-PT30M', 'REPEAT:2', 'DURATION:PT10M'], [10, 20, 30], /^$/],
  [START, ['TRIGGER;VALUE=DATE-TIME:19760401T005545Z', 'ACTION:NONE'], [], /^$/],
  [ALL_DAY, ['TRIGGER:-PT15H'], [1440], /^$/],
  [ALL_DAY, ['TRIGGER:PT12H'], [0], /ring at 09:00/],
  [ALL_DAY, ['TRIGGER:-P0DT7H0M0S'], [1440], /ring at 09:00/],
  [START, ['TRIGGER:PT5M'], [0], /moved to the start/],
  [START, ['TRIGGER:-P6W'], [40_320], /four weeks/],
  [START, ['TRIGGER:soon'], [], /cannot be read/],
])('%s with the alarm %j', (start, lines, alerts, remark) => {
  const { items, adjusted } = importing(event(start, 'DURATION:PT1H', alarm(...lines)));
  expect(items[0].alerts).toEqual(alerts);
  expect(reasons(adjusted)).toMatch(remark);
});

describe('importing again', () => {
  const file = calendar(
    event('UID:a', 'DTSTART:20270310T190000Z'),
    event('UID:b', START, 'RRULE:FREQ=MONTHLY;BYMONTHDAY=10,20'),
    event('UID:', 'SUMMARY:Coffee', START),
    event('UID:', 'SUMMARY:Coffee', START),
  );
  const { items, records } = importFiles([file]);

  test('adds nothing, even in another zone, while twins in one file stay two', () => {
    expect(items).toHaveLength(5);
    const again = importFiles([file], records, contextAt('2028-05-01T10:00', 'Asia/Tokyo'));
    expect(again).toMatchObject({ items: [], alreadyHere: 4, leftOut: [] });
  });

  test('adds nothing when a site makes up new UIDs', () => {
    expect(importFiles([file.replace(/UID:\b/g, 'UID:new-')], records).items).toEqual([]);
  });

  test('takes an event that has changed, and says so', () => {
    const again = importFiles([file.replace('T190000Z', 'T200000Z')], records);
    expect(again.alreadyHere).toBe(3);
    expect(reasons(again.adjusted)).toMatch(/replaces the version/);
  });

  test('two calendars that both number their events from 1 do not hide each other', () => {
    const school = importing(event('UID:1', 'SUMMARY:Half term', ALL_DAY)).records;
    expect(importFiles([calendar(event('UID:1', START))], school).items).toHaveLength(1);
  });

  test('of several versions the newest comes in, but other events with its UID are kept', () => {
    const later = ['UID:a', 'DTSTART:20270311T190000'];
    const files = [calendar(event(...later, 'SEQUENCE:2')), calendar(event('UID:a', START))];
    expect(starts(importFiles(files))).toEqual(['2027-03-11T19:00']);
    expect(importing(event(...later), event('UID:a', START)).items).toHaveLength(2);
  });
});

describe('damaged and large files', () => {
  test('each thing left out has its reason, and the rest comes in', () => {
    const text = calendar(
      event(START, 'a stray line'),
      event(START, 'STATUS:CANCELLED'),
      event('DTSTART:20270230T100000'),
      event(),
      'BEGIN:VJOURNAL\r\nEND:VJOURNAL',
      event(START),
    );
    const { items, leftOut } = importFiles([text.slice(0, text.lastIndexOf('END:VEVENT'))]);
    expect(items).toHaveLength(1);
    expect(reasons(leftOut)).toMatch(
      /before its end.*journal.*in the middle.*cancelled.*20270230T100000.*no date/s,
    );
  });

  test.each([
    ['bare line feeds', (text) => text.replaceAll('\r\n', '\n')],
    ['empty lines', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['a title above', (text) => `My calendar\n${text}`],
    ['trailing spaces', (text) => text.replaceAll('\r\n', ' \r\n')],
    [
      'lower case',
      (text) => text.replace(/^[A-Z]+|FREQ=\w+|VEVENT/gm, (word) => word.toLowerCase()),
    ],
  ])('a file with %s reads the same', (_, rewrite) => {
    const text = calendar(event('DTSTART;TZID=Europe/London:20270310T190000', 'RRULE:FREQ=WEEKLY'));
    expect(importFiles([rewrite(text)]).items).toEqual(importFiles([text]).items);
  });

  test('what is no calendar, or too large, is refused', () => {
    expect(() => importFiles(['Date,Amount'])).toThrow(/not a calendar/);
    expect(() => importFiles(['BEGIN:VEVENT\n'.repeat(100_001)])).toThrow(/100,000/);
  });

  test('the work pauses all along, and its progress only rises', () => {
    const text = calendar(...Array.from({ length: 2000 }, () => event(START)));
    const progress = [
      0,
      ...planCalendarImport([text], recordsWith(), contextAt(), new Interview({})),
      1,
    ];
    const strides = progress.slice(1).map((value, i) => value - progress[i]);
    expect(strides.filter((stride) => stride < 0 || stride > 0.02)).toEqual([]);
  });

  test('any damage gives valid rows or a refusal', () => {
    const text = calendar(
      zone(
        'Home',
        ['+0100', '0300', 'BYMONTH=10;BYDAY=-1SU'],
        ['+0200', '0200', 'BYMONTH=3;BYDAY=-1SU'],
      ),
      event(
        'UID:a',
        'DTSTART;TZID=Home:20270131T190000',
        'DURATION:PT1H',
        'RRULE:FREQ=MONTHLY;INTERVAL=2;COUNT=5',
        'EXDATE:20270331T170000Z',
        'RDATE;VALUE=PERIOD:20270401T100000Z/PT2H',
        alarm('TRIGGER:-PT5M'),
      ),
      event(
        'UID:a',
        'RECURRENCE-ID;RANGE=THISANDFUTURE:20270531T170000Z',
        'DTSTART:20270601T170000Z',
      ),
    );
    const splice = fc.tuple(
      fc.nat(text.length),
      fc.nat(3),
      fc.constantFrom('', '0', '9', '9999999999', '-', ':', ';', '"', ',', '\n'),
    );
    fc.assert(
      fc.property(fc.array(fc.noBias(splice), { maxLength: 4 }), (splices) => {
        const damaged = splices.reduce(
          (all, [i, cut, added]) => all.slice(0, i) + added + all.slice(i + cut),
          text,
        );
        try {
          return importFiles([damaged]).items.every(({ title }) => title);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          return true;
        }
      }),
    );
  });
});
