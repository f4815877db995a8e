import { documentKind, nameWithExtension } from '@/rules/documents/kind';
import type { StoredDocument } from '@/rules/documents/schema';
import { readPassages, TEXT_PREVIEW_BYTES } from '@/rules/documents/textPreview';
import { documentPath } from './documents';
import { outgoingPath, readFileStart } from './files/wholeFiles';
import { notify } from './notices';
import { ports } from './ports';

export type Preview =
  | { shows: 'unavailable' | 'icon' }
  | { shows: 'image'; uri: string }
  | { shows: 'text'; passages: string[] };

const NOT_COPIED = 'Could not prepare the file. Free some space and try again.';
const NOT_HANDED_OVER = {
  share: 'Could not share the file. Try again.',
  open: 'No app on this phone opens this kind of file. You can still share it.',
};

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
  let problem = NOT_COPIED;
  try {
    await files.copy(documentPath(stored), copy);
    problem = NOT_HANDED_OVER[way];
    await exchange[way](copy, stored.mimeType);
  } catch {
    notify({ text: problem, tone: 'bad' });
  }
}
