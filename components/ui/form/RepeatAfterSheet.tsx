import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { typedCount } from '@/rules/records/fields';
import { dueAgainOn, type RepeatAfter } from '@/rules/recurrence/repeatAfter';
import { MAX_INTERVAL } from '@/rules/recurrence/schema';
import { CountField } from './fields';
import { UNITS } from './RepeatSheet';

interface RepeatAfterSheetProps {
  current: RepeatAfter | null;
  close(repeat?: RepeatAfter): void;
}

export function RepeatAfterSheet({ current, close }: RepeatAfterSheetProps): ReactNode {
  const format = useFormat();
  const [unit, setUnit] = useState(current?.unit ?? 'month');
  const [typed, setTyped] = useState(String(current?.interval ?? 1));
  const interval = v.safeParse(typedCount(1, MAX_INTERVAL), typed);
  const repeat = interval.success ? { unit, interval: interval.output } : undefined;
  return (
    <Sheet
      title="Repeat after it is done"
      dock={<CancelOrDone disabled={!repeat} onCancel={close} onDone={() => close(repeat)} />}
    >
      <Segmented label="Count in" options={UNITS} value={unit} onChange={setUnit} />
      <CountField
        label="After"
        unit={unit}
        value={typed}
        error={interval.issues?.[0].message}
        onChange={setTyped}
      />
      {repeat && (
        <Hint>{`Done today, it is next due on ${format.day(dueAgainOn(repeat, format.today))}.`}</Hint>
      )}
    </Sheet>
  );
}
