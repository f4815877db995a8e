import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { firstSchedule } from '@/rules/reminders/changes';
import type { ReminderDraft } from '@/rules/reminders/draft';
import { LAST_TIME, scheduleSlots } from '@/rules/reminders/slots';
import { addMinutes } from '@/rules/time/localTime';
import { useNow } from '@/stores/clock';

/** When a reminder would ring if it were saved now. */
export function NextTimes({
  draft,
}: {
  draft: Pick<ReminderDraft, 'day' | 'times' | 'recurrence'>;
}): ReactNode {
  const format = useFormat();
  const now = useNow();
  const next = scheduleSlots(firstSchedule(draft, now), addMinutes(now.local, 1), LAST_TIME, 3);
  return (
    <Hint>
      {next.length > 0
        ? `Next: ${next.map(format.time).join(', ')}`
        : 'This time has passed, so it will not ring.'}
    </Hint>
  );
}
