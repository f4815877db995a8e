import type { ReactNode } from 'react';
import { NextTimes } from '@/app/reminders/NextTimes';
import { useFormat } from '@/components/common/format';
import { SelectField } from '@/components/ui/form/fields';
import { RepeatField } from '@/components/ui/form/RepeatField';
import { timesOf } from '@/rules/habits/kinds';
import { type HabitSchedule, MAX_TIMES_PER_MONTH, MAX_TIMES_PER_WEEK } from '@/rules/habits/schema';
import { describeHabitSchedule } from '@/rules/habits/wording';
import type { EntryDraft } from '@/rules/quickEntry/draft';
import { repeating } from '@/rules/recurrence/schema';

type Repeat = Pick<EntryDraft, 'recurrence' | 'repeatAfter'>;

interface RuleFieldProps {
  draft: Repeat & Pick<EntryDraft, 'type' | 'day' | 'times'>;
  error?: string;
  onChoose(repeat: Repeat): void;
}

/** The repeat row of Quick Entry and of the item editor. */
export function RuleField({
  draft: { type, day, times, recurrence, repeatAfter },
  error,
  onChoose,
}: RuleFieldProps): ReactNode {
  const { weekStart } = useFormat();
  if (timesOf(recurrence)) {
    const [field, most] = recurrence?.timesPerWeek
      ? ['timesPerWeek', MAX_TIMES_PER_WEEK]
      : ['timesPerMonth', MAX_TIMES_PER_MONTH];
    // No number of times means every day.
    const ruleOf = (count: number): HabitSchedule => ({
      ...repeating('daily'),
      [field]: count || undefined,
    });
    const options = Array.from({ length: most + 1 }, (_, value) => ({
      value,
      label: describeHabitSchedule(ruleOf(value), day, weekStart),
    }));
    return (
      <SelectField
        label="Repeat"
        options={options}
        value={timesOf(recurrence)}
        onChange={(count) => onChoose({ recurrence: ruleOf(count), repeatAfter: null })}
      />
    );
  }
  return (
    <RepeatField
      start={day}
      required={type === 'habit'}
      value={recurrence}
      error={error}
      renderPreview={
        type === 'reminder'
          ? (rule) => <NextTimes draft={{ day, times, recurrence: rule }} />
          : undefined
      }
      after={
        type === 'task'
          ? {
              value: repeatAfter,
              onChange: (after) => onChoose({ recurrence: null, repeatAfter: after }),
            }
          : undefined
      }
      onChange={(rule) => onChoose({ recurrence: rule, repeatAfter: null })}
    />
  );
}
