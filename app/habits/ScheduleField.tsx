import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { PressField } from '@/components/ui/form/FieldRow';
import { SelectField } from '@/components/ui/form/fields';
import { NextDates } from '@/components/ui/form/NextDates';
import { RepeatSheet } from '@/components/ui/form/RepeatSheet';
import type { FieldProps } from '@/components/ui/form/useForm';
import { WeekdayPicker } from '@/components/ui/form/WeekdayPicker';
import type { Option } from '@/components/ui/OptionRow';
import { Segmented } from '@/components/ui/Segmented';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { type ScheduleStyle, SIMPLE_SCHEDULES, styleOf } from '@/rules/habits/draft';
import { anchorFor, newAnchor } from '@/rules/habits/reschedule';
import {
  type Habit,
  type HabitSchedule,
  MAX_TIMES_PER_MONTH,
  MAX_TIMES_PER_WEEK,
} from '@/rules/habits/schema';
import { withTimesMadeUp } from '@/rules/habits/spans';
import { describeHabitSchedule } from '@/rules/habits/wording';
import { toDayNumber } from '@/rules/time/days';
import { currentRecords } from '@/stores/records';

const CHOSEN_WEEKDAYS = 'Chosen weekdays';

const STYLES: Option<ScheduleStyle>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: CHOSEN_WEEKDAYS },
  { value: 'timesPerWeek', label: 'Times a week', detail: 'On whichever days suit you' },
  { value: 'timesPerMonth', label: 'Times a month' },
  { value: 'custom', label: 'Custom…', detail: 'Every few days, monthly, an end' },
];

const TIMES = Array.from({ length: MAX_TIMES_PER_MONTH }, (_, i) => ({
  value: i + 1,
  label: `${i + 1}`,
}));

/** `habit` is the one being edited, if it exists yet. `fixedDays` offers no number of times. */
export function ScheduleField({
  habit,
  fixedDays,
  value,
  onChange,
  error,
}: FieldProps<HabitSchedule> & { habit?: Habit; fixedDays?: boolean }): ReactNode {
  const { today, weekStart } = useFormat();
  const style = styleOf(value);
  const anchor = habit ? anchorFor(habit, value, today) : today;

  async function choose(): Promise<void> {
    const options = STYLES.filter((option) => !fixedDays || !option.value.startsWith('timesPer'));
    const chosen = await chooseOption('Schedule', options, style);
    if (chosen === 'custom') {
      const start = habit ? newAnchor(habit, today) : today;
      const rule = await openSheet<HabitSchedule>((close) => (
        <RepeatSheet rule={value} start={start} close={close} />
      ));
      if (rule) onChange(rule);
    } else if (chosen && chosen !== style) onChange(SIMPLE_SCHEDULES[chosen]);
  }

  return (
    <>
      <PressField
        label="Schedule"
        text={
          style === 'weekdays' ? CHOSEN_WEEKDAYS : describeHabitSchedule(value, anchor, weekStart)
        }
        onPress={choose}
      />
      {style === 'weekdays' && (
        <WeekdayPicker
          value={value.weekdays}
          error={error}
          onChange={(weekdays) => onChange({ ...value, weekdays })}
        />
      )}
      {style === 'timesPerWeek' && (
        <Segmented
          label="Times a week"
          options={TIMES.slice(0, MAX_TIMES_PER_WEEK)}
          value={value.timesPerWeek}
          onChange={(timesPerWeek) => onChange({ ...value, timesPerWeek })}
        />
      )}
      {style === 'timesPerMonth' && (
        <SelectField
          label="Times"
          options={TIMES}
          value={value.timesPerMonth}
          onChange={(timesPerMonth) => onChange({ ...value, timesPerMonth })}
        />
      )}
      {style === 'custom' && (
        <NextDates
          rule={
            habit
              ? withTimesMadeUp(currentRecords(), habit, { ...value, anchor }, toDayNumber(today))
              : value
          }
          start={anchor}
        />
      )}
    </>
  );
}
