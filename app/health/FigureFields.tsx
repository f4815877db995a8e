import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '@/components/ui/form/fields';
import type { Form } from '@/components/ui/form/useForm';
import { Segmented } from '@/components/ui/Segmented';
import type { VitalDraft } from '@/rules/health/draft';
import { isFigureComplete } from '@/rules/health/ranges';
import { UNITS_OF, VITAL_NAMES } from '@/rules/health/units';

interface FigureFieldsProps {
  form: Pick<Form<VitalDraft, unknown>, 'values' | 'set' | 'field'>;
  autoFocus: boolean;
}

/** The fields for the numbers of the chosen vital. */
export function FigureFields({ form, autoFocus }: FigureFieldsProps): ReactNode {
  const second = useRef<TextInput>(null);
  const third = useRef<TextInput>(null);
  const { type, unit } = form.values;
  const leadsOn = {
    autoFocus,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => second.current?.focus(),
  } as const;

  // A phone's number keypad may have no Next key. Deleting a digit never moves on.
  function changePressure(figure: 'systolic' | 'diastolic', text: string): void {
    form.set({ [figure]: text });
    if (!form.values[figure].startsWith(text) && isFigureComplete(figure, text))
      (figure === 'systolic' ? second : third).current?.focus();
  }

  if (type === 'bp')
    return (
      <>
        <TextField
          label="Systolic"
          inputMode="numeric"
          unit={unit}
          {...leadsOn}
          {...form.field('systolic')}
          onChange={(text) => changePressure('systolic', text)}
        />
        <TextField
          ref={second}
          label="Diastolic"
          inputMode="numeric"
          unit={unit}
          {...form.field('diastolic')}
          onChange={(text) => changePressure('diastolic', text)}
        />
        <TextField
          ref={third}
          label="Pulse"
          inputMode="numeric"
          placeholder="Optional"
          unit="bpm"
          {...form.field('pulse')}
        />
      </>
    );
  if (type === 'sleep')
    return (
      <>
        <TextField label="Hours" inputMode="decimal" {...leadsOn} {...form.field('value')} />
        <TextField
          ref={second}
          label="Minutes"
          inputMode="numeric"
          placeholder="Optional"
          {...form.field('minutes')}
        />
      </>
    );
  return (
    <>
      <TextField
        label={VITAL_NAMES[type]}
        inputMode="decimal"
        autoFocus={autoFocus}
        unit={unit}
        {...form.field('value')}
      />
      <Segmented
        label="Unit"
        options={UNITS_OF[type].map((value) => ({ value, label: value }))}
        value={unit}
        onChange={(chosen) => form.set({ unit: chosen })}
      />
    </>
  );
}
