import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { Button } from '@/components/common/Button';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { Row } from '@/components/ui/Row';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import type { Occurrence } from '@/rules/agenda/schema';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Day } from '@/rules/time/days';
import { setOccurrenceState } from '@/stores/agenda';
import { planTask } from '@/stores/planner';

export function UndatedTaskRow({ task: { id, title, done } }: { task: PlannerItem }): ReactNode {
  const format = useFormat();
  const open = useOpenOccurrence();
  const pickDate = usePickDate();
  const occurrence: Occurrence = { source: 'item', id, slot: format.today };

  function planFor(day: Day | undefined): void {
    if (day)
      void planTask(id, day, `Planned for ${day === format.today ? 'today' : format.day(day)}`);
  }

  return (
    <Row
      title={title}
      struck={done}
      onPress={() => open(occurrence)}
      check={
        <Check
          label={title}
          checked={done}
          onChange={(checked) => setOccurrenceState(occurrence, checked ? 'done' : 'open')}
        />
      }
      actions={
        !done && (
          <>
            <Button
              label="Today"
              spokenLabel={`Plan ${title} for today`}
              small
              onPress={() => planFor(format.today)}
            />
            <Button
              label={`Plan ${title} for another day`}
              icon={CalendarPlus}
              iconOnly
              small
              onPress={async () => planFor(await pickDate('date', 'Plan for', format.today))}
            />
          </>
        )
      }
    />
  );
}
