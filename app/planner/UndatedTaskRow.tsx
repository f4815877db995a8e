import type { ReactNode } from 'react';
import { KINDS } from '@/app/agenda/kinds';
import { MoveButton } from '@/app/agenda/MoveButton';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { Row } from '@/components/ui/Row';
import type { Occurrence } from '@/rules/agenda/schema';
import type { PlannerItem } from '@/rules/planner/schema';
import { setOccurrenceState } from '@/stores/agenda';

export function UndatedTaskRow({ task: { id, title, done } }: { task: PlannerItem }): ReactNode {
  const format = useFormat();
  const open = useOpenOccurrence();
  const occurrence: Occurrence = { source: 'item', id, slot: format.today };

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
      color={KINDS.task.color}
      actions={!done && <MoveButton occurrence={occurrence} title={title} from={null} />}
    />
  );
}
