import { type ComponentType, createContext, type ReactNode, useContext, useState } from 'react';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import type { DateInputProps, DatePicker, DateRequest } from '@/ports/datePicker';
import { isDay } from '@/rules/time/days';
import { isClock } from '@/rules/time/localTime';
import { CancelOrDone } from './CancelOrDone';
import { openSheet } from './openSheet';
import { Sheet } from './Sheet';

export const DatePickerContext = createContext<DatePicker | null>(null);

interface DateSheetProps {
  Input: ComponentType<DateInputProps>;
  request: DateRequest;
  close(value?: string): void;
}

function DateSheet({ Input, request, close }: DateSheetProps): ReactNode {
  const { scheme, ink } = useTheme();
  const [value, setValue] = useState(request.value);
  const complete = request.mode === 'date' ? isDay(value) : isClock(value);
  return (
    <Sheet
      title={request.label}
      dock={<CancelOrDone disabled={!complete} onCancel={close} onDone={() => close(value)} />}
    >
      <Input {...request} value={value} scheme={scheme} ink={ink} onChange={setValue} />
    </Sheet>
  );
}

type PickDate = (
  mode: DateRequest['mode'],
  label: string,
  value: string,
) => Promise<string | undefined>;

/** Asks for a day or a time of day with the system's picker. */
export function usePickDate(): PickDate {
  const picker = useContext(DatePickerContext);
  const { clock24, weekStart } = useFormat();
  if (!picker) throw new Error('usePickDate needs a DatePickerContext above it.');
  return (mode, label, value) => {
    const request = { mode, label, value, clock24, weekStart };
    if ('openDialog' in picker) return picker.openDialog(request);
    return openSheet<string>((close) => (
      <DateSheet Input={picker.Input} request={request} close={close} />
    ));
  };
}
