import { type ReactNode, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { useFormat } from '@/components/common/format';
import { TextField, TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { splitCheckKey } from '@/rules/habits/checks';
import { dayFormSchema } from '@/rules/habits/draft';
import { amountText } from '@/rules/habits/kindDraft';
import { progressOn } from '@/rules/habits/overview';
import type { Habit } from '@/rules/habits/schema';
import { describeDay, describeGoal } from '@/rules/habits/wording';
import type { Day } from '@/rules/time/days';
import { joinDetails } from '@/rules/words';
import { saveHabitDay } from '@/stores/habits';
import { currentRecords, useRecords } from '@/stores/records';

function DayForm({ habit, day }: { habit: Habit; day: Day }): ReactNode {
  const format = useFormat();
  const mark = format.decimalMark;
  const [progress] = useState(() => progressOn(currentRecords(), habit, day, format.today));
  const {
    amount,
    note = '',
    schedule: { goal },
  } = progress;
  const form = useForm(dayFormSchema(mark), {
    amount: amountText(amount || undefined, mark),
    note,
  });
  return (
    <FormScreen
      eyebrow={joinDetails(format.nearDay(day, 'long'), !goal && describeDay(progress, mark))}
      title={habit.name}
      form={form}
      onSave={(typed) =>
        saveHabitDay(habit.id, day, typed.amount === amount ? { note: typed.note } : typed)
      }
    >
      {goal && (
        <>
          <Hint>{`${describeGoal(goal, mark)}. Enter the day’s total.`}</Hint>
          <TextField
            label="Amount"
            placeholder="0"
            inputMode="decimal"
            autoFocus
            selectTextOnFocus
            {...form.field('amount')}
          />
        </>
      )}
      <TitleField
        label="Note"
        placeholder="How it went"
        autoFocus={!goal}
        {...form.field('note')}
      />
    </FormScreen>
  );
}

/** One day's amount and note. Its id is the key of the day's check, as search gives it. */
export function HabitDayScreen({ route }: RouteProps<'HabitDay'>): ReactNode {
  const { habitId, date } = splitCheckKey(route.params.id);
  const habit = useRecords((records) => records.habits.get(habitId));
  useLeaveWhenGone(habit);
  return habit && <DayForm habit={habit} day={date} />;
}
