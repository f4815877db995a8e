import { BACKED_UP_COLLECTIONS } from '@/rules/records/collections';
import { makeBackup } from '@/stores/backup/backUp';
import { useRecovery } from '@/stores/backup/repair';
import {
  applyRestore,
  discardStaged,
  pickBackup,
  stageRepair,
  stageSnapshot,
} from '@/stores/backup/restore';
import { documentPath } from '@/stores/documents';
import { commit, currentRecords } from '@/stores/records';
import { addDocument } from './attachments';
import { anExpense, at } from './builders';

export const atOnce = async () => undefined;

/** Bytes of every value, in an order that `seed` decides. */
export const someBytes = (length, seed = 1) =>
  new Uint8Array(length).map(() => (seed = (seed * 48_271) % 2_147_483_647) >> 8);

export function plainRecords(records) {
  const rows = BACKED_UP_COLLECTIONS.map((name) => [
    name,
    Object.fromEntries(records[name].all().map((row) => [records[name].keyOf(row), row])),
  ]);
  return JSON.parse(JSON.stringify({ ...Object.fromEntries(rows), settings: records.settings }));
}

/** What the user has: each document's content in place of its path. */
export function everything(phone) {
  const plain = plainRecords(currentRecords());
  for (const stored of Object.values(plain.documents)) {
    const bytes = phone.files.contents.get(documentPath(stored));
    stored.localUri = bytes ? Buffer.from(bytes).toString('base64') : null;
  }
  return plain;
}

export function pathsUnder(phone, folder) {
  return [...phone.files.contents.keys()].filter((path) => path.startsWith(folder)).sort();
}

export function offerFile(phone, content, name = 'backup.json', mimeType = 'application/json') {
  const isJson = typeof content !== 'string' && !ArrayBuffer.isView(content);
  const bytes = new Uint8Array(Buffer.from(isJson ? JSON.stringify(content) : content));
  phone.exchange.toPick.push({ name, mimeType, bytes });
}

export function addFile(phone, name, bytes) {
  offerFile(phone, bytes, name, 'application/pdf');
  return addDocument();
}

export const spend = (fields = {}) =>
  commit((records) => ({ ...records, expenses: records.expenses.add([anExpense(fields)]) }));

/** Starts the app on the morning of each day, as the phone's clock has it. */
export async function visit(phone, ...days) {
  for (const day of days) {
    jest.spyOn(Date, 'now').mockReturnValue(at(`${day}T08:00`).instant);
    await phone.launch();
  }
}

export async function backupBytes(phone) {
  return Buffer.from(phone.files.bytesAt((await makeBackup(atOnce)).path));
}

export async function backupText(phone) {
  return (await backupBytes(phone)).toString();
}

export const RECOVERY_KEY = '0123456789abcdef00112233445566ff';

/** A user who types this key, and gives up if it does not fit. */
export const typing = (key) => async (fits) => ((await fits(key)) ? key : undefined);

export const goBackTo = async (snapshot) => applyRestore(await stageSnapshot(snapshot, atOnce));

export const repair = async () => applyRestore(await stageRepair(useRecovery.getState().repair));

/** Does not go ahead if a document is damaged. */
export async function restoreFile(phone, content, key = undefined) {
  offerFile(phone, content);
  const staged = await pickBackup(atOnce, typing(key));
  if (staged.damagedFiles.length > 0) {
    await discardStaged(staged);
    throw new Error(`Damaged: ${staged.damagedFiles}`);
  }
  const restored = await applyRestore(staged);
  await discardStaged(staged);
  return restored;
}

/** A backup with none of Daykeep's additions to the format. */
export function plainBackup(data = {}, documents = []) {
  return {
    format: 'daily-backup',
    schemaVersion: 1,
    exportedAt: '2027-01-05T09:00:00Z',
    data: {
      plannerItems: [],
      reminders: [],
      habits: [],
      habitChecks: [],
      expenses: [],
      categories: [],
      bills: [],
      vitals: [],
      labSummaries: [],
      notes: [],
      documents: [],
      settings: { currencySymbol: '€', weekStart: 0, defaultSound: 'ding', schemaVersion: 1 },
      ...data,
    },
    documents,
  };
}
