import type { PickedFile } from '@/ports/fileExchange';
import type { FilePath } from '@/ports/files';
import * as changes from '@/rules/documents/changes';
import type { DocumentDetails } from '@/rules/documents/draft';
import { documentKind, nameWithExtension } from '@/rules/documents/kind';
import type { StoredDocument } from '@/rules/documents/schema';
import { readPassages, TEXT_PREVIEW_BYTES } from '@/rules/documents/textPreview';
import { safeFileName } from '@/rules/fileName';
import { deleteRecord } from './deleted';
import { notifyError } from './errors/report';
import { keepFiles } from './files/newFiles';
import { outgoingPath, readFileStart } from './files/wholeFiles';
import { ports } from './ports';
import { commit } from './records';

const NO_APP = 'No app on this phone opens this kind of file. You can still share it.';

export type Preview =
  | { shows: 'unavailable' | 'icon' }
  | { shows: 'image'; uri: string }
  | { shows: 'text'; passages: string[] };

/** Whatever `localUri` holds, the path stays inside the documents folder. */
export function documentPath({ localUri }: Pick<StoredDocument, 'localUri'>): FilePath {
  return `documents/${localUri.split('/').map(safeFileName).join('/')}`;
}

/** A document, or a file that is about to become one. */
export type AnyFile = StoredDocument | PickedFile;

export function pathOf(file: AnyFile): FilePath {
  return 'path' in file ? file.path : documentPath(file);
}

/** Of several pages, only the first is given the expiry, so that it alerts once. */
export function addDocuments(
  picked: PickedFile[],
  { name, expiry }: DocumentDetails,
): Promise<boolean> {
  return keepFiles(picked, (files) => {
    const pages = files.map((file, index) => (expiry && index === 0 ? { ...file, expiry } : file));
    return commit((records) => changes.addDocuments(records, pages, name));
  });
}

export function editDocument(id: string, details: DocumentDetails): Promise<boolean> {
  return commit((records) => changes.editDocument(records, id, details));
}

export function deleteDocument(id: string): Promise<boolean> {
  return deleteRecord('documents', id, ({ name }) => name);
}

export async function loadThumbnail(file: AnyFile): Promise<Preview> {
  const { files } = ports();
  const path = pathOf(file);
  if ((await files.size(path)) === null) return { shows: 'unavailable' };
  return documentKind(file) === 'image'
    ? { shows: 'image', uri: await files.displayUri(path) }
    : { shows: 'icon' };
}

export async function loadPreview(file: AnyFile): Promise<Preview> {
  const thumbnail = await loadThumbnail(file);
  if (thumbnail.shows !== 'icon' || documentKind(file) !== 'text') return thumbnail;
  const passages = readPassages(await readFileStart(pathOf(file), TEXT_PREVIEW_BYTES));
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
