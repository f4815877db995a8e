import type { ReactNode } from 'react';
import { type Format, useFormat } from '@/components/common/format';
import { ToggleField } from '@/components/ui/form/fields';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { MORNING_ALERT } from '@/rules/agenda/entry';
import { alertLeadChoices, describeAlertLead } from '@/rules/planner/alertLeads';
import type { EntryDraft } from '@/rules/quickEntry/draft';
import { alertChoice } from '@/rules/quickEntry/fill';
import type { EntryFieldProps } from './WhenFields';

function describeAlert({ type, times, alert, lead }: EntryDraft, format: Format): string {
  if (!alert) return type === 'reminder' ? 'Off: saved as paused' : 'Off';
  if (type === 'reminder' || type === 'habit') return describeAlertLead(0, false);
  if (times.length > 0) return describeAlertLead(lead, false);
  return `${describeAlertLead(lead, true)}, ${format.clock(MORNING_ALERT)}`;
}

export function AlertField({ draft, onChoose }: EntryFieldProps): ReactNode {
  const format = useFormat();
  const allDay = draft.times.length === 0;
  const takesNotice = draft.alert && draft.type !== 'reminder' && draft.type !== 'habit';

  async function chooseLead(): Promise<void> {
    const options = alertLeadChoices(allDay).map((value) => ({
      value,
      label: describeAlertLead(value, allDay),
    }));
    const lead = await chooseOption('Alert', options, draft.lead);
    if (lead !== undefined) onChoose({ lead });
  }

  return (
    <ToggleField
      label="Alert"
      text={describeAlert(draft, format)}
      value={draft.alert}
      onChange={(alert) => onChoose(alertChoice(draft, alert))}
      onPress={takesNotice ? chooseLead : undefined}
    />
  );
}
