import type { PickedFile } from '@/ports/fileExchange';
import type { FilePath } from '@/ports/files';
import { deleteDocument, nameDocument } from '@/rules/documents/changes';
import { MAX_DOCUMENT_BYTES, type StoredDocument } from '@/rules/documents/schema';
import { safeFileName } from '@/rules/fileName';
import { messageOf, Refusal } from '@/rules/refusal';
import { timestampOf } from '@/rules/time/moment';
import { currentMoment } from './clock';
import { notify } from './notices';
import { ports } from './ports';
import { commit } from './records';

const NOT_COPIED = 'Could not copy that file, so it was not added. Free some space and try again.';
const TOO_LARGE = 'That file is over 25 MB, so it was not added. Choose a smaller one.';

/** Whatever `localUri` holds, the path stays inside the documents folder. */
export function documentPath({ localUri }: Pick<StoredDocument, 'localUri'>): FilePath {
  return `documents/${localUri.split('/').map(safeFileName).join('/')}`;
}

async function keep(picked: PickedFile): Promise<StoredDocument | undefined> {
  const { files, system } = ports();
  const added: StoredDocument = {
    id: system.newId(),
    name: picked.name.trim() || 'Untitled',
    mimeType: picked.mimeType,
    sizeBytes: picked.sizeBytes,
    localUri: `files/${system.newId()}`,
    addedAt: timestampOf(currentMoment()),
  };
  let saved = false;
  try {
    if (picked.sizeBytes > MAX_DOCUMENT_BYTES) throw new Refusal(TOO_LARGE);
    await files.move(picked.path, documentPath(added));
    saved = await commit((records) => ({ ...records, documents: records.documents.add([added]) }));
    return saved ? added : undefined;
  } finally {
    // A file that cannot be removed now is swept at a later launch.
    if (!saved)
      await Promise.allSettled([files.remove(picked.path), files.remove(documentPath(added))]);
  }
}

/** Has the user pick a file and keeps a copy. Gives nothing if they cancel, or after telling them why not. */
export async function addDocument(): Promise<StoredDocument | undefined> {
  try {
    const picked = await ports().exchange.pick();
    return picked ? await keep(picked) : undefined;
  } catch (error) {
    notify({ text: messageOf(error, NOT_COPIED), tone: 'bad' });
    return undefined;
  }
}

export function renameDocument(id: string, name: string): Promise<boolean> {
  return commit((records) => nameDocument(records, id, name));
}

/** The file stays for Undo, until the next launch sweeps it. */
export function removeDocument(id: string): Promise<boolean> {
  return commit((records) => deleteDocument(records, id), 'Document deleted');
}
