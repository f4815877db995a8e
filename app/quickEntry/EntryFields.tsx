import type { ReactNode } from 'react';
import * as v from 'valibot';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { AttachField } from '@/app/attachments/AttachField';
import type { Attachments } from '@/app/attachments/useAttachments';
import { KindFields } from '@/app/habits/KindFields';
import { Disclaimer } from '@/app/health/Disclaimer';
import { FigureFields } from '@/app/health/FigureFields';
import { useVitalSwitch, VitalPicker } from '@/app/health/VitalPicker';
import { AmountFields, KIND_OPTIONS } from '@/app/money/AmountFields';
import { CategoryIcon } from '@/app/money/CategoryIcon';
import { AlertField } from '@/app/planner/fields/AlertField';
import { RuleField } from '@/app/planner/fields/RuleField';
import { WhenFields } from '@/app/planner/fields/WhenFields';
import { NextTimes } from '@/app/reminders/NextTimes';
import { useFormat } from '@/components/common/format';
import {
  DateField,
  SelectField,
  TextField,
  TimeField,
  ToggleField,
} from '@/components/ui/form/fields';
import { NextDates } from '@/components/ui/form/NextDates';
import type { Form } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { takesAnyDay } from '@/rules/habits/kindDraft';
import { timesOf } from '@/rules/habits/kinds';
import type { VitalDraft } from '@/rules/health/draft';
import type { Amount, TaperStep } from '@/rules/medicines/schema';
import { describeAmount } from '@/rules/medicines/wording';
import { leftOfLimit } from '@/rules/money/budget';
import { orderedCategories } from '@/rules/money/categories';
import { type TransactionDraft, transactionDraftSchema } from '@/rules/money/transactionDraft';
import type { Entry } from '@/rules/quickEntry/entry';
import { alertChoice, type Choices } from '@/rules/quickEntry/fill';
import { monthOf } from '@/rules/time/days';
import { atClock } from '@/rules/time/localTime';
import { formatMonth } from '@/rules/time/wording';
import { countOf, joinDetails } from '@/rules/words';
import { useAlertStatus } from '@/stores/alerts/status';
import { useAllRecords, useRecords } from '@/stores/records';

type Fields<Draft> = Pick<Form<Draft, unknown>, 'values' | 'errors' | 'set'>;

function fieldsOf<Draft>({ values, errors, set }: Fields<Draft>): Form<Draft, unknown>['field'] {
  return (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => set({ [name]: value } as unknown as Partial<Draft>),
  });
}

interface PlanFieldsProps {
  entry: Entry;
  errors: Fields<Entry>['errors'];
  onChoose(choices: Choices): void;
}

function MedicineField({
  entry: { isMedicine = false, asNeeded, taper },
  dose,
  onChoose,
}: Omit<PlanFieldsProps, 'errors'> & { dose: Amount }): ReactNode {
  const { decimalMark } = useFormat();
  const write = ({ quantity, days }: TaperStep): string =>
    describeAmount({ ...dose, quantity }, decimalMark) +
    (days ? ` for ${countOf(days, 'day')}` : '');
  const text = taper?.map(write).join('\n') ?? joinDetails(write(dose), asNeeded && 'as needed');
  return (
    <ToggleField
      label="Medicine"
      text={isMedicine ? text : 'No'}
      value={isMedicine}
      onChange={(on) => onChoose({ isMedicine: on })}
    />
  );
}

/** The rows of a task, an event, an appointment, a habit or a reminder. */
export function PlanFields({ entry, errors, onChoose }: PlanFieldsProps): ReactNode {
  const { type, day, recurrence, kind, taper } = entry;
  const mayRing = useAlertStatus(({ permission }) => permission !== 'denied');
  const isAvoided = type === 'habit' && kind.kind === 'avoid';
  const isOnAnyDay = type === 'habit' && takesAnyDay(kind);
  const medicine = entry.dose && (
    <MedicineField entry={entry} dose={entry.dose} onChoose={onChoose} />
  );
  if (entry.asNeeded)
    return (
      <>
        {medicine}
        <Hint>No times and no alerts. One tap in Health records a dose.</Hint>
      </>
    );
  return (
    <>
      {entry.alert && <PermissionBanner always />}
      {type === 'habit' && (
        <KindFields
          value={kind}
          error={errors.kind}
          onChange={(next) => onChoose({ kind: next })}
        />
      )}
      {medicine}
      {isAvoided ? (
        <DateField label="Date" value={day} onChange={(picked) => onChoose({ day: picked })} />
      ) : (
        <WhenFields type={type} when={entry} errors={errors} onChoose={onChoose} />
      )}
      {entry.undated && <Hint>Give it a date to set a time, a repeat or an alert.</Hint>}
      {!entry.undated && !isOnAnyDay && !taper && (
        <RuleField draft={entry} error={errors.recurrence} onChoose={onChoose} />
      )}
      {!entry.undated && !isAvoided && (
        <>
          <AlertField
            type={type}
            allDay={entry.times.length === 0}
            on={entry.alert}
            leads={entry.leads}
            onSwitch={(on) => onChoose(alertChoice(entry, on))}
            onChoose={(leads) => onChoose({ alert: true, leads })}
          />
          {type === 'reminder'
            ? entry.alert && mayRing && <NextTimes draft={entry} />
            : !timesOf(recurrence) && <NextDates rule={recurrence} start={day} />}
        </>
      )}
    </>
  );
}

function LimitLeft({ draft }: { draft: TransactionDraft }): ReactNode {
  const format = useFormat();
  const limit = leftOfLimit(useAllRecords(), draft.categoryId, monthOf(draft.date));
  const expense = v.safeParse(transactionDraftSchema(format), draft);
  if (!limit || !expense.success) return null;
  const left = limit.leftMinor - expense.output.amountMinor;
  const when =
    limit.month === monthOf(format.today) ? 'this month' : `in ${formatMonth(limit.month, 'MMMM')}`;
  const balance = `${format.money(Math.abs(left))} ${left < 0 ? 'over the limit' : 'left'}`;
  return <Hint>{`${limit.category.name}: ${balance} ${when} after this`}</Hint>;
}

/** The rest of the line is the expense's note. */
export function ExpenseFields({
  receipts,
  isKindChosen,
  ...form
}: Fields<TransactionDraft> & { receipts: Attachments; isKindChosen: boolean }): ReactNode {
  const { nearDay } = useFormat();
  const categories = useRecords((records) => orderedCategories(records.categories));
  const { kind } = form.values;
  const field = fieldsOf(form);
  const options = categories.map((category) => ({
    value: category.id,
    label: category.name,
    picture: <CategoryIcon category={category} />,
  }));
  return (
    <>
      {(kind !== 'expense' || isKindChosen) && (
        <SelectField label="Kind" options={KIND_OPTIONS} {...field('kind')} />
      )}
      <AmountFields form={form} />
      {kind !== 'income' && (
        <SelectField label="Category" options={options} {...field('categoryId')} />
      )}
      <DateField label="Date" text={nearDay(form.values.date)} {...field('date')} />
      <AttachField label={kind === 'income' ? undefined : 'Receipt'} attachments={receipts} />
      {kind === 'expense' && <LimitLeft draft={form.values} />}
    </>
  );
}

export function ReadingFields(form: Fields<VitalDraft>): ReactNode {
  const { nearDayOf } = useFormat();
  const { day, clock } = form.values;
  const field = fieldsOf(form);
  const switchVital = useVitalSwitch(form);
  return (
    <>
      <VitalPicker value={form.values.type} onChange={switchVital} />
      <FigureFields key={form.values.type} form={{ ...form, field }} autoFocus={false} />
      <TextField
        label="Context"
        placeholder="Optional"
        autoCapitalize="none"
        {...field('context')}
      />
      <DateField label="Date" text={nearDayOf(atClock(day, clock))} {...field('day')} />
      <TimeField label="Time" {...field('clock')} />
      <Disclaimer />
    </>
  );
}
