import { listSnapshots } from '@/stores/backup/snapshots';
import { listWaysBack } from '@/stores/backup/wayBack';
import { currentRecords } from '@/stores/records';
import {
  addFile,
  backupText,
  everything,
  goBackTo,
  pathsUnder,
  restoreFile,
  spend,
  visit,
} from '../../support/backups';
import { anItem, recordsWith } from '../../support/builders';
import { launchPhone } from '../../support/phone';

const kinds = async () => (await listWaysBack()).map(({ kind }) => kind);
const undoRestore = async () => goBackTo((await listWaysBack())[0]);

let wrongBackup;

beforeAll(async () => {
  const other = await launchPhone();
  await spend();
  await addFile(other, 'Theirs.pdf', 'theirs');
  wrongBackup = await backupText(other);
});

async function afterWrongRestore() {
  const phone = await launchPhone({ records: recordsWith({ plannerItems: [anItem()] }) });
  await addFile(phone, 'Mine.pdf', 'mine');
  const mine = everything(phone);
  await restoreFile(phone, wrongBackup);
  expect(everything(phone)).not.toEqual(mine);
  return { phone, mine };
}

test('trying file after file keeps the first state, with its documents and backup dates', async () => {
  const { phone, mine } = await afterWrongRestore();
  for (let i = 0; i < 8; i++) await restoreFile(phone, wrongBackup);
  await phone.launch();
  expect(await kinds()).toEqual(['before', 'tried']);
  expect(pathsUnder(phone, 'documents/files')).toHaveLength(3);
  await undoRestore();
  await phone.launch();
  expect(everything(phone)).toEqual(mine);
  expect(currentRecords().device.lastBackupAt).toBeUndefined();
  expect(currentRecords().device.unbackedSince).toBe('2027-01-08');
});

test('what was added after a restore gets a way back of its own', async () => {
  const { phone, mine } = await afterWrongRestore();
  await spend();
  const changed = everything(phone);
  await restoreFile(phone, wrongBackup);
  const [second, first] = await listWaysBack();
  await goBackTo(second);
  expect(everything(phone)).toEqual(changed);
  await goBackTo(first);
  expect(everything(phone)).toEqual(mine);
});

test('undoing a restore, and going back to a snapshot, can be undone', async () => {
  const { phone, mine } = await afterWrongRestore();
  const restored = everything(phone);
  await undoRestore();
  await undoRestore();
  expect(everything(phone)).toEqual(restored);
  await undoRestore();

  await visit(phone, '2027-01-09');
  await spend();
  const latest = everything(phone);
  await goBackTo((await listSnapshots()).findLast(({ kind }) => kind === 'daily'));
  expect(everything(phone)).toEqual(mine);
  await undoRestore();
  expect(everything(phone)).toEqual(latest);
});

test('it lasts 30 days, and then its files go', async () => {
  const { phone } = await afterWrongRestore();
  await visit(phone, '2027-02-06', '2027-02-07');
  expect([await kinds(), pathsUnder(phone, 'documents/files').length]).toEqual([['before'], 2]);
  await visit(phone, '2027-02-08', '2027-02-09', '2027-02-09');
  expect([await kinds(), pathsUnder(phone, 'documents/files').length]).toEqual([[], 1]);
});

test('a day with the clock a year ahead does not end it', async () => {
  const { phone, mine } = await afterWrongRestore();
  await visit(phone, '2028-01-09', '2028-01-09', '2027-01-09');
  await undoRestore();
  expect(everything(phone)).toEqual(mine);
});

test('no file is swept while a way back cannot be read', async () => {
  const { phone, mine } = await afterWrongRestore();
  const failing = jest.spyOn(phone.files, 'readText').mockRejectedValue(new Error('I/O error'));
  await visit(phone, '2027-01-09');
  failing.mockRestore();
  await undoRestore();
  expect(everything(phone)).toEqual(mine);
});

test('a new install has nothing to go back to', async () => {
  await restoreFile(await launchPhone(), wrongBackup);
  expect(await kinds()).toEqual([]);
});
