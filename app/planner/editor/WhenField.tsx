import { type ReactNode, useState } from 'react';
import { WhenFields, type WhenFieldsProps } from '@/app/planner/fields/WhenFields';
import { type Format, useFormat } from '@/components/common/format';
import { PressField } from '@/components/ui/form/FieldRow';
import type { When } from '@/rules/planner/when';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { joinDetails } from '@/rules/words';

/** "Tue 26 Jan · 10:00–10:30", or "Thu 21 Jan – Sun 24 Jan". */
function summarise({ day, undated, times: [time], end }: When, format: Format): string {
  if (undated) return 'No date';
  const clocks = time ? [time, ...(end ? [clockOf(end)] : [])].map(format.clock) : [];
  if (!end || dayOf(end) === day) return joinDetails(format.day(day), clocks.join('–'));
  return [day, dayOf(end)]
    .map((each, i) => `${format.day(each)} ${clocks[i] ?? ''}`.trim())
    .join(' – ');
}

/** One row, until a tap opens it into the rows of Quick Entry. */
export function WhenField(props: WhenFieldsProps): ReactNode {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen || props.errors.end) return <WhenFields {...props} />;
  return (
    <PressField label="When" text={summarise(props.when, format)} onPress={() => setIsOpen(true)} />
  );
}
