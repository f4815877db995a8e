import type { ReactNode } from 'react';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { joinDetails } from '@/rules/words';
import { setOccurrenceState } from '@/stores/agenda';
import { describeOutcome, describeWhen } from './describeEntry';
import { KINDS } from './kinds';
import { useOpenOccurrence } from './useOpenOccurrence';

function KindIcon({ entry: { kind, state } }: { entry: AgendaEntry }): ReactNode {
  const { good, muted } = useTheme();
  if (kind === 'habit')
    return <Hexagon size={20} filled={state === 'done'} color={state === 'done' ? good : muted} />;
  return kind !== 'bill' && <Icon glyph={KINDS[kind].icon} tone="muted" />;
}

/** An agenda entry with its check-off. Row props replace what it would show by itself. */
export function EntryRow({ entry, ...row }: { entry: AgendaEntry } & Partial<RowProps>): ReactNode {
  const format = useFormat();
  const open = useOpenOccurrence();
  const { occurrence, title, state, amountMinor } = entry;
  return (
    <Row
      title={title}
      detail={joinDetails(describeWhen(entry, format), describeOutcome(entry, format))}
      figure={amountMinor === undefined ? undefined : format.money(amountMinor)}
      struck={state === 'done'}
      check={
        <Check
          label={title}
          hint={row.detail ?? describeWhen(entry, format)}
          checked={state === 'done'}
          skipped={state === 'skipped'}
          disabled={entry.kind === 'habit' && entry.day > format.today}
          onChange={(checked) => setOccurrenceState(occurrence, checked ? 'done' : 'open')}
        />
      }
      endIcon={!row.actions && <KindIcon entry={entry} />}
      onPress={() => open(occurrence)}
      {...row}
    />
  );
}
