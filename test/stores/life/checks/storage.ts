import { emptyTable, mapTables } from '@/rules/records/records';
import { SUMMARIES } from '@/rules/records/summaries';
import { discardStaged, pickBackup } from '@/stores/backup/restore';
import { RecordKeeper } from '@/stores/saving/recordKeeper';
import { atOnce, backupText, offerFile, plainRecords } from '../../../support/backups';
import { MemoryStorage } from '../../../support/memoryStorage';
import { expectLines } from '../view';

/** Written out here, so that a reference that the app forgets to declare is still checked. */
const REFERENCES = [
  ['occurrenceMarks', 'ownerId', ['reminders', 'plannerItems']],
  ['snoozes', 'id', ['reminders', 'plannerItems', 'habits', 'bills']],
  ['habitChecks', 'habitId', ['habits']],
  ['billPayments', 'billId', ['bills']],
  ['expenses', 'categoryId', ['categories']],
  ['bills', 'categoryId', ['categories']],
  ['labSummaries', 'documentId', ['documents']],
];

/** A restore gives files new names, and leaves out what belongs to the phone. */
function portable(records) {
  const { settings, ...collections } = plainRecords(records);
  for (const stored of Object.values(collections.documents)) delete stored.localUri;
  return collections;
}

const summariesOf = (records) =>
  SUMMARIES.map((summary) =>
    [...records[summary.name].parts.keys()].sort().map((part) => summary.of(records, part)),
  );

export const checks = {
  'nothing is orphaned'({ after: { records } }) {
    const orphans = REFERENCES.flatMap(([name, field, owners]) =>
      records[name]
        .all()
        .filter((row) => row[field] && !owners.some((owner) => records[owner].get(row[field])))
        .map((row) => `${name} ${JSON.stringify(row)}`),
    );
    expectLines(orphans, []);
  },

  async 'a reload equals memory'({ after }, { phone }) {
    const copy = new MemoryStorage();
    for (const [key, bytes] of phone.storage.disk) copy.values.set(key, bytes.toString());
    const stored = await new RecordKeeper(copy).load();
    expect(plainRecords(stored)).toEqual(plainRecords(after.records));
    const afresh = mapTables(stored, (name, table) => emptyTable(name).add(table.all()));
    expect(summariesOf(stored)).toEqual(summariesOf(afresh));
  },

  async 'a restore equals memory'({ before, after }, { phone }) {
    if (after.records === before.records) return;
    offerFile(phone, await backupText(phone));
    const staged = await pickBackup(atOnce);
    await discardStaged(staged);
    expect(portable(staged.records)).toEqual(portable(after.records));
  },
};
