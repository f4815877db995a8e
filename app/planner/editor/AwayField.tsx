import type { ReactNode } from 'react';
import { KINDS } from '@/app/agenda/kinds';
import { PressField } from '@/components/ui/form/FieldRow';
import type { FieldProps } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { chooseSeveral } from '@/components/ui/sheets/chooseSeveral';
import { pausable } from '@/rules/planner/away';
import type { Paused } from '@/rules/planner/schema';
import { isSameData } from '@/rules/sameData';
import type { Period } from '@/rules/time/days';
import { useAllRecords } from '@/stores/records';

/** Chooses the habits and repeating items that rest while an event lasts. */
export function AwayField({
  period,
  value,
  onChange,
}: FieldProps<Paused[]> & { period: Period }): ReactNode {
  const offered = pausable(useAllRecords(), period);
  const chosen = offered.filter(({ paused }) => value.some((each) => isSameData(each, paused)));
  if (offered.length === 0)
    return <PressField label="Pauses" text="Nothing repeats on these days" />;

  async function choose(): Promise<void> {
    const options = offered.map(({ paused, title, kind }) => ({
      value: paused,
      label: title,
      detail: KINDS[kind].name,
    }));
    const pauses = await chooseSeveral(
      'Pause while you are away',
      options,
      chosen.map(({ paused }) => paused),
    );
    if (pauses) onChange(pauses);
  }

  return (
    <>
      <PressField
        label="Pauses"
        text={chosen.map(({ title }) => title).join(', ') || 'Nothing'}
        onPress={choose}
      />
      <Hint>Streaks are kept. Reminders stay on.</Hint>
    </>
  );
}
