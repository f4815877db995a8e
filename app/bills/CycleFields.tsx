import type { ReactNode } from 'react';
import { CountField, SelectField } from '@/components/ui/form/fields';
import type { Form } from '@/components/ui/form/useForm';
import {
  anchorDayOf,
  type CycleDraft,
  CYCLES,
  cycleSchema,
  LONGEST_MONTH,
  SHORTEST_MONTH,
} from '@/rules/bills/cycle';
import { dateOf, type Day, dayInMonth, makeDay, monthOf } from '@/rules/time/days';
import { formatDayAs } from '@/rules/time/wording';
import { capitalize } from '@/rules/words';

/** The days that not every month's calendar can give. */
const LATE_DAYS = [SHORTEST_MONTH, 29, 30, LONGEST_MONTH];

export function toOption<Value extends string>(value: Value): { value: Value; label: string } {
  return { value, label: capitalize(value) };
}

const CYCLE_OPTIONS = cycleSchema.entries.cycle.options.map(toOption);

function dayOption(value: number): { value: number; label: string } {
  const ordinal = formatDayAs(makeDay(2000, 1, value), 'do');
  return { value, label: value === LONGEST_MONTH ? `${ordinal}, or the last day` : ordinal };
}

interface CycleFieldsProps {
  form: Pick<Form<CycleDraft, unknown>, 'values' | 'errors' | 'set'>;
  /** The next date, which follows the day of the month that is chosen. */
  day: Day;
  onMove(day: Day): void;
}

/** How a bill or a regular income comes round. */
export function CycleFields({ form, day, onMove }: CycleFieldsProps): ReactNode {
  const { values, errors, set } = form;
  return (
    <>
      <SelectField
        label="Cycle"
        options={CYCLE_OPTIONS}
        value={values.cycle}
        onChange={(cycle) => set({ cycle })}
      />
      <CountField
        label="Every"
        unit={CYCLES[values.cycle].unit}
        value={values.interval}
        error={errors.interval}
        onChange={(interval) => set({ interval })}
      />
      {values.cycle === 'monthly' && (
        <SelectField
          label="Day of month"
          options={[...new Set([dateOf(day), ...LATE_DAYS])].sort((a, b) => a - b).map(dayOption)}
          value={anchorDayOf(day, values.anchorDay)}
          onChange={(anchorDay) => {
            set({ anchorDay });
            onMove(dayInMonth(monthOf(day), anchorDay));
          }}
        />
      )}
    </>
  );
}
