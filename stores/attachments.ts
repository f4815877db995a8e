import type { PickedFile } from '@/ports/fileExchange';
import { attachToSaved, type SavedOwner } from '@/rules/attachments/changes';
import { countAttached } from '@/rules/attachments/links';
import { type Target } from '@/rules/attachments/schema';
import type { CollectionName } from '@/rules/records/collections';
import { keepFiles } from './files/newFiles';
import { notify } from './notices';
import { commit, useRecords } from './records';

/** All that a form's Attach row holds. */
export interface Attached {
  targets: Target[];
  files: PickedFile[];
  /** A file is still on its way in. */
  copying?: boolean;
}

/** `commit`, for a form: its record, links and new files are saved together, or not at all. */
export async function commitAttaching(
  owner: SavedOwner,
  attached: Attached | undefined,
  ...[change, undoText]: Parameters<typeof commit>
): Promise<boolean> {
  if (!attached) return commit(change, undoText);
  if (attached.copying) {
    notify({ text: 'A file is still being copied. Save when it shows.' });
    return false;
  }
  return keepFiles(attached.files, (files) =>
    commit((records, context) => {
      const saved = change(records, context);
      return attachToSaved(records, saved, owner, { ...attached, files }, context.now.today);
    }, undoText),
  );
}

/** For a row's paperclip. */
export function useAttachmentCount({ kind, id }: { kind: CollectionName; id: string }): number {
  return useRecords((records) => countAttached(records, kind, id));
}
