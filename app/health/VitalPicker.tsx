import type { ReactNode } from 'react';
import { Segmented } from '@/components/ui/Segmented';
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
