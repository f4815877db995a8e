import { type ReactNode, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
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
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import { billFrom } from '@/rules/bills/changes';
import { CYCLES } from '@/rules/bills/cycle';
import { billDraftSchema, timingOf, toBillDraft } from '@/rules/bills/draft';
import { nextDues, paymentFor } from '@/rules/bills/dueDates';
import { automaticDues } from '@/rules/bills/payments';
import { type Bill, billSchema } from '@/rules/bills/schema';
import { categoryOf, orderedCategories } from '@/rules/money/categories';
import { capitalize, countOf } from '@/rules/words';
import { deleteBill, saveBill } from '@/stores/bills';
import { useAllRecords } from '@/stores/records';

function toOption<Value extends string>(value: Value): { value: Value; label: string } {
  return { value, label: capitalize(value) };
}

const KIND_OPTIONS = billSchema.entries.kind.options.map(toOption);
const CYCLE_OPTIONS = billSchema.entries.cycle.options.map(toOption);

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
  const { kind, cycle, categoryId } = form.values;
  const timing = timingOf(form.values);
  return (
    <FormScreen
      eyebrow={bill ? 'Edit' : 'New'}
      title={capitalize(kind)}
      form={form}
      onSave={(details) => saveBill(details, bill)}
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
      <DateField label="Next due" {...form.field('nextDue')} />
      <SelectField label="Cycle" options={CYCLE_OPTIONS} {...form.field('cycle')} />
      <CountField label="Every" unit={CYCLES[cycle].unit} {...form.field('interval')} />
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
      {timing && <DuePreview bill={billFrom(timing, bill, () => '')} />}
    </FormScreen>
  );
}
