import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { scheduleIfSaved } from '@/rules/reminders/changes';
import type { Timing } from '@/rules/reminders/reschedule';
import { finalSlot, LAST_TIME, scheduleSlots } from '@/rules/reminders/slots';
import { addMinutes } from '@/rules/time/localTime';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

/** When a new reminder, or the one with `id`, would ring if it were saved now. */
export function NextTimes({ draft, id }: { draft: Timing; id?: string }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const schedule = scheduleIfSaved(useAllRecords(), draft, now, id);
  const next = scheduleSlots(schedule, addMinutes(now.local, 1), LAST_TIME, 3);
  if (next.length === 0) {
    const cause = draft.recurrence ? 'This repeat has ended' : 'This time has passed';
    return <Hint>{`${cause}, so it will not ring.`}</Hint>;
  }
  const last = finalSlot(schedule);
  return (
    <>
      {last && <Hint>{`Ends: ${format.time(last)}`}</Hint>}
      <Hint>{`Next: ${next.map(format.time).join(', ')}`}</Hint>
    </>
  );
}
