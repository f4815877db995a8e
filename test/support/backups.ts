import { BACKED_UP_COLLECTIONS } from '@/rules/records/collections';
import { makeBackup } from '@/stores/backup/backUp';
import { applyRestore, discardStaged, pickBackup } from '@/stores/backup/restore';
import { addDocument, documentPath } from '@/stores/documents';
import { currentRecords } from '@/stores/records';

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

export async function backupText(phone) {
  return Buffer.from(phone.files.bytesAt((await makeBackup(atOnce)).path)).toString();
}

export async function restoreFile(phone, content) {
  offerFile(phone, content);
  const staged = await pickBackup(atOnce);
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
