import type { ReactNode } from 'react';
import { TimesField } from '@/app/reminders/TimesField';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { X } from '@/components/icons/glyphs';
import { PressField } from '@/components/ui/form/FieldRow';
import { DateField, TimeField } from '@/components/ui/form/fields';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { USUAL_LENGTH_MINUTES } from '@/rules/planner/draft';
import type { When, WhenChoice } from '@/rules/planner/when';
import { type EntryType, hasEnd } from '@/rules/quickEntry/draft';
import { addMinutes, atClock, clockOf, dayOf, nextFullHour } from '@/rules/time/localTime';
import { useNow } from '@/stores/clock';

export interface WhenFieldsProps {
  type: EntryType;
  when: When;
  errors: { times?: string; end?: string };
  onChoose(choice: WhenChoice): void;
  /** With this, any type can have an end or do without one. */
  onRemoveEnd?(): void;
}

function StartField({ type, when: { times }, errors, onChoose }: WhenFieldsProps): ReactNode {
  const { local } = useNow();
  if (type === 'reminder')
    return (
      <TimesField
        value={times}
        error={errors.times}
        onChange={(picked) => onChoose({ times: picked })}
      />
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

function EndField({
  type,
  when: { day, times, end },
  errors,
  onChoose,
  onRemoveEnd,
}: WhenFieldsProps): ReactNode {
  const format = useFormat();
  const pickDate = usePickDate();
  const [time] = times;
  const lastDay = dayOf(end ?? day);
  const remove = end && onRemoveEnd && (time ?? lastDay !== day) && (
    <Button label="Remove the end" icon={X} iconOnly small onPress={onRemoveEnd} />
  );
  if (!time)
    return (
      <DateField
        label="Ends"
        value={lastDay}
        text={end || hasEnd(type) ? undefined : 'None'}
        error={errors.end}
        onChange={(endDay) => onChoose({ endDay })}
        accessory={remove}
      />
    );

  async function pickLastDay(): Promise<void> {
    const endDay = await pickDate('date', 'End date', lastDay);
    if (endDay) onChoose({ endDay });
  }
  const dayText = lastDay === day ? 'Same day' : format.day(lastDay);
  const dayButton = end && (
    <Button label={dayText} spokenLabel={`End date: ${dayText}`} small onPress={pickLastDay} />
  );
  return (
    <>
      <TimeField
        label="Ends"
        value={clockOf(end ?? addMinutes(atClock(day, time), USUAL_LENGTH_MINUTES))}
        text={end ? undefined : 'None'}
        error={errors.end}
        onChange={(endClock) => onChoose({ endClock })}
        accessory={remove || dayButton}
      />
      {/* A narrow phone has no room for two buttons beside the time. */}
      {remove && <PressField label="End date" text={dayText} onPress={pickLastDay} />}
    </>
  );
}

/** The date, time and end rows of Quick Entry and of the item editor. */
export function WhenFields(props: WhenFieldsProps): ReactNode {
  const { type, when, onChoose } = props;
  const { day, undated, end } = when;
  return (
    <>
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
      {!undated && <StartField {...props} />}
      {!undated && (end !== null || hasEnd(type) || props.onRemoveEnd) && <EndField {...props} />}
    </>
  );
}
