import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { SelectField, TextField } from '@/components/ui/form/fields';
import type { FieldProps } from '@/components/ui/form/useForm';
import type { Option } from '@/components/ui/OptionRow';
import { type KindDraft, kindErrors } from '@/rules/habits/kindDraft';
import type { HabitKind } from '@/rules/habits/kinds';
import { GOAL_PERIODS } from '@/rules/habits/schema';

const KINDS: Option<HabitKind>[] = [
  { value: 'do', label: 'Do', detail: 'Tick it off, such as stretching' },
  { value: 'count', label: 'Count', detail: 'Add up an amount, such as 8 glasses a day' },
  { value: 'avoid', label: 'Avoid', detail: 'A day is kept unless you record a slip' },
];

const AIMS: Option<Pick<KindDraft, 'atMost' | 'per'>>[] = [false, true].flatMap((atMost) =>
  GOAL_PERIODS.map((per) => ({
    value: { atMost, per },
    label: `At ${atMost ? 'most' : 'least'}, each ${per}`,
  })),
);

/** A habit's kind, and the target of one that is counted. Any `error` shows each field's own. */
export function KindFields({ value, onChange, error }: FieldProps<KindDraft>): ReactNode {
  const { decimalMark } = useFormat();
  const errors = error ? kindErrors(value, decimalMark) : {};

  function field<Name extends keyof KindDraft>(name: Name): FieldProps<KindDraft[Name]> {
    return {
      value: value[name],
      error: errors[name],
      onChange: (next) => onChange({ ...value, [name]: next }),
    };
  }

  return (
    <>
      <SelectField label="Kind" options={KINDS} {...field('kind')} />
      {value.kind === 'count' && (
        <>
          <SelectField
            label="Aim"
            options={AIMS}
            value={
              AIMS.find(
                ({ value: { atMost, per } }) => atMost === value.atMost && per === value.per,
              )!.value
            }
            onChange={(aim) => onChange({ ...value, ...aim })}
          />
          <TextField
            label={value.atMost ? 'Limit' : 'Target'}
            placeholder="8"
            inputMode="decimal"
            selectTextOnFocus
            {...field('target')}
          />
          <TextField label="Unit" placeholder="glasses" autoCapitalize="none" {...field('unit')} />
          <TextField label="A tap adds" inputMode="decimal" selectTextOnFocus {...field('step')} />
        </>
      )}
    </>
  );
}
