import { todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { dayStates } from '@/rules/habits/dayStates';
import { toHabitDraft } from '@/rules/habits/draft';
import { isDateInDoubt } from '@/rules/records/wrongClock';
import { repeating } from '@/rules/recurrence/schema';
import { blankReminderDraft, toReminderDraft } from '@/rules/reminders/draft';
import { reminderHistory } from '@/rules/reminders/history';
import { toInstant, toLocalTime } from '@/rules/time/zones';
import { setOccurrenceState } from '@/stores/agenda';
import { setBillActive } from '@/stores/bills';
import { currentMoment } from '@/stores/clock';
import { archiveHabit, saveHabit, unarchiveHabit } from '@/stores/habits';
import { currentRecords } from '@/stores/records';
import { saveReminder, setReminderActive } from '@/stores/reminders';
import { confirmDate, useIsDateSuspect } from '@/stores/wrongClock';
import { aBill, aHabit, NOW, recordsWith, ZONE } from '../support/builders';
import { launchPhone } from '../support/phone';

/** A phone with one reminder. Times in 2027 are written without their year. */
async function withReminder(fields, records = undefined) {
  const phone = await launchPhone({ records });
  const full = (time) => (time.length < 16 ? `2027-${time}` : time);
  const short = (time) => time.replace('2027-', '');
  const draft = { ...blankReminderDraft(NOW, 'chime'), title: 'Tablets' };
  await saveReminder({ ...draft, recurrence: repeating('daily'), ...fields });
  const reminder = () => currentRecords().reminders.all()[0];
  const { id } = reminder();
  const rows = (entries) => entries.map(({ start, state }) => `${short(start)} ${state}`);
  return {
    phone,
    /** Gives the times at which it rang on the way. */
    until: async (time) =>
      (await phone.advanceTo(full(time)))
        .filter(({ payload }) => payload.occurrence?.id === id)
        .map(({ fireAt }) => short(toLocalTime(fireAt, ZONE))),
    async openAt(time) {
      jest.spyOn(Date, 'now').mockReturnValue(toInstant(full(time), ZONE));
      await phone.launch();
    },
    edit: (changes) => saveReminder({ ...toReminderDraft(reminder()), ...changes }, id),
    turn: (active) => setReminderActive(id, active),
    offAndOn: () => setReminderActive(id, false).then(() => setReminderActive(id, true)),
    mark: (slot, state = 'done') =>
      setOccurrenceState({ source: 'reminder', id, slot: full(slot) }, state),
    history: (to = currentMoment().local) =>
      reminderHistory(currentRecords(), reminder(), '2000-01-01', full(to))
        .map(({ slot, mark }) => `${short(slot)} ${mark?.state ?? 'open'}`)
        .reverse(),
    today() {
      const now = currentMoment();
      const { overdue, schedule } = withoutOvertaken(todayAgenda(currentRecords(), now), now.local);
      return rows([...overdue, ...schedule]);
    },
  };
}

const course = (count) => repeating('daily', { count });
const THRICE = ['08:00', '14:00', '20:00'];

describe('a course', () => {
  test('begun three days ago keeps its end when it is switched off and on', async () => {
    const life = await withReminder({ day: '2027-01-05', times: THRICE, recurrence: course(21) });
    await life.until('01-09T07:00');
    await life.offAndOn();
    const left = await life.until('02-01T00:00');
    expect([left.length, left.at(-1)]).toEqual([9, '01-11T20:00']);
  });

  test('keeps a dose that was ticked early, however often it is switched off and on', async () => {
    const life = await withReminder({ times: ['14:00'], recurrence: course(10) });
    await life.mark('01-08T14:00');
    await life.offAndOn();
    await life.offAndOn();
    expect(life.history('12-31T00:00')).toHaveLength(10);
    await life.turn(false);
    await life.until('01-10T12:00');
    await life.turn(true);
    expect(await life.until('02-01T00:00')).toHaveLength(9);
  });

  test('raised from 20 to 26 after it finished has 6 more, and no new misses', async () => {
    const life = await withReminder({ times: ['08:00', '20:00'], recurrence: course(20) });
    await life.until('01-11T12:00');
    await life.edit({ times: ['08:00', '21:00'] });
    await life.until('01-20T12:00');
    const past = life.history();
    await life.edit({ recurrence: course(26) });
    expect([past.length, life.history()]).toEqual([20, past]);
    expect(await life.until('02-20T00:00')).toHaveLength(6);
  });
});

describe('a new time', () => {
  test('keeps the days that were skipped', async () => {
    const life = await withReminder({ times: ['08:00'] });
    await life.mark('01-09T08:00', 'skipped');
    await life.mark('01-10T08:00', 'skipped');
    await life.edit({ times: ['08:30'] });
    expect(await life.until('01-11T12:00')).toEqual(['01-11T08:30']);
  });

  test.each([
    ['12:00', ['20:00'], ['00:00'], ['01-10T00:00', '01-11T00:00']],
    ['19:10', ['20:00'], ['19:00'], ['01-09T20:00', '01-10T19:00']],
    ['12:00', ['00:30'], ['23:30'], ['01-09T23:30', '01-10T23:30']],
    [
      '12:00',
      ['08:00', '20:00'],
      ['00:00', '09:00'],
      ['01-10T00:00', '01-10T09:00', '01-11T00:00'],
    ],
  ])('set at %s, from %j to %j, loses no dose', async (clock, before, times, rings) => {
    const life = await withReminder({ times: before });
    await life.until(`01-09T${clock}`);
    const past = life.history();
    await life.edit({ times });
    expect(life.history()).toEqual(past);
    expect(await life.until('01-11T00:00')).toEqual(rings);
  });

  test('never brings a taken dose round again, over midnight or after a second edit', async () => {
    const life = await withReminder({ times: ['23:30'] });
    await life.until('01-08T23:35');
    await life.mark('01-08T23:30');
    await life.edit({ times: ['00:30'] });
    await life.edit({ times: ['01:00'] });
    expect(await life.until('01-10T12:00')).toEqual(['01-10T01:00']);
  });

  test("takes the place of yesterday's missed dose", async () => {
    const life = await withReminder({ times: ['20:00'] });
    await life.until('01-09T10:00');
    await life.edit({ times: ['21:00'] });
    await life.until('01-09T21:00');
    expect(life.today()).toEqual(['01-09T21:00 open']);
  });

  test("leaves a weekly reminder's overdue row", async () => {
    const life = await withReminder({ times: ['20:00'], recurrence: repeating('weekly') });
    await life.until('01-11T10:00');
    await life.edit({ times: ['18:00'] });
    expect(life.today()).toEqual(['01-08T20:00 open']);
  });
});

test.each(['01-10T19:50', '01-10T20:05'])('a tick made at %s outlasts the repeat', async (time) => {
  const life = await withReminder({ times: ['20:00'] });
  await life.until(time);
  await life.mark('01-10T20:00');
  await life.edit({ recurrence: null });
  expect(life.today()).toEqual(['01-10T20:00 done']);
});

test.each([
  [
    'a tick that is taken back',
    (life) => life.mark('01-08T14:00').then(() => life.mark('01-08T14:00', 'open')),
  ],
  ['a short pause', (life) => life.offAndOn()],
])('a snooze still rings after %s', async (_, interrupt) => {
  const life = await withReminder({ times: ['14:00'] });
  await life.phone.advanceTo('2027-01-08T14:02', 'snooze');
  await interrupt(life);
  expect(await life.until('01-08T15:00')).toEqual(['01-08T14:10']);
});

test.each([{ until: '2027-02-01' }, { count: 8 }])(
  'a habit keeps its rhythm when given %j',
  async (end) => {
    const habit = aHabit({ schedule: repeating('everyNDays', { interval: 3 }) });
    await launchPhone({ records: recordsWith({ habits: [habit] }) });
    const days = (records = currentRecords()) =>
      dayStates(records, records.habits.get(habit.id), '2027-01-01', '2027-01-31', '2027-01-08');
    const before = days();
    await saveHabit({ ...toHabitDraft(habit), schedule: { ...habit.schedule, ...end } }, habit.id);
    expect(days()).toEqual(before);
  },
);

describe('a wrong clock', () => {
  const inDoubt = () =>
    useIsDateSuspect.getState() && isDateInDoubt(currentRecords(), currentMoment());

  test('that was a year ahead leaves no trace once it is put right', async () => {
    const [rent, gym, habit] = [
      aBill({ autoPay: true }),
      aBill({ name: 'Gym' }),
      aHabit({ reminderTime: '07:00' }),
    ];
    const life = await withReminder(
      { times: ['20:00'] },
      recordsWith({ bills: [rent, gym], habits: [habit] }),
    );
    const alerts = await life.phone.pendingAlerts();
    await Promise.all([life.turn(false), setBillActive(gym.id, false), archiveHabit(habit.id)]);
    await life.openAt('2028-01-08T14:00');
    await Promise.all([life.turn(true), setBillActive(gym.id, true), unarchiveHabit(habit.id)]);
    expect(currentRecords().billPayments.size).toBe(12);

    await life.openAt('01-08T14:05');
    const { billPayments, expenses, bills } = currentRecords();
    expect([billPayments.size, expenses.size, inDoubt()]).toEqual([0, 0, false]);
    expect(bills.all().map(({ nextDue }) => nextDue)).toEqual(['2027-01-11', '2027-01-11']);
    expect((await life.phone.pendingAlerts()).slice(0, 20)).toEqual(alerts.slice(0, 20));
  });

  test('that is a year behind takes nothing from the history', async () => {
    const life = await withReminder({ times: ['20:00'] });
    await life.until('01-10T12:00');
    await life.edit({ times: ['21:00'] });
    await life.openAt('01-13T12:00');
    const past = life.history();
    await life.openAt('2026-01-13T12:05');
    expect(inDoubt()).toBe(true);
    await life.turn(false);

    await life.openAt('01-15T12:00');
    expect([past.length, life.history(), inDoubt()]).toEqual([5, past, false]);
  });

  test('keeps a tick on a day still to come until the user confirms the date', async () => {
    const life = await withReminder({ times: ['20:00'] });
    await life.openAt('01-18T20:00');
    await life.mark('01-18T20:00');
    await life.openAt('01-08T20:05');
    expect([currentRecords().occurrenceMarks.size, inDoubt()]).toEqual([1, true]);
    await confirmDate();
    expect(inDoubt()).toBe(false);
    expect(await life.until('01-19T00:00')).toContain('01-18T20:00');
  });
});
