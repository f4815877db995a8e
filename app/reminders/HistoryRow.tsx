import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { QuantityField } from '@/app/medicines/DoseFields';
import { Button } from '@/components/common/Button';
import { Check } from '@/components/common/Check';
import { type Format, useFormat } from '@/components/common/format';
import { Pencil } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { DateField, TimeField } from '@/components/ui/form/fields';
import { useForm } from '@/components/ui/form/useForm';
import { Row } from '@/components/ui/Row';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import type { OccurrenceState, ReminderOccurrence } from '@/rules/agenda/schema';
import { formatReading } from '@/rules/health/wording';
import { NOT_YET } from '@/rules/medicines/changes';
import { amountAt } from '@/rules/medicines/dose';
import type { Amount } from '@/rules/medicines/schema';
import { timeTaken } from '@/rules/medicines/taken';
import { typedQuantity, writeQuantity } from '@/rules/medicines/typedQuantity';
import { describeAmount } from '@/rules/medicines/wording';
import { clockField, dayField } from '@/rules/records/fields';
import type { HistoryRow as Recorded } from '@/rules/reminders/history';
import { readingAt } from '@/rules/reminders/readings';
import type { Reminder } from '@/rules/reminders/schema';
import { titleAt } from '@/rules/reminders/titles';
import { later } from '@/rules/time/days';
import { atClock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { userDayOf } from '@/rules/time/moment';
import { joinDetails } from '@/rules/words';
import { setOccurrenceState } from '@/stores/agenda';
import { useNow } from '@/stores/clock';
import { correctMark } from '@/stores/medicines';
import { useAllRecords } from '@/stores/records';
import { snoozeReminder } from '@/stores/reminders';

interface CorrectionSheetProps {
  title: string;
  occurrence: ReminderOccurrence;
  at: LocalTime;
  amount?: Amount;
  close(): void;
}

function CorrectionSheet({
  title,
  occurrence,
  at,
  amount,
  close,
}: CorrectionSheetProps): ReactNode {
  const { decimalMark, nearDayOf } = useFormat();
  const latest = later(at, useNow().local);
  const form = useForm(
    v.pipe(
      v.object({ day: dayField, clock: clockField, quantity: typedQuantity(decimalMark) }),
      v.forward(
        v.check(({ day, clock }) => atClock(day, clock) <= latest, NOT_YET),
        ['clock'],
      ),
    ),
    {
      day: dayOf(at),
      clock: clockOf(at),
      quantity: writeQuantity(amount?.quantity ?? 1, decimalMark),
    },
  );

  async function save(): Promise<void> {
    const typed = form.submit();
    if (!typed) return;
    const correction = { at: atClock(typed.day, typed.clock), quantity: amount && typed.quantity };
    if (await correctMark(occurrence, correction)) close();
  }

  return (
    <Sheet title={title} dock={<CancelOrDone doneLabel="Save" onCancel={close} onDone={save} />}>
      <DateField
        label="Day"
        text={nearDayOf(atClock(form.values.day, form.values.clock))}
        {...form.field('day')}
      />
      <TimeField label={amount ? 'Taken at' : 'Done at'} {...form.field('clock')} />
      {amount && <QuantityField label="Dose" unit={amount.unit} {...form.field('quantity')} />}
    </Sheet>
  );
}

function describeMark(
  { slot, mark }: Recorded,
  doneAt: LocalTime | undefined,
  amount: Amount | undefined,
  format: Format,
): string {
  const dose = amount && describeAmount(amount, format.decimalMark);
  if (!mark) return joinDetails('Not recorded', dose);
  if (mark.state === 'skipped') return 'Skipped';
  if (dose && mark.at === slot) return `Took ${dose}`;
  const day = dayOf(mark.at) === dayOf(slot) ? '' : `${format.day(dayOf(mark.at))} `;
  const deed = joinDetails(dose ? `Took ${dose}` : 'Done', doneAt !== mark.at && 'ticked');
  return `${deed} ${day}at ${format.clock(clockOf(mark.at))}`;
}

/** One time that a reminder was due. Pressing one that is done corrects it. */
export function HistoryRow({ reminder, row }: { reminder: Reminder; row: Recorded }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const records = useAllRecords();
  const { slot, mark } = row;
  const title = format.time(slot);
  const state = mark?.state ?? 'open';
  const occurrence = { source: 'reminder' as const, id: reminder.id, slot };
  const setState = (next: OccurrenceState): Promise<boolean> =>
    setOccurrenceState(occurrence, next);
  const titleThen = titleAt(reminder, slot);
  const amount = amountAt(records, reminder, slot);
  const reading = readingAt(records, reminder.id, slot);
  const doneAt = mark?.state === 'done' ? timeTaken({ ...mark, slot }) : undefined;
  const skipLabel = state === 'open' ? 'Skip' : 'Clear';

  function correct(at: LocalTime): void {
    if (reading) return navigation.navigate('VitalForm', { id: reading.id }, { pop: true });
    void openSheet<void>((close) => (
      <CorrectionSheet
        title={titleThen}
        occurrence={occurrence}
        at={at}
        amount={amount}
        close={close}
      />
    ));
  }

  return (
    <Row
      title={title}
      detail={joinDetails(
        describeMark(row, doneAt, amount, format),
        titleThen !== reminder.title && titleThen,
      )}
      detailTone={state === 'done' ? 'good' : 'muted'}
      figure={reading && formatReading(reading, format.decimalMark)}
      checkState={state}
      check={
        <Check
          label={title}
          checked={state === 'done'}
          skipped={state === 'skipped'}
          onChange={(checked) => setState(checked ? 'done' : 'open')}
        />
      }
      onPress={doneAt && (() => correct(doneAt))}
      endIcon={state === 'done' && <Icon glyph={Pencil} size={18} tone="muted" />}
      actions={
        state !== 'done' && (
          <>
            {state === 'open' && reminder.active && userDayOf(slot, format) >= format.today && (
              <Button
                label="Snooze"
                spokenLabel={`Snooze ${title}`}
                small
                onPress={() => snoozeReminder(reminder, slot)}
              />
            )}
            <Button
              label={skipLabel}
              spokenLabel={`${skipLabel} ${title}`}
              small
              onPress={() => setState(state === 'open' ? 'skipped' : 'open')}
            />
          </>
        )
      }
    />
  );
}
