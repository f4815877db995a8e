import { setOccurrenceState } from '@/stores/agenda';
import { payAutomaticBills, payBill, saveBill, setBillActive } from '@/stores/bills';
import { currentRecords } from '@/stores/records';
import { aBill, recordsWith } from '../support/builders';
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
