import type { PickedFile } from '@/ports/fileExchange';
import type { FilePath } from '@/ports/files';
import * as changes from '@/rules/documents/changes';
import { documentKind, nameWithExtension } from '@/rules/documents/kind';
import { localUriOf, MAX_DOCUMENT_BYTES, type StoredDocument } from '@/rules/documents/schema';
import { readPassages, TEXT_PREVIEW_BYTES } from '@/rules/documents/textPreview';
import { safeFileName } from '@/rules/fileName';
import { Refusal } from '@/rules/refusal';
import { timestampOf } from '@/rules/time/moment';
import { discard } from './backup/disk';
import { currentMoment } from './clock';
import { deleteRecord } from './deleted';
import { notifyError } from './errors/report';
import { outgoingPath, readFileStart } from './files/wholeFiles';
import { ports } from './ports';
import { commit } from './records';

const NOT_COPIED = 'Could not copy that file, so it was not added.';
const TOO_LARGE = 'That file is over 25 MB, so it was not added. Choose a smaller one.';
const NO_APP = 'No app on this phone opens this kind of file. You can still share it.';

export type Preview =
  | { shows: 'unavailable' | 'icon' }
  | { shows: 'image'; uri: string }
  | { shows: 'text'; passages: string[] };

/** Whatever `localUri` holds, the path stays inside the documents folder. */
export function documentPath({ localUri }: Pick<StoredDocument, 'localUri'>): FilePath {
  return `documents/${localUri.split('/').map(safeFileName).join('/')}`;
}

function checkDocumentSize(bytes: number): void {
  if (bytes > MAX_DOCUMENT_BYTES) throw new Refusal(TOO_LARGE);
}

async function keep(picked: PickedFile): Promise<StoredDocument | undefined> {
  const { files, system } = ports();
  const added: StoredDocument = {
    id: system.newId(),
    name: picked.name.trim() || 'Untitled',
    mimeType: picked.mimeType,
    sizeBytes: picked.sizeBytes,
    localUri: localUriOf(system.newId()),
    addedAt: timestampOf(currentMoment()),
  };
  let saved = false;
  try {
    await files.move(picked.path, documentPath(added));
    saved = await commit((records) => ({ ...records, documents: records.documents.add([added]) }));
    return saved ? added : undefined;
  } finally {
    if (!saved) await Promise.all([discard(picked.path), discard(documentPath(added))]);
  }
}

/** Has the user pick a file and keeps a copy. Gives nothing if they cancel, or after telling them why not. */
export async function addDocument(): Promise<StoredDocument | undefined> {
  try {
    const picked = await ports().exchange.pick(checkDocumentSize);
    return picked ? await keep(picked) : undefined;
  } catch (error) {
    notifyError('adding a document', error, NOT_COPIED);
    return undefined;
  }
}

export function renameDocument(id: string, name: string): Promise<boolean> {
  return commit((records) => changes.renameDocument(records, id, name));
}

export function deleteDocument(id: string): Promise<boolean> {
  return deleteRecord('documents', id, ({ name }) => name);
}

export async function loadThumbnail(stored: StoredDocument): Promise<Preview> {
  const { files } = ports();
  const path = documentPath(stored);
  if ((await files.size(path)) === null) return { shows: 'unavailable' };
  return documentKind(stored) === 'image'
    ? { shows: 'image', uri: await files.displayUri(path) }
    : { shows: 'icon' };
}

export async function loadPreview(stored: StoredDocument): Promise<Preview> {
  const thumbnail = await loadThumbnail(stored);
  if (thumbnail.shows !== 'icon' || documentKind(stored) !== 'text') return thumbnail;
  const passages = readPassages(await readFileStart(documentPath(stored), TEXT_PREVIEW_BYTES));
  return passages ? { shows: 'text', passages } : thumbnail;
}

/** Gives another app a copy under the document's own name. */
export async function handOverDocument(
  stored: StoredDocument,
  way: 'share' | 'open',
): Promise<void> {
  const { files, exchange } = ports();
  const copy = outgoingPath(nameWithExtension(stored));
  let advice: string | undefined;
  try {
    await files.copy(documentPath(stored), copy);
    if (way === 'open') advice = NO_APP;
    await exchange[way](copy, stored.mimeType);
  } catch (error) {
    notifyError('sharing', error, `Could not ${way} the file.`, advice);
  }
}
