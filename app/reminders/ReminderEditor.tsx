import { type ReactNode, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { AttachField } from '@/app/attachments/AttachField';
import { useAttachments } from '@/app/attachments/useAttachments';
import { addAskingAboutToday } from '@/app/medicines/askAboutToday';
import { DoseFields, StockFields } from '@/app/medicines/DoseFields';
import type { RouteProps } from '@/app/navigation/routes';
import { useFormat } from '@/components/common/format';
import {
  CountField,
  DateField,
  SelectField,
  TextField,
  TitleField,
  ToggleField,
} from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { RepeatField } from '@/components/ui/form/RepeatField';
import { useForm } from '@/components/ui/form/useForm';
import type { Option } from '@/components/ui/OptionRow';
import type { DecimalMark } from '@/rules/decimals';
import { VITAL_NAMES, VITAL_TYPES } from '@/rules/health/units';
import { supplyOf } from '@/rules/medicines/stock';
import { SNOOZE_CHOICES } from '@/rules/records/fields';
import { followStart } from '@/rules/recurrence/draft';
import { repeating } from '@/rules/recurrence/schema';
import { blankReminderDraft, FIRST_DOSE, toReminderDraft } from '@/rules/reminders/draft';
import {
  type DosePlan,
  draftOf,
  planOf,
  type ReminderForm,
  reminderFormSchema,
  toReminderForm,
} from '@/rules/reminders/form';
import { nextOpenSlots } from '@/rules/reminders/history';
import type { Reminder } from '@/rules/reminders/schema';
import { FOLLOW_UPS } from '@/rules/reminders/source';
import { atClock, type Clock, dayOf, nextFullHour, START_OF_DAY } from '@/rules/time/localTime';
import { userDayOf } from '@/rules/time/moment';
import { currentMoment } from '@/stores/clock';
import { currentRecords } from '@/stores/records';
import { HistoryButton } from './HistoryButton';
import { deleteAskingAboutHistory, saveAskingAboutHistory } from './keepHistory';
import { NextTimes } from './NextTimes';
import { SoundField } from './SoundField';
import { TimesField } from './TimesField';

const SNOOZE_OPTIONS = SNOOZE_CHOICES.map((value) => ({ value, label: `${value} minutes` }));
const READING_OPTIONS = [
  { value: null, label: 'No reading' },
  ...VITAL_TYPES.map((value) => ({ value, label: VITAL_NAMES[value] })),
];
const PLAN_OPTIONS: Option<DosePlan>[] = [
  { value: 'times', label: 'At set times' },
  { value: 'asNeeded', label: 'As needed', detail: 'No alerts. One tap records a dose' },
  { value: 'taper', label: 'As a taper', detail: 'The dose changes every few days' },
  { value: 'cycle', label: 'In cycles', detail: 'Such as 21 days on and 7 off' },
];

function firstValues(
  reminder: Reminder | undefined,
  isMedicine: boolean,
  mark: DecimalMark,
): ReminderForm {
  const [records, { today, local }] = [currentRecords(), currentMoment()];
  if (reminder)
    return toReminderForm(
      toReminderDraft(reminder),
      supplyOf(records, reminder, today)?.left,
      mark,
    );
  const at = isMedicine ? atClock(dayOf(local), FIRST_DOSE) : nextFullHour(local);
  const blank = toReminderForm(
    blankReminderDraft(at, records.settings.defaultSound),
    undefined,
    mark,
  );
  return isMedicine ? { ...blank, isMedicine, recurrence: repeating('daily') } : blank;
}

export function ReminderEditor({ route, navigation }: RouteProps<'ReminderEditor'>): ReactNode {
  const [reminder] = useState(() => currentRecords().reminders.get(route.params?.id ?? ''));
  const format = useFormat();
  const isNewMedicine = !reminder && !!route.params?.medicine;
  const [first] = useState(() => firstValues(reminder, isNewMedicine, format.decimalMark));
  const form = useForm(reminderFormSchema(format.decimalMark, first.left, reminder?.dose), first);
  const { day, times, recurrence, repeatUntilDone, snoozeMinutes, isMedicine } = form.values;
  const attachments = useAttachments('reminders', reminder?.id);
  const plan = planOf(form.values);
  const draft = draftOf(form.values, format.decimalMark);

  // A taper or a cycle counts its days from its start, which for an old medicine is the next dose.
  function changePlan(next: DosePlan): void {
    form.set({ plan: next });
    if (!reminder) return;
    const from = atClock(currentMoment().calendarDay, START_OF_DAY);
    const [nextDose = from] = nextOpenSlots(currentRecords(), reminder, from, 1);
    const startsAnew = next !== first.plan && (next === 'taper' || next === 'cycle');
    const start = next === 'taper' ? userDayOf(nextDose, currentMoment()) : dayOf(nextDose);
    form.set({ day: startsAnew ? start : first.day });
  }

  // Twice a day nearly always means every day, and a forgotten repeat would be silent tomorrow.
  function changeTimes(picked: Clock[]): void {
    const becomesDaily = !reminder && !recurrence && times.length === 1 && picked.length === 2;
    form.set({ times: picked, recurrence: becomesDaily ? repeating('daily') : recurrence });
  }

  return (
    <FormScreen
      eyebrow={reminder ? 'Edit' : 'New'}
      title={isMedicine ? 'Medicine' : 'Reminder'}
      aside={
        reminder && (
          <HistoryButton
            onPress={() =>
              navigation.navigate('ReminderHistory', { id: reminder.id }, { pop: true })
            }
          />
        )
      }
      form={attachments.guard(form)}
      onSave={(checked) =>
        reminder
          ? saveAskingAboutHistory(checked, reminder, attachments)
          : addAskingAboutToday(checked, format, attachments)
      }
      onDelete={reminder && (() => deleteAskingAboutHistory(reminder))}
    >
      <PermissionBanner always />
      <TitleField
        label="Title"
        placeholder={isMedicine ? 'Metformin 500 mg' : 'Morning tablets'}
        autoFocus={!reminder}
        {...form.field('title')}
      />
      <TextField label="Note" placeholder="Optional" multiline {...form.field('note')} />
      {!isNewMedicine && (
        <ToggleField
          label="Medicine"
          text={isMedicine ? 'Yes' : 'No'}
          {...form.field('isMedicine')}
        />
      )}
      {isMedicine && (
        <>
          <SelectField label="Taken" options={PLAN_OPTIONS} value={plan} onChange={changePlan} />
          <DoseFields form={form} />
        </>
      )}
      {plan !== 'asNeeded' && (
        <>
          <DateField
            label={recurrence || plan !== 'times' ? 'From' : 'Date'}
            value={day}
            onChange={(picked) =>
              form.set({ day: picked, recurrence: followStart(recurrence, day, picked) })
            }
          />
          <TimesField {...form.field('times')} onChange={changeTimes} />
        </>
      )}
      {plan === 'times' && (
        <RepeatField
          start={day}
          {...form.field('recurrence')}
          renderPreview={(rule) => (
            <NextTimes draft={{ day, times, recurrence: rule }} id={reminder?.id} />
          )}
        />
      )}
      {plan === 'cycle' && (
        <>
          <CountField label="Days on" unit="day" {...form.field('daysOn')} />
          <CountField label="Days off" unit="day" {...form.field('daysOff')} />
        </>
      )}
      {isMedicine ? (
        <StockFields form={form} />
      ) : (
        <SelectField
          label="Asks for"
          options={READING_OPTIONS}
          value={form.values.reading}
          onChange={(reading) =>
            form.set({ reading, title: form.values.title || (reading ? VITAL_NAMES[reading] : '') })
          }
        />
      )}
      {(isMedicine || attachments.count > 0) && <AttachField attachments={attachments} />}
      {plan !== 'asNeeded' && (
        <>
          <SoundField label="Sound" {...form.field('sound')} />
          <SelectField label="Snooze" options={SNOOZE_OPTIONS} {...form.field('snoozeMinutes')} />
          <ToggleField
            label="Repeat until done"
            text={repeatUntilDone ? `${FOLLOW_UPS.length} more, ${snoozeMinutes} min apart` : 'Off'}
            {...form.field('repeatUntilDone')}
          />
          {draft && <NextTimes draft={draft} id={reminder?.id} />}
        </>
      )}
    </FormScreen>
  );
}
