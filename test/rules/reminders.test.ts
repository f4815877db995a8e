import fc from 'fast-check';
import { setOccurrenceState } from '@/rules/agenda/agenda';
import { moveOccurrence } from '@/rules/agenda/move';
import { todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { deleteRecords } from '@/rules/records/references';
import { repeating } from '@/rules/recurrence/schema';
import { addReminder, editReminder, setReminderActive } from '@/rules/reminders/changes';
import { blankReminderDraft, toReminderDraft } from '@/rules/reminders/draft';
import { reminderHistory } from '@/rules/reminders/history';
import { slotsBetween } from '@/rules/reminders/slots';
import { addMinutes, LAST_TIME, minutesToClock } from '@/rules/time/localTime';
import { anItem, at, contextAt, NOW, recordsWith } from '../support/builders';

/** One reminder, and what its owner does with it as time passes. */
function lifeOf(fields, createdAt = NOW) {
  const draft = {
    ...blankReminderDraft(createdAt, 'chime'),
    title: 'Tablets',
    recurrence: repeating('daily'),
    ...fields,
  };
  let records = addReminder(recordsWith(), draft, contextAt(createdAt));
  const { id } = records.reminders.all()[0];
  const reminder = () => records.reminders.get(id);
  const occurrence = (slot) => ({ source: 'reminder', id, slot });
  const rows = (entries) => entries.map(({ start, state }) => `${start} ${state}`);
  return {
    mark: (slot, state = 'done', now = slot) =>
      (records = setOccurrenceState(records, occurrence(slot), state, contextAt(now))),
    edit: (now, changes) =>
      (records = editReminder(
        records,
        id,
        { ...toReminderDraft(reminder()), ...changes },
        contextAt(now),
      )),
    setActive: (now, active) => (records = setReminderActive(records, id, active, at(now))),
    move: (now, slot) =>
      (records = moveOccurrence(records, occurrence(slot), at(now).today, contextAt(now))),
    remove: () => deleteRecords(records, 'reminders', [id]),
    schedule: (now) => rows(todayAgenda(records, at(now)).schedule),
    overdue: (now) => rows(withoutOvertaken(todayAgenda(records, at(now)), now).overdue),
    slots: (limit = 500) => slotsBetween(records, reminder(), '2000-01-01T00:00', LAST_TIME, limit),
    history: (now) =>
      reminderHistory(records, reminder(), '2000-01-01', now).map(
        ({ slot, mark }) => `${slot} ${mark?.state ?? 'not recorded'}`,
      ),
  };
}

const aTime = fc.nat(23).map((hour) => minutesToClock(hour * 60));
const aStep = fc.record({
  wait: fc.nat(900),
  active: fc.boolean(),
  times: fc.option(fc.uniqueArray(aTime, { minLength: 1, maxLength: 3 }), { freq: 2 }),
});

function after(steps, life) {
  let now = NOW;
  for (const { wait, active, times } of steps) {
    now = addMinutes(now, wait);
    if (times) life.edit(now, { times: times.sort() });
    else life.setActive(now, active);
  }
  life.setActive(now, true);
  return life;
}

describe('a new reminder', () => {
  test('08:00 and 20:00 daily, added at 13:50, starts at 20:00', () => {
    const life = lifeOf({ times: ['08:00', '20:00'] });
    expect(life.slots(3)).toEqual(['2027-01-08T20:00', '2027-01-09T08:00', '2027-01-09T20:00']);
    expect([life.schedule(NOW), life.overdue(NOW)]).toEqual([['2027-01-08T20:00 open'], []]);
  });

  test('dated in the past keeps its rhythm and is not overdue', () => {
    const life = lifeOf({
      day: '2027-01-01',
      times: ['09:00'],
      recurrence: repeating('everyNDays', { interval: 3 }),
    });
    expect([life.slots(1), life.overdue(NOW)]).toEqual([['2027-01-10T09:00'], []]);
  });

  test('"after N times" counts every ring', () => {
    const life = lifeOf({
      times: ['08:00', '14:00', '20:00'],
      recurrence: repeating('daily', { count: 21 }),
    });
    expect(life.slots()).toHaveLength(21);
    expect(life.slots().at(-1)).toBe('2027-01-15T08:00');
  });
});

describe('overdue', () => {
  test('due at 22:00 with the phone off shows next morning', () => {
    expect(lifeOf({ times: ['22:00'], recurrence: null }).overdue('2027-01-09T07:00')).toEqual([
      '2027-01-08T22:00 open',
    ]);
  });

  test('ignored for 21 days is one row, and dealing with it uncovers no older one', () => {
    const life = lifeOf({ times: ['20:00'] });
    expect(life.overdue('2027-01-29T09:00')).toEqual(['2027-01-28T20:00 open']);
    life.mark('2027-01-28T20:00', 'skipped', '2027-01-29T09:00');
    expect(life.overdue('2027-01-29T09:01')).toEqual(['2027-01-28T20:00 skipped']);
    expect(life.schedule('2027-01-29T09:01')).toEqual(['2027-01-29T20:00 open']);
  });

  test('what was done on its day does not show again', () => {
    const life = lifeOf({ times: ['20:00'] });
    life.mark('2027-01-08T20:00');
    expect(life.overdue('2027-01-09T07:00')).toEqual([]);
  });

  test("yesterday's missed doses are offered one at a time", () => {
    const life = lifeOf({ times: ['08:00', '14:00', '20:00'] });
    life.mark('2027-01-09T20:00');
    expect(life.overdue('2027-01-10T07:00')).toEqual(['2027-01-09T14:00 open']);
    life.mark('2027-01-09T14:00', 'skipped', '2027-01-10T07:00');
    expect(life.overdue('2027-01-10T07:00')).toEqual([
      '2027-01-09T14:00 skipped',
      '2027-01-09T08:00 open',
    ]);
  });

  test("a missed dose gives way once today's is due or ticked, and stays in the history", () => {
    const life = lifeOf({ times: ['08:00'] });
    expect(life.overdue('2027-01-10T07:59')).toEqual(['2027-01-09T08:00 open']);
    expect(life.overdue('2027-01-10T08:00')).toEqual([]);
    life.mark('2027-01-10T08:00', 'done', '2027-01-10T07:30');
    expect(life.overdue('2027-01-10T07:30')).toEqual([]);
    expect(life.history('2027-01-10T08:00')).toContain('2027-01-09T08:00 not recorded');
  });

  test("last night's dose outlasts this morning's", () => {
    const life = lifeOf({ times: ['08:00', '22:00'] });
    life.mark('2027-01-09T08:00');
    expect(life.overdue('2027-01-09T09:00')).toEqual(['2027-01-08T22:00 open']);
  });

  test('past events are never overdue', () => {
    const records = recordsWith({
      plannerItems: [anItem({ type: 'event', start: '2027-01-07T10:00' })],
    });
    expect(todayAgenda(records, at()).overdue).toEqual([]);
  });

  test('a one-off moves to today, to a time still to come', () => {
    const life = lifeOf({ times: ['14:00'], recurrence: null });
    life.move('2027-01-10T15:20', '2027-01-08T14:00');
    expect([life.overdue('2027-01-10T15:20'), life.schedule('2027-01-10T15:20')]).toEqual([
      [],
      ['2027-01-10T16:00 open'],
    ]);
  });

  test('a repeat never moves', () => {
    const life = lifeOf({ times: ['20:00'] });
    life.move('2027-01-09T09:00', '2027-01-08T20:00');
    expect(life.schedule('2027-01-09T09:00')).toEqual(['2027-01-09T20:00 open']);
  });
});

describe('editing', () => {
  test('leaves the history as it was, and does not offer a taken dose again', () => {
    const life = lifeOf({ times: ['08:00'] });
    life.mark('2027-01-09T08:00');
    life.mark('2027-01-11T08:00');
    life.edit('2027-01-11T08:30', { times: ['09:00'] });
    expect(life.schedule('2027-01-11T08:30')).toEqual(['2027-01-11T08:00 done']);
    expect(life.history('2027-01-12T10:00')).toEqual([
      '2027-01-12T09:00 not recorded',
      '2027-01-11T08:00 done',
      '2027-01-10T08:00 not recorded',
      '2027-01-09T08:00 done',
    ]);
  });

  test('a tick follows the nearest new time, so an untaken dose never shows as taken', () => {
    const life = lifeOf({ times: ['08:00', '20:00'] });
    life.mark('2027-01-09T08:00');
    life.edit('2027-01-09T12:00', { times: ['21:00'] });
    expect(life.schedule('2027-01-09T12:00')).toEqual([
      '2027-01-09T08:00 done',
      '2027-01-09T21:00 open',
    ]);
  });

  test('an added time that has passed starts tomorrow', () => {
    const life = lifeOf({ times: ['20:00'] });
    life.edit('2027-01-09T13:00', { times: ['08:00', '20:00'] });
    expect(life.schedule('2027-01-09T13:00')).toEqual(['2027-01-09T20:00 open']);
  });

  test('a one-off that was done rings again at a new time', () => {
    const life = lifeOf({ times: ['14:00'], recurrence: null });
    life.mark('2027-01-08T14:00');
    life.edit('2027-01-08T15:00', { times: ['18:00'] });
    expect(life.schedule('2027-01-08T15:00')).toEqual([
      '2027-01-08T14:00 done',
      '2027-01-08T18:00 open',
    ]);
  });

  test('shifting the times of a course never changes how many doses it has', () => {
    const someTimes = fc
      .uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1 })
      .map((steps) => steps.sort().map((step) => step * 180));
    fc.assert(
      fc.property(
        someTimes,
        fc.integer({ min: -80, max: 80 }),
        fc.nat(4000),
        fc.integer({ min: 1, max: 30 }),
        (minutes, shift, wait, count) => {
          const life = lifeOf({
            times: minutes.map(minutesToClock),
            recurrence: repeating('daily', { count }),
          });
          life.edit(addMinutes(NOW, wait), {
            times: minutes.map((minute) => minutesToClock(minute + shift)),
          });
          expect(life.slots()).toHaveLength(count);
        },
      ),
    );
  });

  test('whatever is done to it, its times stay in order and none repeats', () => {
    fc.assert(
      fc.property(fc.array(aStep), (steps) => {
        const life = after(steps, lifeOf({ times: ['08:00', '20:00'] }));
        expect(life.slots(40)).toEqual([...new Set(life.slots(40))].sort());
      }),
      { numRuns: 1000 },
    );
  });

  test('a dose taken, then paused, edited and resumed on one day is not offered again', () => {
    const life = lifeOf({ times: ['08:00'] });
    life.mark('2027-01-09T08:00');
    life.setActive('2027-01-09T08:10', false);
    life.edit('2027-01-09T08:11', { times: ['09:00'] });
    life.setActive('2027-01-09T08:12', true);
    expect(life.schedule('2027-01-09T08:12')).toEqual(['2027-01-09T08:00 done']);
  });
});

describe('a course of 21 at three a day', () => {
  const COURSE = {
    times: ['08:00', '14:00', '20:00'],
    recurrence: repeating('daily', { count: 21 }),
  };

  test('goes on after a pause where it left off', () => {
    const life = lifeOf(COURSE);
    life.setActive('2027-01-10T09:00', false);
    life.setActive('2027-01-12T09:00', true);
    expect([life.slots().length, life.slots().at(-1)]).toEqual([21, '2027-01-17T08:00']);
  });

  test.each([[['08:00', '20:00']], [['06:00', '12:00', '18:00', '23:00']]])(
    'is still 21 when its times become %j',
    (times) => {
      const life = lifeOf(COURSE);
      life.edit('2027-01-12T05:00', { times });
      expect(life.slots()).toHaveLength(21);
    },
  );

  test('added two days after it began counts those days, also after an edit', () => {
    const life = lifeOf({ ...COURSE, day: '2027-01-06' });
    expect([life.slots().length, life.slots().at(-1)]).toEqual([14, '2027-01-12T20:00']);
    life.edit('2027-01-08T13:55', { times: ['08:00', '15:00', '20:00'] });
    life.edit('2027-01-10T07:00', { times: ['09:00', '21:00'] });
    expect(life.slots()).toHaveLength(14);
  });

  test('does not offer its last dose again when the time moves after it was taken', () => {
    const life = lifeOf(COURSE);
    life.mark('2027-01-15T08:00');
    life.edit('2027-01-15T08:30', { times: ['09:00', '14:00', '20:00'] });
    expect(life.schedule('2027-01-15T08:30')).toEqual(['2027-01-15T08:00 done']);
  });

  test('starts afresh from a new date', () => {
    const life = lifeOf(COURSE);
    life.edit('2027-03-01T12:00', { day: '2027-03-01' });
    expect(life.slots().filter((slot) => slot > '2027-03')).toHaveLength(21);
  });

  test('counts a dose that was taken at a time it no longer has', () => {
    const life = lifeOf(COURSE);
    life.mark('2027-01-10T14:00');
    life.edit('2027-01-10T15:00', { times: ['08:00', '20:00'] });
    expect(life.history('2027-02-01T00:00')).toHaveLength(21);
    life.edit('2027-01-12T07:00', { times: ['09:00', '21:00'] });
    expect(life.history('2027-02-01T00:00')).toHaveLength(21);
  });

  test('keeps its count through any edits and pauses', () => {
    fc.assert(
      fc.property(fc.array(aStep, { maxLength: 6 }), (steps) => {
        expect(after(steps, lifeOf(COURSE)).slots()).toHaveLength(21);
      }),
      { numRuns: 500 },
    );
  });
});

test('a paused stretch is neither overdue nor in the history', () => {
  const life = lifeOf({ times: ['20:00'] });
  life.setActive('2027-01-09T10:00', false);
  expect([life.schedule('2027-01-10T10:00'), life.overdue('2027-01-10T10:00')]).toEqual([[], []]);
  life.setActive('2027-01-20T10:00', true);
  expect(life.overdue('2027-01-20T10:00')).toEqual([]);
  expect(life.history('2027-01-20T21:00')).toEqual([
    '2027-01-20T20:00 not recorded',
    '2027-01-08T20:00 not recorded',
  ]);
});

test('deleting a reminder deletes what was recorded for it', () => {
  const life = lifeOf({ times: ['20:00'] });
  life.mark('2027-01-08T20:00');
  expect(life.remove().occurrenceMarks.size).toBe(0);
});
