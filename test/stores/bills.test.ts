import { membershipsToDecide } from '@/rules/bills/cancelBy';
import { billsDueSoon } from '@/rules/bills/dueSoon';
import { weekAhead } from '@/rules/week/ahead';
import { setOccurrenceState } from '@/stores/agenda';
import {
  cancelMembership,
  keepMembership,
  payAutomaticBills,
  payBill,
  saveBill,
  setBillActive,
} from '@/stores/bills';
import { currentRecords } from '@/stores/records';
import { aBill, at, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

const { id, active, ...INTERNET } = aBill({ nextDue: '2027-01-11', remindDaysBefore: 7 });
const theBill = () => currentRecords().bills.all()[0];
const nextAlert = async (phone) => (await phone.pendingAlerts())[0];

test('a bill alerts at 09:00, its days of notice before each due date', async () => {
  const phone = await launchPhone();
  await saveBill({ ...INTERNET, remindDaysBefore: 1 });
  const alerts = await phone.pendingAlerts();
  expect(alerts.slice(0, 2)).toEqual(['2027-01-10T09:00 Internet', '2027-02-10T09:00 Internet']);
  expect(alerts.filter((alert) => alert.endsWith('09:00 Internet'))).toHaveLength(30);
  expect(phone.scheduler.pending[0].payload.body).toBe('Due Mon 11 Jan · $39.99');
});

describe('added 3 days before it is due with 7 days of notice', () => {
  test.each([
    ['2027-01-08T08:59', '2027-01-08T09:00'],
    ['2027-01-08T09:00', '2027-01-09T09:00'],
  ])('at %s, it alerts at %s', async (now, time) => {
    const phone = await launchPhone({ now });
    await saveBill(INTERNET);
    expect(await nextAlert(phone)).toBe(`${time} Internet`);
  });

  test.each([
    ['a restart', (phone) => phone.launch()],
    ['a new amount', () => saveBill({ ...INTERNET, amountMinor: 1 }, theBill())],
    ['a longer notice', () => saveBill({ ...INTERNET, remindDaysBefore: 9 }, theBill())],
    [
      'a pause',
      () => setBillActive(theBill().id, false).then(() => setBillActive(theBill().id, true)),
    ],
    [
      'a tick taken back',
      async () => {
        const occurrence = { source: 'bill', id: theBill().id, slot: '2027-01-11' };
        await setOccurrenceState(occurrence, 'done');
        await setOccurrenceState(occurrence, 'open');
      },
    ],
  ])('it does not ring again after %s', async (_name, act) => {
    const phone = await launchPhone();
    await saveBill(INTERNET);
    expect(await phone.advanceTo('2027-01-10T08:00')).toHaveLength(1);
    await act(phone);
    expect(await nextAlert(phone)).toMatch(/^2027-02/);
  });
});

test('a notice longer than the cycle still gives each date one alert', async () => {
  const phone = await launchPhone();
  await saveBill({ ...INTERNET, cycle: 'weekly', remindDaysBefore: 14 });
  await phone.pendingAlerts();
  const slots = phone.scheduler.pending.map(({ payload }) => payload.occurrence?.slot);
  expect(slots.filter((slot) => slot < '2027-02').sort()).toEqual([
    '2027-01-11',
    '2027-01-18',
    '2027-01-25',
  ]);
});

test('Done on the alert pays the bill', async () => {
  const phone = await launchPhone({ records: recordsWith({ bills: [aBill()] }) });
  await phone.advanceTo('2027-01-10T09:00', 'done');
  expect(theBill().nextDue).toBe('2027-02-11');
  expect(currentRecords().expenses.all()).toMatchObject([{ date: '2027-01-10' }]);
});

test('a double tap on Mark paid pays once, and Undo brings back the date and its alert', async () => {
  const phone = await launchPhone({ records: recordsWith({ bills: [aBill()] }) });
  await Promise.all([payBill(theBill()), payBill(theBill())]);
  expect([currentRecords().expenses.size, await nextAlert(phone)]).toEqual([
    1,
    '2027-02-10T09:00 Internet',
  ]);
  await phone.lastNotice().undo();
  expect([currentRecords().expenses.size, await nextAlert(phone)]).toEqual([
    0,
    '2027-01-10T09:00 Internet',
  ]);
});

test('automatic bills catch up at launch, and write nothing when nothing is due', async () => {
  const bills = [aBill({ nextDue: '2026-09-08', autoPay: true })];
  const phone = await launchPhone({ records: recordsWith({ bills }) });
  await phone.launch();
  expect([theBill().nextDue, currentRecords().expenses.size]).toEqual(['2027-02-08', 5]);
  const [stored, records] = [new Map(phone.storage.values), currentRecords()];
  await payAutomaticBills();
  expect(phone.storage.values).toEqual(stored);
  expect(currentRecords()).toBe(records);
});

describe('a payment that is taken back', () => {
  const mark = (state, slot = '2027-01-11') =>
    setOccurrenceState({ source: 'bill', id: theBill().id, slot }, state);
  const launch = () =>
    launchPhone({ records: recordsWith({ bills: [aBill({ remindDaysBefore: 2 })] }) });

  test.each([
    ['2027-01-09T08:00', '2027-01-09T09:00'],
    ['2027-01-09T12:00', '2027-01-10T09:00'],
    ['2027-01-11T12:00', '2027-01-12T09:00'],
  ])('at %s alerts once, at %s', async (now, time) => {
    const phone = await launch();
    await mark('done');
    expect(await phone.advanceTo(now)).toEqual([]);
    for (const state of ['open', 'done', 'open']) await mark(state);
    expect(await nextAlert(phone)).toBe(`${time} Internet`);
    expect(await phone.advanceTo('2027-01-20T12:00')).toHaveLength(1);
  });

  test('keeps its amount for that date alone', async () => {
    await launch();
    await payBill(theBill(), { amountMinor: 8317 });
    await mark('open');
    await mark('done');
    await mark('done', '2027-02-11');
    expect(currentRecords().expenses.all()).toMatchObject([
      { amountMinor: 8317 },
      { amountMinor: 3999 },
    ]);
  });
});

describe('a free trial', () => {
  const trial = aBill({
    kind: 'membership',
    name: 'Films',
    nextDue: '2027-01-20',
    remindDaysBefore: 3,
    autoPay: true,
    cancelBy: { day: '2027-01-20', freeTrial: true },
  });
  const launch = () => launchPhone({ records: recordsWith({ bills: [trial] }) });
  const isAskedOn = (day) => membershipsToDecide(currentRecords(), day).length > 0;

  test('alerts on its notice day and on the eve, and Done neither pays nor answers', async () => {
    const phone = await launch();
    expect((await phone.pendingAlerts()).slice(0, 3)).toEqual([
      '2027-01-17T09:00 Films: cancel or keep?',
      '2027-01-19T09:00 Films: cancel or keep?',
      '2027-02-17T09:00 Films',
    ]);
    expect(phone.scheduler.pending[0].payload.body).toBe(
      'Free trial ends Wed 20 Jan · then $39.99 monthly',
    );
    await phone.advanceTo('2027-01-17T09:00', 'done');
    expect(currentRecords().expenses.size).toBe(0);
    expect(['2027-01-12', '2027-01-13', '2027-03-01'].map(isAskedOn)).toEqual([false, true, true]);
  });

  test('that is kept becomes an ordinary membership', async () => {
    const phone = await launch();
    await keepMembership(trial);
    expect([await nextAlert(phone), isAskedOn('2027-01-20')]).toEqual([
      '2027-01-17T09:00 Films',
      false,
    ]);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])(
    'answered late, as cancelled in time (%s), leaves %i expenses and no alert',
    async (inTime, count) => {
      const phone = await launch();
      await phone.advanceTo('2027-01-25T12:00');
      await phone.launch();
      await cancelMembership(trial, inTime);
      expect([currentRecords().expenses.size, await phone.pendingAlerts()]).toEqual([count, []]);
      await setBillActive(trial.id, true);
      expect(theBill()).toMatchObject({ nextDue: '2027-02-20', cancelled: undefined });
      expect(currentRecords().expenses.size).toBe(count);
    },
  );
});

test('a trial is listed once until it ends, and its charge when that is overdue or kept', async () => {
  await launchPhone();
  await saveBill({
    ...INTERNET,
    kind: 'membership',
    cancelBy: { day: '2027-01-11', freeTrial: true },
  });
  const charges = (date) => billsDueSoon(currentRecords(), at(`2027-01-${date}T12:00`)).length;
  expect(['08', '11', '12'].map(charges)).toEqual([0, 0, 1]);
  expect(membershipsToDecide(currentRecords(), '2027-01-08')).toHaveLength(1);
  const { upcoming } = weekAhead(currentRecords(), { from: '2027-01-04', to: '2027-01-10' }, at());
  expect(upcoming).toEqual([{ day: '2027-01-11', membership: theBill() }]);
  await keepMembership(theBill());
  expect(charges('08')).toBe(1);
});
