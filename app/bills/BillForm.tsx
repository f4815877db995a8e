import { type ReactNode, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { AttachField } from '@/app/attachments/AttachField';
import { useAttachments } from '@/app/attachments/useAttachments';
import { CategoryIcon } from '@/app/money/CategoryIcon';
import type { RouteProps } from '@/app/navigation/routes';
import { useFormat } from '@/components/common/format';
import { AmountField } from '@/components/ui/form/AmountField';
import {
  CountField,
  DateField,
  SelectField,
  TitleField,
  ToggleField,
} from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { type Form, useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import { billFrom, withAnchorDay } from '@/rules/bills/changes';
import { type BillDraft, billDraftSchema, timingOf, toBillDraft } from '@/rules/bills/draft';
import { nextDues, paymentFor } from '@/rules/bills/dueDates';
import { automaticDues } from '@/rules/bills/payments';
import { type Bill, billSchema } from '@/rules/bills/schema';
import { categoryOf, orderedCategories } from '@/rules/money/categories';
import { capitalize, countOf } from '@/rules/words';
import { deleteBill, saveBill } from '@/stores/bills';
import { useAllRecords } from '@/stores/records';
import { CycleFields, toOption } from './CycleFields';

const KIND_OPTIONS = billSchema.entries.kind.options.map(toOption);
const DEADLINE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'freeTrial', label: 'Free trial' },
  { value: 'cancelBy', label: 'Cancel-by date' },
] as const;

/** The first payment follows the end of a free trial. */
function DeadlineFields({ form }: { form: Form<BillDraft, unknown> }): ReactNode {
  const { today } = useFormat();
  const { deadline, deadlineDay, nextDue } = form.values;
  function change(to: Pick<BillDraft, 'deadline' | 'deadlineDay'>): void {
    form.set(to.deadline === 'freeTrial' ? { ...to, nextDue: to.deadlineDay } : to);
  }
  const suggestedDay = deadline === 'none' && nextDue > today ? nextDue : deadlineDay;
  return (
    <>
      <SelectField
        label="Trial or notice"
        options={DEADLINE_OPTIONS}
        value={deadline}
        onChange={(chosen) => change({ deadline: chosen, deadlineDay: suggestedDay })}
      />
      {deadline !== 'none' && (
        <DateField
          label={deadline === 'freeTrial' ? 'Trial ends' : 'Cancel by'}
          value={deadlineDay}
          onChange={(day) => change({ deadline, deadlineDay: day })}
        />
      )}
    </>
  );
}

/** Shows what the schedule means before it is saved. */
function DuePreview({ bill }: { bill: Bill }): ReactNode {
  const format = useFormat();
  const records = useAllRecords();
  const days = nextDues(records, bill, 3);
  const owed = automaticDues(records, bill, format.today).length;
  return (
    <Hint>
      Due {days.map((day) => format.day(day, 'short')).join(', ')} and so on.
      {owed > 0 && ` Saving logs ${countOf(owed, 'payment')} at once.`}
    </Hint>
  );
}

export function BillForm({ route }: RouteProps<'BillForm'>): ReactNode {
  const format = useFormat();
  const records = useAllRecords();
  const { categories } = records;
  const [bill] = useState(() => records.bills.get(route.params?.id ?? ''));
  const schema = billDraftSchema(
    format,
    (due) => !!bill && !!paymentFor(records, bill.id, due) && due !== bill.nextDue,
  );
  const form = useForm(schema, () => toBillDraft(bill, format.today, format));
  const { kind, nextDue, autoPay, amountVaries, categoryId } = form.values;
  const attachments = useAttachments('bills', bill?.id);
  const timing = timingOf(form.values);
  return (
    <FormScreen
      eyebrow={bill ? 'Edit' : 'New'}
      title={capitalize(kind)}
      form={attachments.guard(form)}
      onSave={(details) => saveBill(details, bill, attachments)}
      onDelete={bill && (() => deleteBill(bill))}
    >
      <PermissionBanner always />
      <Segmented label="Kind" options={KIND_OPTIONS} {...form.field('kind')} />
      <TitleField
        label="Name"
        placeholder={kind === 'bill' ? 'Rent' : 'Gym'}
        autoFocus={!bill}
        {...form.field('name')}
      />
      <AmountField {...form.field('amountMinor')} />
      {kind === 'membership' && <DeadlineFields form={form} />}
      <DateField label="Next due" {...form.field('nextDue')} />
      <CycleFields form={form} day={nextDue} onMove={form.field('nextDue').onChange} />
      <CountField label="Remind before" unit="day" {...form.field('remindDaysBefore')} />
      <SelectField
        label="Category"
        options={orderedCategories(categories).map((category) => ({
          value: category.id,
          label: category.name,
          picture: <CategoryIcon category={category} />,
        }))}
        {...form.field('categoryId')}
        value={categoryOf(categories, categoryId).id}
      />
      <ToggleField label="Pays automatically" {...form.field('autoPay')} />
      {!autoPay && (
        <ToggleField
          label="Amount varies"
          text={amountVaries ? 'Ask each time' : 'Off'}
          {...form.field('amountVaries')}
        />
      )}
      <AttachField attachments={attachments} />
      {timing && <DuePreview bill={billFrom(withAnchorDay(timing), bill, () => '')} />}
    </FormScreen>
  );
}
