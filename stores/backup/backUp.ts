import type { FilePath } from '@/ports/files';
import { markBackedUp } from '@/rules/backup/status';
import type { StoredDocument } from '@/rules/documents/schema';
import type { Records } from '@/rules/records/records';
import { timestampOf } from '@/rules/time/moment';
import { currentMoment } from '@/stores/clock';
import { documentPath } from '@/stores/documents';
import { notifyError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import type { Pace } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { commit, currentRecords } from '@/stores/records';
import { discard } from './disk';
import { writeBackup } from './writeBackup';

/** Swept at launch. Only the latest is kept until then, as each may take hundreds of megabytes. */
const BACKUPS: FilePath = 'cache/outgoing/backups';

export interface MadeBackup {
  path: FilePath;
  name: string;
  sizeBytes: number;
  exportedAt: string;
  records: Records;
  /** Documents whose files were gone, so that only their records went in. */
  missingFiles: number;
}

export async function makeBackup(pace: Pace): Promise<MadeBackup> {
  const { files, system } = ports();
  const [records, now] = [currentRecords(), currentMoment()];
  const documents: StoredDocument[] = [];
  for (const stored of records.documents.all()) {
    if ((await files.size(documentPath(stored))) !== null) documents.push(stored);
  }
  const name = `daykeep-backup-${now.today}.json`;
  const path: FilePath = `${BACKUPS}/${system.newId()}/${name}`;
  const exportedAt = timestampOf(now);
  await discard(BACKUPS);
  await writeBackup(path, { records, documents, exportedAt }, pace);
  const missingFiles = records.documents.size - documents.length;
  return {
    path,
    name,
    sizeBytes: (await files.size(path)) ?? 0,
    exportedAt,
    records,
    missingFiles,
  };
}

export async function shareBackup({ path }: MadeBackup): Promise<void> {
  try {
    await ports().exchange.share(path, 'application/json');
  } catch (error) {
    notifyError('sharing', error, 'The share sheet did not open.');
  }
}

/** Only the user can say so: a cancelled share sheet looks like a completed one. */
export async function confirmBackupSaved(backup: MadeBackup): Promise<boolean> {
  const saved = await commit((records, { now }) => markBackedUp(records, backup, now.today));
  if (saved) notify({ text: 'Backup recorded', tone: 'good' });
  return saved;
}
