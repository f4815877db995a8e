import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { ToggleField } from '@/components/ui/form/fields';
import { chooseSeveral } from '@/components/ui/sheets/chooseSeveral';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { alertLeadChoices, describeAlertLeads } from '@/rules/planner/alertLeads';
import { tidyAlerts } from '@/rules/planner/draft';
import type { EntryType } from '@/rules/quickEntry/draft';

interface AlertFieldProps {
  type: EntryType;
  allDay: boolean;
  on: boolean;
  leads: number[];
  onSwitch(on: boolean): void;
  onChoose(leads: number[]): void;
}

/** The alert row of Quick Entry and of the item editor: a switch, and how long before. */
export function AlertField({
  type,
  allDay,
  on,
  leads,
  onSwitch,
  onChoose,
}: AlertFieldProps): ReactNode {
  const format = useFormat();
  const takesNotice = type !== 'reminder' && type !== 'habit';
  const current = tidyAlerts(leads, allDay);

  function describe(): string {
    if (!on) return type === 'reminder' ? 'Off: saved as paused' : 'Off';
    if (!takesNotice) return describeAlertLeads([0], false);
    return describeAlertLeads(current, allDay) + (allDay ? `, ${format.clock(MORNING_ALERT)}` : '');
  }

  async function choose(): Promise<void> {
    const options = tidyAlerts([...alertLeadChoices(allDay), ...leads], allDay).map((value) => ({
      value,
      label: describeAlertLeads([value], allDay),
    }));
    const chosen = await chooseSeveral('Choose one or more alerts', options, on ? current : []);
    if (chosen?.length) onChoose(chosen);
    else if (chosen) onSwitch(false);
  }

  return (
    <ToggleField
      label="Alert"
      text={describe()}
      value={on}
      onChange={onSwitch}
      onPress={takesNotice ? choose : undefined}
    />
  );
}
