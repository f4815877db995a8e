import { markOf } from '@/rules/agenda/marks';
import { progressOf, todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { historiesOf } from '@/rules/health/report/reminderSection';
import { passedDoses } from '@/rules/medicines/changes';
import { amountAt } from '@/rules/medicines/dose';
import { medicineStatus, refillsDue, shareTaken } from '@/rules/medicines/overview';
import { supplyOf } from '@/rules/medicines/stock';
import { recentUse } from '@/rules/medicines/taken';
import { describeDose } from '@/rules/medicines/wording';
import { repeating } from '@/rules/recurrence/schema';
import { toReminderDraft } from '@/rules/reminders/draft';
import { reminderHistory } from '@/rules/reminders/history';
import { hasLapsed } from '@/rules/reminders/missed';
import { reminderOverview } from '@/rules/reminders/overview';
import { slotsBetween } from '@/rules/reminders/slots';
import { tickWarning } from '@/rules/reminders/tickWarning';
import { finish } from '@/rules/steps';
import { addMinutes, FIRST_TIME } from '@/rules/time/localTime';
import { weekSummary } from '@/rules/week/summary';
import { setOccurrenceState } from '@/stores/agenda';
import { currentMoment } from '@/stores/clock';
import { addStartedMedicine, changeStock, correctMark, takeAsNeeded } from '@/stores/medicines';
import { changeSettings, currentRecords } from '@/stores/records';
import { saveReminder, setReminderActive } from '@/stores/reminders';
import { catchUp } from '@/stores/session';
import { at } from '../support/builders';
import { aMedicineDraft } from '../support/medicines';
import { launchPhone } from '../support/phone';

const medicine = () => currentRecords().reminders.all()[0];
const dose = (slot) => ({ source: 'reminder', id: medicine().id, slot: `2027-${slot}` });
const mark = (slot, state = 'done') => setOccurrenceState(dose(slot), state);
const edit = (changes) =>
  saveReminder({ ...toReminderDraft(medicine()), ...changes }, medicine().id);
const supply = () => supplyOf(currentRecords(), medicine(), currentMoment().today);
const slots = (to) => slotsBetween(currentRecords(), medicine(), FIRST_TIME, `2027-${to}T23:59`);
const quantities = (to) =>
  slots(to)
    .map((slot) => amountAt(currentRecords(), medicine(), slot)?.quantity ?? '-')
    .join(' ');
const tablets = (quantity) => ({ quantity, unit: 'tablet' });
const refillAlerts = ({ scheduler }) =>
  scheduler.fired.filter(({ payload }) => payload.title.startsWith('Refill'));

async function begin(fields, now = '2027-01-08T07:00') {
  const phone = await launchPhone({ now });
  await saveReminder(aMedicineDraft(fields));
  return phone;
}

describe('a dose', () => {
  test('changes from now on, also for a dose that is ticked afterwards', async () => {
    const phone = await begin({ count: 20 });
    await phone.advanceTo('2027-01-09T12:00');
    await mark('01-09T08:00');
    await edit({ dose: tablets(3) });
    await edit({ dose: tablets(0.5) });
    expect(quantities('01-10')).toBe('1 1 1 0.5 0.5 0.5');
    await mark('01-08T20:00');
    const [evening] = await phone.advanceTo('2027-01-09T20:00', 'done');
    expect(evening.payload.body).toBe('½ tablet · Due Sat 9 Jan at 20:00');
    expect(supply().left).toBe(17.5);
  });

  test('is not claimed for the history of a reminder that becomes a medicine', async () => {
    const phone = await begin({ dose: undefined });
    await phone.advanceTo('2027-01-09T12:00', 'done');
    await edit({ dose: tablets(2), noticeDays: 7, count: 60 });
    expect(quantities('01-09')).toBe('- - - 2');
    expect(supply().left).toBe(60);
    const period = { from: '2027-01-01', to: '2027-01-31' };
    expect(shareTaken(currentRecords(), medicine(), period, '2027-01-09T21:00')).toEqual({
      taken: 3,
      due: 4,
    });
  });

  test('can have its time and quantity corrected, but not into the future', async () => {
    const phone = await begin({ count: 30 });
    await phone.advanceTo('2027-01-08T12:00');
    await mark('01-08T08:00');
    await correctMark(dose('01-08T08:00'), { at: '2027-01-08T08:10', quantity: 1.5 });
    expect(await correctMark(dose('01-08T08:00'), { at: '2027-01-08T12:01' })).toBe(false);
    expect(markOf(currentRecords(), medicine().id, '2027-01-08T08:00').at).toBe('2027-01-08T08:10');
    expect(supply().left).toBe(28.5);
  });

  test('of 08:00 counts towards a course that is set up at 08:30', async () => {
    await launchPhone({ now: '2027-01-08T08:30' });
    const draft = aMedicineDraft({ recurrence: repeating('daily', { count: 14 }), count: 13 });
    const taken = passedDoses(draft, currentMoment());
    await addStartedMedicine(draft, { from: taken[0], taken });
    expect(currentRecords().occurrenceMarks.all()).toMatchObject([
      { slot: '2027-01-08T08:00', state: 'done' },
    ]);
    expect(slots('12-31').at(-1)).toBe('2027-01-14T20:00');
    expect(supply()).toMatchObject({ left: 13, isLow: false, coversCourse: true });
  });
});

describe('a missed dose', () => {
  const overdueAt = (time) =>
    withoutOvertaken(todayAgenda(currentRecords(), at(time)), time).overdue.map(
      ({ start }) => start,
    );
  const once = { times: ['20:00'] };

  test.each([
    ['a medicine that goes on', {}, '09T20:00'],
    ['one of four a day', { times: ['08:00', '12:00', '16:00', '20:00'] }, '09T20:00'],
    ['a course of a number of doses', { recurrence: repeating('daily', { count: 2 }) }, '09T20:00'],
    [
      'a course up to a date',
      { recurrence: repeating('daily', { until: '2027-01-08' }) },
      '09T20:00',
    ],
    ['a taper', { taper: [{ quantity: 1, days: 1 }] }, '09T20:00'],
    ['a cycle', { recurrence: repeating('everyNDays', { interval: 8, daysOn: 1 }) }, '09T20:00'],
    ['a daily medicine', once, '09T20:00'],
    ['a single dose', { ...once, recurrence: null }, '09T20:00'],
    ['a weekly course', { ...once, recurrence: repeating('weekly', { count: 1 }) }, '15T20:00'],
  ])('of %s is overdue until it would come round, and stays missed', async (_, fields, leaves) => {
    await begin(fields);
    const [missed, then] = ['2027-01-08T20:00', `2027-01-${leaves}`];
    expect(overdueAt('2027-01-09T08:30')).toEqual([missed]);
    expect(overdueAt(addMinutes(then, -1))).toEqual([missed]);
    expect(overdueAt(then)).toEqual([]);
    const statusAt = (time) => reminderOverview(currentRecords(), at(time))[0].status;
    expect(statusAt(addMinutes(then, -1))).not.toBe('finished');
    expect(statusAt(then)).not.toBe('overdue');
    expect(reminderHistory(currentRecords(), medicine(), '2027-01-08', then)).toContainEqual({
      slot: missed,
    });
  });

  test('leaves when the same one is taken early, and also if the medicine is now as needed', async () => {
    const phone = await begin(once);
    await phone.advanceTo('2027-01-09T07:30');
    await mark('01-09T20:00');
    expect(overdueAt('2027-01-09T07:30')).toEqual([]);
    await mark('01-09T20:00', 'open');
    expect(overdueAt('2027-01-09T07:30')).toHaveLength(1);
    await edit({ asNeeded: true });
    expect(overdueAt('2027-01-09T20:00')).toEqual([]);
  });

  test("of last night stays when this morning's is taken", async () => {
    const phone = await begin();
    await phone.advanceTo('2027-01-09T08:05');
    await mark('01-09T08:00');
    expect(overdueAt('2027-01-09T08:05')).toEqual(['2027-01-08T20:00']);
  });

  const lastTaken = () => recentUse(currentRecords(), medicine(), currentMoment()).lastTaken;

  test.each([
    ['09T01:59', '09T01:59'],
    ['09T02:00', '08T20:00'],
    ['09T09:00', '08T20:00'],
  ])('ticked at %s was taken at %s, unless that is corrected', async (ticked, taken) => {
    const phone = await begin();
    await phone.advanceTo(`2027-01-${ticked}`);
    await mark('01-08T20:00');
    expect(lastTaken()).toBe(`2027-01-${taken}`);
    await correctMark(dose('01-08T20:00'), { at: `2027-01-${ticked}` });
    expect(lastTaken()).toBe(`2027-01-${ticked}`);
  });

  test.each([
    ['08T21:00', '09T00:30', '09T00:30'],
    ['08T21:00', '09T04:00', '08T21:00'],
    ['09T03:00', '09T11:59', '09T11:59'],
    ['09T03:00', '09T14:00', '09T03:00'],
  ])(
    'of %s, ticked at %s when days end at 04:00, was taken at %s for good',
    async (slot, ticked, taken) => {
      const phone = await begin({ times: ['03:00', '21:00'] });
      await changeSettings({ dayEndsAt: '04:00' });
      await phone.advanceTo(`2027-01-${ticked}`);
      await mark(`01-${slot}`);
      expect(lastTaken()).toBe(`2027-01-${taken}`);
      await changeSettings({ dayEndsAt: '00:00' });
      await edit({ times: ['03:00', '15:00', '21:00'] });
      expect(lastTaken()).toBe(`2027-01-${taken}`);
      const untick = tickWarning(currentRecords(), dose(`01-${slot}`), 'open', currentMoment());
      expect(untick.time).toBe(`2027-01-${taken}`);
    },
  );

  test('at the end of a night is the last that keeps its course current', async () => {
    await begin({ times: ['03:00', '21:00'], recurrence: repeating('daily', { count: 2 }) });
    await changeSettings({ dayEndsAt: '04:00' });
    expect(medicineStatus(currentRecords(), medicine(), '2027-01-08')).toBe('scheduled');
    expect(medicineStatus(currentRecords(), medicine(), '2027-01-09')).toBe('stopped');
  });

  test('that was filled in stays on Today when its quantity is corrected', async () => {
    const phone = await begin(once);
    await phone.advanceTo('2027-01-09T09:00');
    await mark('01-08T20:00');
    await correctMark(dose('01-08T20:00'), { at: '2027-01-08T20:00', quantity: 2 });
    expect(overdueAt('2027-01-09T09:00')).toEqual(['2027-01-08T20:00']);
    expect(lastTaken()).toBe('2027-01-08T20:00');
  });

  test('of this morning stays in the schedule, and is asked for until halfway', async () => {
    await begin();
    const lapsedAt = (time) =>
      todayAgenda(currentRecords(), at(time)).schedule.map((entry) =>
        hasLapsed(currentRecords(), entry, time),
      );
    expect(lapsedAt('2027-01-08T13:59')).toEqual([false, false]);
    expect(lapsedAt('2027-01-08T14:00')).toEqual([true, false]);
  });
});

describe('stock', () => {
  test('with 14 left at two a day asks for a refill, and alerts once for each pack', async () => {
    const phone = await begin({ count: 16 });
    await phone.advanceTo('2027-01-08T12:00', 'done');
    expect(supply()).toMatchObject({ left: 15, isLow: false, refillDay: '2027-01-09' });
    expect(refillsDue(currentRecords(), '2027-01-08')).toEqual([]);
    await phone.advanceTo('2027-01-08T21:00', 'done');
    expect(refillsDue(currentRecords(), '2027-01-08')).toHaveLength(1);
    await phone.advanceTo('2027-01-13T21:00', 'done');
    expect(refillAlerts(phone).map(({ payload }) => payload.body)).toEqual([
      'Lasts until Fri 15 Jan',
    ]);

    await changeStock(medicine().id, { kind: 'refill', quantity: 20 });
    expect(supply()).toMatchObject({ left: 24, isLow: false });
    await phone.advanceTo('2027-01-30T21:00', 'done');
    expect(refillAlerts(phone)).toHaveLength(2);
    expect(supply().left).toBe(0);
    await changeStock(medicine().id, { kind: 'refill', quantity: 30 });
    expect(supply().left).toBe(30);
  });

  test('gets an unticked dose back, and loses nothing to a skip', async () => {
    const phone = await begin({ count: 15 });
    await mark('01-08T08:00');
    expect(await phone.pendingAlerts()).toContain('2027-01-08T09:00 Refill White tablets');
    await mark('01-08T08:00', 'open');
    await mark('01-08T08:00', 'skipped');
    expect(supply().left).toBe(15);
    expect(await phone.pendingAlerts()).not.toContain('2027-01-08T09:00 Refill White tablets');
  });

  test('does not alert again for an untick or a pause', async () => {
    const phone = await begin({ count: 15 });
    await phone.advanceTo('2027-01-08T12:00', 'done');
    await mark('01-08T08:00', 'open');
    await mark('01-08T08:00');
    await setReminderActive(medicine().id, false);
    await setReminderActive(medicine().id, true);
    await phone.advanceTo('2027-01-11T12:00', 'done');
    expect(refillAlerts(phone)).toHaveLength(1);
  });

  test('is what was counted, whatever is filled in about earlier days', async () => {
    const phone = await begin({ count: 50 });
    await phone.advanceTo('2027-01-15T12:00');
    await mark('01-15T08:00');
    await changeStock(medicine().id, { kind: 'count', quantity: 35 });
    await mark('01-10T08:00');
    await mark('01-14T20:00');
    await edit({ note: 'With food' });
    expect(supply().left).toBe(35);
  });

  const weekly = { times: ['20:00'], recurrence: repeating('weekly') };

  test.each([
    ['taken just after', {}, '09T00:30', '09T00:30', 34],
    ['filled in just after', {}, '09T07:00', '09T07:00', 35],
    ['filled in on the morning after', {}, '08T21:00', '09T07:00', 35],
    ['taken days late, after', weekly, '10T10:00', '10T10:10', 34],
    ['filled in days after', weekly, '10T10:00', '14T10:00', 35],
  ])('follows a dose that is %s a count', async (_, fields, counted, ticked, left) => {
    const phone = await begin({ count: 50, ...fields });
    await phone.advanceTo(`2027-01-${counted}`);
    await changeStock(medicine().id, { kind: 'count', quantity: 35 });
    await phone.advanceTo(`2027-01-${ticked}`);
    await mark('01-08T20:00');
    expect(supply().left).toBe(left);
    await correctMark(dose('01-08T20:00'), { at: '2027-01-08T20:10' });
    expect(supply().left).toBe(35);
    await correctMark(dose('01-08T20:00'), { at: `2027-01-${ticked}` });
    expect(supply().left).toBe(34);
    await mark('01-08T20:00', 'open');
    expect(supply().left).toBe(35);
  });

  test('of a stopped medicine needs no refill', async () => {
    const phone = await begin({ count: 2 });
    await setReminderActive(medicine().id, false);
    expect(refillsDue(currentRecords(), '2027-01-08')).toEqual([]);
    expect(await phone.pendingAlerts()).toEqual([]);
  });
});

describe('as needed', () => {
  test('never rings, and counts the past 24 hours', async () => {
    const phone = await begin({ asNeeded: true, count: 20 });
    await takeAsNeeded(medicine());
    await phone.advanceTo('2027-01-09T06:00');
    await takeAsNeeded(medicine());
    await takeAsNeeded(medicine());
    const use = () => recentUse(currentRecords(), medicine(), currentMoment());
    expect(use()).toEqual({ lastTaken: '2027-01-09T06:00', quantity: 3 });
    await phone.advanceTo('2027-01-09T07:00');
    await correctMark(dose('01-09T06:00'), { at: '2027-01-08T06:30' });
    expect(use().quantity).toBe(1);
    expect(supply().left).toBe(17);
    expect(await phone.advanceTo('2027-03-01T00:00')).toEqual([]);
  });

  test('leaves the scheduled days before and after it as they were', async () => {
    const phone = await begin({ times: ['08:00'] });
    await phone.advanceTo('2027-01-09T12:00');
    await edit({ asNeeded: true });
    await phone.advanceTo('2027-01-12T12:00');
    await edit({ asNeeded: undefined });
    expect(slots('01-13')).toEqual(['2027-01-08T08:00', '2027-01-09T08:00', '2027-01-13T08:00']);
  });

  test('has no part in the progress of Today', async () => {
    await begin({ asNeeded: true });
    await takeAsNeeded(medicine());
    const { schedule } = todayAgenda(currentRecords(), currentMoment());
    expect([schedule.length, progressOf(schedule)]).toEqual([1, { done: 0, total: 0 }]);
  });

  test('never counts as due, and does not hide the doses that were', async () => {
    const phone = await begin({ asNeeded: true });
    await takeAsNeeded(medicine());
    await phone.advanceTo('2027-01-08T12:00');
    await takeAsNeeded(medicine());
    await edit({ asNeeded: undefined });
    await phone.advanceTo('2027-01-09T21:00');
    await mark('01-09T20:00');
    for (const asNeeded of [undefined, true]) {
      await edit({ asNeeded });
      const [records, now] = [currentRecords(), currentMoment()];
      expect(weekSummary(records, now.today, now).doses).toMatchObject([{ done: 1, total: 3 }]);
      const reported = finish(historiesOf(records, medicine(), '2027-01-01', now.local, '.'));
      expect(reported.map(({ kind, rows }) => `${kind} ${rows.length}`)).toEqual([
        'As needed 2',
        'Medicine 3',
      ]);
    }
    await takeAsNeeded(medicine());
    expect(weekSummary(currentRecords(), '2027-01-09', currentMoment()).doses).toMatchObject([
      { done: 1, total: 3 },
    ]);
  });
});

describe('a taper', () => {
  const steps = (...days) => days.map((length, i) => ({ quantity: 3 - i, days: length }));

  test.each(['07:00', '12:00'])('set up at %s has every dose of every step', async (clock) => {
    const phone = await begin(
      { times: ['08:00'], taper: steps(5, 5, 5), count: 30 },
      `2027-01-08T${clock}`,
    );
    const rang = await phone.advanceTo('2027-03-01T00:00', 'done');
    expect(rang.map(({ payload }) => payload.body[0]).join('')).toBe('333332222211111');
    expect(supply().left).toBe(0);
    expect(medicineStatus(currentRecords(), medicine(), '2027-03-01')).toBe('stopped');
  });

  describe('in days that end at 03:00', () => {
    async function beginLate(now, times, day = now.slice(0, 10)) {
      const phone = await launchPhone({ now });
      await changeSettings({ dayEndsAt: '03:00' });
      await saveReminder(aMedicineDraft({ day, times, taper: steps(2, 1) }));
      return phone;
    }
    const span = () => [slots('12-31')[0], slots('12-31').at(-1)].map((slot) => slot.slice(8));

    test.each([
      ['08T12:00', ['01:00', '13:00'], '08', '3 3 3 3 2 2', ['08T13:00', '11T01:00']],
      ['08T12:00', ['01:00', '13:00'], '10', '3 3 3 3 2 2', ['10T13:00', '13T01:00']],
      ['09T02:00', ['01:00', '13:00'], '09', '3 3 3 3 2 2', ['09T13:00', '12T01:00']],
      ['08T12:00', ['01:00'], '08', '3 3 2', ['09T01:00', '11T01:00']],
      ['09T00:30', ['01:00'], '09', '3 3 2', ['09T01:00', '11T01:00']],
    ])(
      'set up on %s for %j from the %sth steps between days',
      async (now, times, from, doses, ends) => {
        await beginLate(`2027-01-${now}`, times, `2027-01-${from}`);
        expect([quantities('12-31'), span()]).toEqual([doses, ends]);
        const saved = medicine();
        await edit({});
        expect(medicine()).toBe(saved);
      },
    );

    test('keeps every dose when one moves past midnight, or the setting changes', async () => {
      const phone = await beginLate('2027-01-08T12:00', ['13:00', '23:00']);
      await phone.advanceTo('2027-01-09T14:00', 'done');
      await edit({ times: ['01:00', '13:00'] });
      await changeSettings({ dayEndsAt: '00:00' });
      await edit({ note: 'With food' });
      expect([quantities('12-31'), span()]).toEqual(['3 3 3 3 2 2', ['08T13:00', '11T01:00']]);
      await edit({ taper: undefined, dose: tablets(1), recurrence: repeating('daily') });
      expect(slots('01-12').at(-1)).toBe('2027-01-12T13:00');
    });
  });

  test('that is changed keeps its past, and can go on at its last dose', async () => {
    const phone = await begin({ times: ['08:00'], taper: steps(3, 2, 2) });
    await phone.advanceTo('2027-01-09T12:00', 'done');
    expect(describeDose(medicine().dose, '2027-01-09', '.')).toBe(
      '3 tablets until 10 Jan, then 2, then 1',
    );
    await edit({ taper: steps(1, 3, undefined) });
    expect(quantities('01-16')).toBe('3 3 2 2 1 1 1 1 1');
  });
});

test('a cycle rests on its days off, and new lengths apply from the round under way', async () => {
  const cycle = (daysOn, off) => repeating('everyNDays', { interval: daysOn + off, daysOn });
  const phone = await begin({ times: ['08:00'], recurrence: cycle(3, 2) });
  const dates = () => slots('01-31').map((slot) => Number(slot.slice(8, 10)));
  expect(dates()).toEqual([8, 9, 10, 13, 14, 15, 18, 19, 20, 23, 24, 25, 28, 29, 30]);
  await phone.advanceTo('2027-01-19T12:00');
  await edit({ recurrence: cycle(4, 3) });
  expect(dates()).toEqual([8, 9, 10, 13, 14, 15, 18, 19, 20, 21, 25, 26, 27, 28]);
});

test('what was changed while the clock was ahead holds from when it is put right', async () => {
  const phone = await begin({ times: ['08:00'], count: 30 });
  const openAt = (time) => phone.advanceTo(time).then(catchUp);
  await openAt('2027-01-09T12:00');
  await mark('01-09T08:00');
  await openAt('2028-01-09T12:00');
  await edit({ dose: tablets(2), asNeeded: true, count: 20 });
  await openAt('2027-01-09T12:05');
  expect(quantities('12-31')).toBe('1 1');
  await takeAsNeeded(medicine());
  expect(supply().left).toBe(18);
});
