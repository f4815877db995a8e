import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { previewReminder, type Timing } from '@/rules/reminders/changes';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

/** When a new reminder, or the one with `id`, would ring if it were saved now. */
export function NextTimes({ draft, id }: { draft: Timing; id?: string }): ReactNode {
  const format = useFormat();
  const [records, now] = [useAllRecords(), useNow()];
  if (draft.times.length === 0) return null;
  const { next, last } = previewReminder(records, draft, now, id);
  if (next.length === 0) {
    const cause = draft.recurrence ? 'This repeat has ended' : 'This time has passed';
    return <Hint>{`${cause}, so it will not ring.`}</Hint>;
  }
  return (
    <>
      {last && <Hint>{`Ends: ${format.time(last)}`}</Hint>}
      <Hint>{`Next: ${next.map(format.time).join(', ')}`}</Hint>
    </>
  );
}
