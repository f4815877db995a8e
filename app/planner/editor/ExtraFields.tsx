import type { ReactNode } from 'react';
import { KINDS } from '@/app/agenda/kinds';
import { foldedAttachments } from '@/app/attachments/AttachField';
import type { Attachments } from '@/app/attachments/useAttachments';
import { AlertField } from '@/app/planner/fields/AlertField';
import { RuleField } from '@/app/planner/fields/RuleField';
import { ColorField } from '@/components/ui/form/ColorField';
import { TextField, TitleField } from '@/components/ui/form/fields';
import { FoldedFields } from '@/components/ui/form/FoldedFields';
import { NextDates } from '@/components/ui/form/NextDates';
import type { Form } from '@/components/ui/form/useForm';
import { usualLeads } from '@/rules/planner/alertLeads';
import { canPause, type ItemDraft } from '@/rules/planner/draft';
import { lastDayOf } from '@/rules/planner/occurrences';
import type { Day } from '@/rules/time/days';
import { dayOf, minutesBetween } from '@/rules/time/localTime';
import { currentMoment } from '@/stores/clock';
import { AwayField } from './AwayField';
import { StepsField } from './StepsField';
import { ZoneField } from './ZoneField';

interface ExtraFieldsProps {
  form: Form<ItemDraft, ItemDraft>;
  attachments: Attachments;
  isCopy: boolean;
  /** The day that the repeat is reckoned from. */
  repeatDay: Day;
  showsNextDates: boolean;
}

/** Everything that an item can do without, folded away until it is used. */
export function ExtraFields({
  form,
  attachments,
  isCopy,
  repeatDay,
  showsNextDates,
}: ExtraFieldsProps): ReactNode {
  const { values, field } = form;
  const { type, dated, allDay, start, end, recurrence, repeatAfter, alerts } = values;
  const usualColor = KINDS[type].color;

  function switchAlert(on: boolean): void {
    const minutesAway = minutesBetween(currentMoment().local, start);
    form.set({ alerts: on ? usualLeads(type, allDay, minutesAway) : [] });
  }

  const repeat = (
    <>
      <RuleField
        draft={{ ...values, day: repeatDay, times: [] }}
        error={form.errors.recurrence}
        onChoose={(chosen) => form.set({ ...chosen, dated: dated || chosen.recurrence !== null })}
      />
      {showsNextDates && <NextDates rule={recurrence} start={repeatDay} />}
    </>
  );
  const zone = <ZoneField start={start} end={end} {...field('zone')} />;
  const place = <TitleField label="Place" {...field('place')} />;
  const alert = (
    <AlertField
      type={type}
      allDay={allDay}
      on={alerts.length > 0}
      leads={alerts}
      onSwitch={switchAlert}
      onChoose={field('alerts').onChange}
    />
  );
  const away = (
    <AwayField period={{ from: dayOf(start), to: lastDayOf(values) }} {...field('pauses')} />
  );
  const color = (
    <ColorField
      value={values.color ?? usualColor}
      onChange={(chosen) => form.set({ color: chosen === usualColor ? null : chosen })}
    />
  );
  const notes = <TextField label="Notes" multiline {...field('notes')} />;
  const stepsTitle = type === 'appointment' ? 'Steps and questions' : 'Steps';
  const steps = <StepsField key={String(isCopy)} title={stepsTitle} {...field('steps')} />;

  return (
    <FoldedFields
      fields={[
        (dated || !!repeatAfter) && {
          name: 'Repeat',
          used: !!(recurrence ?? repeatAfter),
          row: repeat,
          more: type === 'appointment' && 'For a regular visit',
        },
        dated &&
          !allDay && {
            name: 'Time zone',
            used: !!values.zone,
            row: zone,
            more: 'For a flight or a call abroad',
          },
        { name: 'Place', used: !!values.place, row: place, more: type === 'task' && 'Where it is' },
        dated && { name: 'Alert', used: true, row: alert },
        canPause(values) && { name: 'Away', used: values.pauses.length > 0, row: away },
        { name: 'Colour', used: !!values.color, row: color, more: 'To spot it in the planner' },
        { name: 'Notes', used: !!values.notes, row: notes },
        {
          name: 'Step',
          used: values.steps.length > 0,
          row: steps,
          many: true,
          more: type === 'event' && 'A checklist, such as what to pack',
        },
        foldedAttachments(
          attachments,
          !!recurrence && 'Attachments are the same for the whole repeat.',
        ),
      ]}
    />
  );
}
