import { memo, type ReactNode } from 'react';
import { tickOrAsk } from '@/app/bills/PaymentSheet';
import { StepButton } from '@/app/habits/StepButton';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { Row, type RowProps } from '@/components/ui/Row';
import { type AgendaEntry, tickDayOf } from '@/rules/agenda/entry';
import { canMove } from '@/rules/agenda/move';
import { COLLECTION_OF_SOURCE } from '@/rules/records/collections';
import { dayOf } from '@/rules/time/localTime';
import { useAttachmentCount } from '@/stores/attachments';
import { describeEntry, describeOutcome, describeWhen } from './describeEntry';
import { KINDS } from './kinds';
import { MoveButton } from './MoveButton';
import { useOpenOccurrence } from './useOpenOccurrence';

/** An agenda entry with its check-off, and Move if it can. Row props replace what it would show by itself. */
export const EntryRow = memo(function EntryRow({
  entry,
  ...row
}: { entry: AgendaEntry } & Partial<RowProps>): ReactNode {
  const format = useFormat();
  const open = useOpenOccurrence();
  const { occurrence, title, state, amountMinor } = entry;
  const attached = useAttachmentCount({
    kind: COLLECTION_OF_SOURCE[occurrence.source],
    id: occurrence.id,
  });
  return (
    <Row
      title={title}
      detail={describeEntry(entry, format, describeOutcome(entry, format))}
      figure={amountMinor === undefined ? undefined : format.money(amountMinor)}
      attached={attached}
      struck={state === 'done'}
      checkState={state}
      check={
        entry.counted ? (
          <StepButton id={occurrence.id} day={tickDayOf(entry)} />
        ) : (
          <Check
            label={row.title ?? title}
            hint={row.detail ?? describeWhen(entry, format)}
            checked={state === 'done'}
            skipped={state === 'skipped'}
            disabled={entry.kind === 'habit' && tickDayOf(entry) > format.today}
            onChange={(checked) => tickOrAsk(occurrence, checked)}
          />
        )
      }
      color={entry.color ?? KINDS[entry.kind].color}
      hint={KINDS[entry.kind].name}
      actions={
        canMove(entry) && (
          <MoveButton
            occurrence={occurrence}
            title={title}
            from={entry.allDay ? dayOf(entry.start) : entry.start}
          />
        )
      }
      onPress={() => open(occurrence)}
      {...row}
    />
  );
});
