import type { ReactNode } from 'react';
import { TimesField } from '@/app/reminders/TimesField';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { DateField, TimeField } from '@/components/ui/form/fields';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { type EntryDraft, hasEnd } from '@/rules/quickEntry/draft';
import type { Choices } from '@/rules/quickEntry/fill';
import { clockOf, dayOf, nextFullHour } from '@/rules/time/localTime';
import { useNow } from '@/stores/clock';

export interface EntryFieldProps {
  draft: EntryDraft;
  error?: string;
  onChoose(choices: Choices): void;
}

export function DayField({ draft: { type, day, undated }, onChoose }: EntryFieldProps): ReactNode {
  return (
    <DateField
      label="Date"
      value={day}
      text={undated ? 'No date' : undefined}
      onChange={(picked) => onChoose({ day: picked, undated: false })}
      accessory={
        type === 'task' &&
        !undated && <Button label="No date" small onPress={() => onChoose({ undated: true })} />
      }
    />
  );
}

export function StartField({
  draft: { type, times },
  error,
  onChoose,
}: EntryFieldProps): ReactNode {
  const { local } = useNow();
  if (type === 'reminder')
    return (
      <TimesField value={times} error={error} onChange={(picked) => onChoose({ times: picked })} />
    );
  const [time] = times;
  const untimed = hasEnd(type) ? 'All day' : 'Any time';
  return (
    <TimeField
      label={hasEnd(type) ? 'Starts' : 'Time'}
      value={time ?? clockOf(nextFullHour(local))}
      text={time ? undefined : untimed}
      onChange={(picked) => onChoose({ times: [picked] })}
      accessory={time && <Button label={untimed} small onPress={() => onChoose({ times: [] })} />}
    />
  );
}

export function EndField({
  draft: { day, times, end },
  error,
  onChoose,
}: EntryFieldProps): ReactNode {
  const format = useFormat();
  const pickDate = usePickDate();
  if (!end) return null;
  const lastDay = dayOf(end);
  if (times.length === 0)
    return (
      <DateField
        label="Ends"
        value={lastDay}
        error={error}
        onChange={(endDay) => onChoose({ endDay })}
      />
    );

  async function pickLastDay(): Promise<void> {
    const endDay = await pickDate('date', 'End date', lastDay);
    if (endDay) onChoose({ endDay });
  }
  const dayText = lastDay === day ? 'Same day' : format.day(lastDay);
  return (
    <TimeField
      label="Ends"
      value={clockOf(end)}
      error={error}
      onChange={(endClock) => onChoose({ endClock })}
      accessory={
        <Button label={dayText} spokenLabel={`End date: ${dayText}`} small onPress={pickLastDay} />
      }
    />
  );
}
