import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { tickOrAsk } from '@/app/bills/PaymentSheet';
import { StepButton } from '@/app/habits/StepButton';
import { Check } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { type AgendaEntry, tickDayOf } from '@/rules/agenda/entry';

interface EntryTickProps {
  entry: AgendaEntry;
  style?: StyleProp<ViewStyle>;
}

/** A check-off small enough for a chip or a half-hour block. */
export function EntryTick({ entry, style }: EntryTickProps): ReactNode {
  const { today } = useFormat();
  const { occurrence, kind, title, state, counted } = entry;
  const day = tickDayOf(entry);
  if (counted) return <StepButton small id={occurrence.id} day={day} />;
  return (
    <Check
      small
      label={title}
      checked={state === 'done'}
      skipped={state === 'skipped'}
      disabled={kind === 'habit' && day > today}
      onChange={(checked) => tickOrAsk(occurrence, checked)}
      style={style}
    />
  );
}
