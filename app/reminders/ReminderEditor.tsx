import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import {
  DateField,
  SelectField,
  TextField,
  TitleField,
  ToggleField,
} from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { RepeatField } from '@/components/ui/form/RepeatField';
import { useForm } from '@/components/ui/form/useForm';
import { SNOOZE_CHOICES } from '@/rules/records/fields';
import { followStart } from '@/rules/recurrence/draft';
import { repeating } from '@/rules/recurrence/schema';
import { blankReminderDraft, reminderDraftSchema, toReminderDraft } from '@/rules/reminders/draft';
import { FOLLOW_UPS } from '@/rules/reminders/source';
import { type Clock, nextFullHour } from '@/rules/time/localTime';
import { currentMoment } from '@/stores/clock';
import { currentRecords } from '@/stores/records';
import { deleteAskingAboutHistory, saveAskingAboutHistory } from './keepHistory';
import { NextTimes } from './NextTimes';
import { SoundField } from './SoundField';
import { TimesField } from './TimesField';

const SNOOZE_OPTIONS = SNOOZE_CHOICES.map((value) => ({ value, label: `${value} minutes` }));

export function ReminderEditor({ route, navigation }: RouteProps<'ReminderEditor'>): ReactNode {
  const { largeText } = useTheme();
  const [reminder] = useState(() => currentRecords().reminders.get(route.params?.id ?? ''));
  const form = useForm(reminderDraftSchema, () =>
    reminder
      ? toReminderDraft(reminder)
      : blankReminderDraft(
          nextFullHour(currentMoment().local),
          currentRecords().settings.defaultSound,
        ),
  );
  const { day, times, recurrence, repeatUntilDone, snoozeMinutes } = form.values;

  // Twice a day nearly always means every day, and a forgotten repeat would be silent tomorrow.
  function changeTimes(picked: Clock[]): void {
    const becomesDaily = !reminder && !recurrence && times.length === 1 && picked.length === 2;
    form.set({ times: picked, recurrence: becomesDaily ? repeating('daily') : recurrence });
  }

  return (
    <FormScreen
      eyebrow={reminder ? 'Edit' : 'New'}
      title="Reminder"
      aside={
        reminder && (
          <Button
            label="History"
            icon={History}
            iconOnly={largeText}
            small
            onPress={() =>
              navigation.navigate('ReminderHistory', { id: reminder.id }, { pop: true })
            }
          />
        )
      }
      form={form}
      onSave={(draft) => saveAskingAboutHistory(draft, reminder)}
      onDelete={reminder && (() => deleteAskingAboutHistory(reminder))}
    >
      <PermissionBanner always />
      <TitleField
        label="Title"
        placeholder="Morning tablets"
        autoFocus={!reminder}
        {...form.field('title')}
      />
      <TextField label="Note" placeholder="Optional" multiline {...form.field('note')} />
      <DateField
        label={recurrence ? 'From' : 'Date'}
        value={day}
        onChange={(picked) =>
          form.set({ day: picked, recurrence: followStart(recurrence, day, picked) })
        }
      />
      <TimesField {...form.field('times')} onChange={changeTimes} />
      <RepeatField
        start={day}
        {...form.field('recurrence')}
        renderPreview={(rule) => (
          <NextTimes draft={{ day, times, recurrence: rule }} id={reminder?.id} />
        )}
      />
      <SoundField label="Sound" {...form.field('sound')} />
      <SelectField label="Snooze" options={SNOOZE_OPTIONS} {...form.field('snoozeMinutes')} />
      <ToggleField
        label="Repeat until done"
        text={repeatUntilDone ? `${FOLLOW_UPS.length} more, ${snoozeMinutes} min apart` : 'Off'}
        {...form.field('repeatUntilDone')}
      />
      <NextTimes draft={form.values} id={reminder?.id} />
    </FormScreen>
  );
}
