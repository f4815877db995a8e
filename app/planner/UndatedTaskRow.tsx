import { memo, type ReactNode } from 'react';
import { describeItem } from '@/app/agenda/describeEntry';
import { KINDS } from '@/app/agenda/kinds';
import { MoveButton } from '@/app/agenda/MoveButton';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { Row } from '@/components/ui/Row';
import type { Occurrence } from '@/rules/agenda/schema';
import type { PlannerItem } from '@/rules/planner/schema';
import { joinDetails } from '@/rules/words';
import { setOccurrenceState } from '@/stores/agenda';
import { useAttachmentCount } from '@/stores/attachments';

/** A task shown without its date: one that has none, or one that is done. */
export const UndatedTaskRow = memo(function UndatedTaskRow({
  task,
  note,
}: {
  task: PlannerItem;
  note?: string;
}): ReactNode {
  const { id, title, done, color = KINDS.task.color } = task;
  const format = useFormat();
  const open = useOpenOccurrence();
  const occurrence: Occurrence = { source: 'item', id, slot: format.today };

  const attached = useAttachmentCount({ kind: 'plannerItems', id: occurrence.id });
  return (
    <Row
      title={title}
      detail={joinDetails(note, describeItem(task))}
      attached={attached}
      struck={done}
      onPress={() => open(occurrence)}
      check={
        <Check
          label={title}
          checked={done}
          onChange={(checked) => setOccurrenceState(occurrence, checked ? 'done' : 'open')}
        />
      }
      color={color}
      actions={!done && <MoveButton occurrence={occurrence} title={title} from={null} />}
    />
  );
});
