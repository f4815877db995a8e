import * as entries from '@/rules/quickEntry/addEntry';
import type { EntryDraft } from '@/rules/quickEntry/draft';
import { currentMoment } from './clock';
import { ports } from './ports';
import { commit, currentRecords } from './records';

/** Gives null when nothing was saved. `elsewhere` says where an entry went that Today does not show. */
export async function addEntry(draft: EntryDraft): Promise<{ elsewhere: string | null } | null> {
  const id = ports().system.newId();
  const saved = await commit((records, { now }) => entries.addEntry(records, draft, id, now));
  return saved
    ? { elsewhere: entries.describeWhereAdded(currentRecords(), draft, id, currentMoment()) }
    : null;
}
