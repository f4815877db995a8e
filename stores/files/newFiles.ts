import type { PickedFile } from '@/ports/fileExchange';
import type { FilePath } from '@/ports/files';
import type { FileSource } from '@/ports/pickers';
import { localUriOf, MAX_DOCUMENT_BYTES, type StoredDocument } from '@/rules/documents/schema';
import { Refusal } from '@/rules/refusal';
import { discard } from '@/stores/backup/disk';
import { currentMoment } from '@/stores/clock';
import { explainError, logError, notifyError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import { ports } from '@/stores/ports';

const NOT_COPIED = 'Could not copy that file, so it was not added.';
const TOO_LARGE = 'That file is over 25 MB, so it was not added. Choose a smaller one.';

function checkDocumentSize(bytes: number): void {
  if (bytes > MAX_DOCUMENT_BYTES) throw new Refusal(TOO_LARGE);
}

async function pickSeveral(source: FileSource): Promise<PickedFile[]> {
  const results = await ports().pickers.pickFrom(source, checkDocumentSize);
  const picked = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    const why = explainError('adding a document', failure.reason, NOT_COPIED);
    const count = `Left out ${results.length - picked.length} of ${results.length}.`;
    notify({ text: results.length > 1 ? `${count} ${why}` : why, tone: 'bad' });
  }
  return picked;
}

/**
 * Copies what the user picks to the cache, where it waits for `keepFiles` or `discardFiles`.
 * Gives none if they cancel, or after telling them why not.
 */
export async function pickFiles(
  source: FileSource | 'oneFile',
): Promise<PickedFile[] | 'cameraRefused'> {
  const { exchange, pickers } = ports();
  try {
    if (source === 'camera' && !(await pickers.askForCamera())) return 'cameraRefused';
    if (source !== 'oneFile') return await pickSeveral(source);
    const picked = await exchange.pick(checkDocumentSize);
    return picked ? [picked] : [];
  } catch (error) {
    const outcome = source === 'camera' ? 'Could not take a photo.' : NOT_COPIED;
    notifyError('adding a document', error, outcome);
    return [];
  }
}

export async function discardFiles(picked: readonly PickedFile[]): Promise<void> {
  await Promise.all(picked.map(({ path }) => discard(path)));
}

/**
 * Moves picked files to the private folder, and has `save` name and commit their records. If that
 * fails they wait in the cache again, so that the form can be saved a second time.
 */
export async function keepFiles(
  picked: readonly PickedFile[],
  save: (documents: StoredDocument[]) => Promise<boolean>,
): Promise<boolean> {
  const { files, system } = ports();
  const { instant } = currentMoment();
  const moves = picked.map(({ path: from, ...file }, index) => {
    const localUri = localUriOf(system.newId());
    // Lists put the newest first, so this keeps a letter's pages in their order.
    const addedAt = new Date(instant + picked.length - 1 - index).toISOString();
    const to: FilePath = `documents/${localUri}`;
    return { from, to, done: false, stored: { id: system.newId(), ...file, localUri, addedAt } };
  });
  try {
    for (const move of moves) {
      await files.move(move.from, move.to);
      move.done = true;
    }
    if (await save(moves.map(({ stored }) => stored))) return true;
  } catch (error) {
    notifyError('adding a document', error, NOT_COPIED);
  }
  for (const { from, to, done } of moves) {
    if (done) await files.move(to, from).catch((error) => logError('tidying up', error));
    await discard(to);
  }
  return false;
}
