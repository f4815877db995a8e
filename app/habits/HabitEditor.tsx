import { type ReactNode, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import type { RouteProps } from '@/app/navigation/routes';
import { useFormat } from '@/components/common/format';
import { ColorField } from '@/components/ui/form/ColorField';
import { TimeField, TitleField, ToggleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { nextHabitColor } from '@/rules/habits/changes';
import {
  blankHabitDraft,
  type HabitForm,
  habitFormSchema,
  toHabitDraft,
} from '@/rules/habits/draft';
import { daysFor, takesAnyDay, toKindDraft } from '@/rules/habits/kindDraft';
import { saveHabit } from '@/stores/habits';
import { currentRecords } from '@/stores/records';
import { KindFields } from './KindFields';
import { ScheduleField } from './ScheduleField';

export function HabitEditor({ route }: RouteProps<'HabitEditor'>): ReactNode {
  const [habit] = useState(() => currentRecords().habits.get(route.params?.id ?? ''));
  const { decimalMark } = useFormat();
  const form = useForm(habitFormSchema(decimalMark), (): HabitForm => {
    const draft = habit ? toHabitDraft(habit) : blankHabitDraft(nextHabitColor(currentRecords()));
    return { ...draft, kind: toKindDraft(draft, decimalMark) };
  });
  const { kind } = form.values.kind;
  const reminderTime = kind === 'avoid' ? null : form.values.reminderTime;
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
      <KindFields {...form.field('kind')} />
      {!takesAnyDay(form.values.kind) && (
        <ScheduleField
          habit={habit}
          fixedDays={kind !== 'do'}
          {...form.field('schedule')}
          value={daysFor(form.values.kind, form.values.schedule)}
        />
      )}
      {habit && <Hint>A change leaves earlier days as they were.</Hint>}
      {kind !== 'avoid' && (
        <ToggleField
          label="Reminder"
          value={reminderTime !== null}
          onChange={(on) =>
            form.set({ reminderTime: on ? (habit?.reminderTime ?? MORNING_ALERT) : null })
          }
        />
      )}
      {reminderTime !== null && (
        <TimeField label="Time" {...form.field('reminderTime')} value={reminderTime} />
      )}
    </FormScreen>
  );
}
