import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { nextOccurrences } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import type { Day } from '@/rules/time/days';

/** A rule's next three dates, so that the user can see that it means what they meant. */
export function NextDates({ rule, start }: { rule: Recurrence | null; start: Day }): ReactNode {
  const format = useFormat();
  if (!rule) return null;
  const days = nextOccurrences(rule, start, format.today, 3).map((day) => format.day(day, 'short'));
  return <Hint>{days.length > 0 ? `Next: ${days.join(', ')}` : 'No dates are left.'}</Hint>;
}
