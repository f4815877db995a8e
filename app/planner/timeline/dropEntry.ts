import { chooseScope } from '@/app/planner/chooseScope';
import type { Format } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { droppedDraft } from '@/rules/planner/drag';
import { editScopes, openOccurrence } from '@/rules/planner/scope';
import { clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { currentRegion } from '@/stores/clock';
import { moveReminder, saveItem } from '@/stores/planner';
import { currentRecords } from '@/stores/records';

/** Saves a drag, asking first how much of a repeating item to move. */
export async function dropEntry(
  entry: AgendaEntry,
  start: LocalTime,
  format: Format,
): Promise<void> {
  if (start === entry.start) return;
  const { source, id, slot } = entry.occurrence;
  const undoText = `Moved to ${format.day(dayOf(start))}, ${format.clock(clockOf(start))}`;
  if (source === 'reminder') {
    await moveReminder(id, start, undoText);
    return;
  }
  const item = currentRecords().plannerItems.get(id);
  if (!item) return;
  const opened = openOccurrence(currentRecords(), item, slot);
  const draft = droppedDraft(opened, start, currentRegion().zone);
  const scope = await chooseScope('Move', item, editScopes(opened, draft));
  if (scope) await saveItem({ id, slot, scope }, draft, undoText);
}
