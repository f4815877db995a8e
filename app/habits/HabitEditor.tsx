import { type ReactNode, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import type { RouteProps } from '@/app/navigation/routes';
import { ColorField } from '@/components/ui/form/ColorField';
import { TimeField, TitleField, ToggleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { nextHabitColor } from '@/rules/habits/changes';
import { blankHabitDraft, habitDraftSchema, toHabitDraft } from '@/rules/habits/draft';
import { saveHabit } from '@/stores/habits';
import { currentRecords } from '@/stores/records';
import { ScheduleField } from './ScheduleField';

export function HabitEditor({ route }: RouteProps<'HabitEditor'>): ReactNode {
  const [habit] = useState(() => currentRecords().habits.get(route.params?.id ?? ''));
  const form = useForm(habitDraftSchema, () =>
    habit ? toHabitDraft(habit) : blankHabitDraft(nextHabitColor(currentRecords())),
  );
  const { reminderTime } = form.values;
  return (
    <FormScreen
      eyebrow={habit ? 'Edit' : 'New'}
      title="Habit"
      form={form}
      onSave={(draft) => saveHabit(draft, habit?.id)}
    >
      {reminderTime !== null && <PermissionBanner always />}
      <TitleField label="Name" placeholder="Stretch" autoFocus={!habit} {...form.field('name')} />
      <ColorField {...form.field('color')} />
      <ScheduleField habit={habit} {...form.field('schedule')} />
      {habit && <Hint>A new schedule leaves earlier days as they were.</Hint>}
      <ToggleField
        label="Reminder"
        value={reminderTime !== null}
        onChange={(on) =>
          form.set({ reminderTime: on ? (habit?.reminderTime ?? MORNING_ALERT) : null })
        }
      />
      {reminderTime !== null && (
        <TimeField label="Time" {...form.field('reminderTime')} value={reminderTime} />
      )}
    </FormScreen>
  );
}
