import { type ReactNode, useRef } from 'react';
import type { Form } from '@/components/ui/form/useForm';
import { Segmented } from '@/components/ui/Segmented';
import type { VitalDraft } from '@/rules/health/draft';
import type { VitalType } from '@/rules/health/units';

const OPTIONS = [
  { value: 'bp', label: 'Pressure' },
  { value: 'sugar', label: 'Sugar' },
  { value: 'weight', label: 'Weight' },
  { value: 'sleep', label: 'Sleep' },
] as const;

export function VitalPicker(props: {
  value: VitalType;
  onChange(type: VitalType): void;
}): ReactNode {
  return <Segmented label="Vital" options={OPTIONS} {...props} />;
}

/** Changes a form's vital. What was typed stays with its own, and is back if the user returns. */
export function useVitalSwitch(
  form: Pick<Form<VitalDraft, unknown>, 'values' | 'set'>,
): (next: VitalType, defaults?: Partial<VitalDraft>) => void {
  const setAside = useRef<{ [Type in VitalType]?: Partial<VitalDraft> }>({});
  return (next, defaults) => {
    const { type, value, unit, context } = form.values;
    if (next === type) return;
    const typed = value + context !== '';
    setAside.current[type] = typed ? { value, unit, context } : undefined;
    const cleared = typed && { value: '', context: '' };
    form.set({ type: next, ...cleared, ...defaults, ...setAside.current[next] });
  };
}
