import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { SelectField } from '@/components/ui/form/fields';
import type { FieldProps } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { alertLeadChoices, describeAlertLead } from '@/rules/planner/alertLeads';
import { tidyAlerts } from '@/rules/planner/draft';

const NONE = { value: null, label: 'None' };

/** One row for each alert; choosing "None" takes it away. */
export function AlertsField({
  value,
  onChange,
  allDay,
}: FieldProps<number[]> & { allDay: boolean }): ReactNode {
  const format = useFormat();
  const leads = tidyAlerts(value, allDay);
  const options = tidyAlerts([...alertLeadChoices(allDay), ...leads], allDay).map((lead) => ({
    value: lead,
    label: describeAlertLead(lead, allDay),
  }));
  const unused = options.filter((option) => !leads.includes(option.value));

  async function add(): Promise<void> {
    const lead = await chooseOption('Another alert', unused);
    if (lead !== undefined) onChange([...leads, lead]);
  }

  function replace(old: number | null, lead: number | null): void {
    onChange(leads.filter((other) => other !== old).concat(lead ?? []));
  }

  return (
    <>
      {(leads.length > 0 ? leads : [null]).map((lead, index) => (
        <SelectField<number | null>
          key={lead}
          label={leads.length > 1 ? `Alert ${index + 1}` : 'Alert'}
          options={[NONE, ...options]}
          value={lead}
          onChange={(chosen) => replace(lead, chosen)}
          accessory={
            lead === leads.at(-1) &&
            unused.length > 0 && (
              <Button label="Add another alert" icon={Plus} iconOnly small onPress={add} />
            )
          }
        />
      ))}
      {allDay && leads.length > 0 && (
        <Hint>{`All-day items alert at ${format.clock(MORNING_ALERT)}.`}</Hint>
      )}
    </>
  );
}
