import { agendaOn } from '@/rules/agenda/agenda';
import { todayAgenda } from '@/rules/agenda/today';
import { expiringSoon } from '@/rules/documents/expiry';
import { setOccurrenceState } from '@/stores/agenda';
import { deleteDocument, editDocument } from '@/stores/documents';
import { currentRecords } from '@/stores/records';
import { at, recordsWith } from '../support/builders';
import { aDocument } from '../support/notesAndDocuments';
import { launchPhone } from '../support/phone';

const expire = (on, noticeDays) =>
  editDocument('passport', { name: 'Passport', expiry: { on, noticeDays } });
const onToday = (day) =>
  expiringSoon(currentRecords(), at(`${day}T12:00`)).map(({ state }) => state);

async function launchExpiring(on, noticeDays) {
  const records = recordsWith({ documents: [aDocument({ id: 'passport' })] });
  const phone = await launchPhone({ records });
  await expire(on, noticeDays);
  return phone;
}

test('it alerts when its notice starts, a week before and on the day', async () => {
  const phone = await launchExpiring('2031-03-10', 365);
  expect(await phone.pendingAlerts()).toEqual(
    ['2030-03-10', '2031-03-03', '2031-03-10'].map((day) => `${day}T09:00 Passport`),
  );
  await deleteDocument('passport');
  expect(await phone.pendingAlerts()).toEqual([]);
});

test('the planner has it on its day, and Today lists it once, from its notice on', async () => {
  await launchExpiring('2027-03-10', 30);
  expect(agendaOn(currentRecords(), '2027-03-10', at())).toMatchObject([
    { title: 'Passport expires' },
  ]);
  expect(['2027-02-07', '2027-02-08', '2027-05-01'].map(onToday)).toEqual([[], ['open'], ['open']]);
  expect(todayAgenda(currentRecords(), at('2027-03-10T12:00')).schedule).toEqual([]);
});

test('a tick silences it until it has a new date', async () => {
  const phone = await launchExpiring('2027-01-20', 30);
  await setOccurrenceState({ source: 'expiry', id: 'passport', slot: '2027-01-20' }, 'done');
  await expire('2027-01-20', 61);
  expect(await phone.pendingAlerts()).toEqual([]);
  expect(['2027-01-08', '2027-01-09'].map(onToday)).toEqual([['done'], []]);
  await expire('2028-01-20', 0);
  expect(await phone.pendingAlerts()).toEqual(['2028-01-20T09:00 Passport']);
});
