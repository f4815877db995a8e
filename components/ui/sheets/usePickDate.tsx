import { type ComponentType, createContext, type ReactNode, useContext, useState } from 'react';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import type { DateInputProps, DatePicker, DateRequest } from '@/ports/datePicker';
import { type Day, isDay } from '@/rules/time/days';
import { type Clock, isClock } from '@/rules/time/localTime';
import { CancelOrDone } from './CancelOrDone';
import { openSheet } from './openSheet';
import { Sheet } from './Sheet';

export const DatePickerContext = createContext<DatePicker | null>(null);

/** What each mode of the picker gives. */
export interface Picked {
  date: Day;
  time: Clock;
}

const IS_COMPLETE: { [Mode in keyof Picked]: (text: string) => text is Picked[Mode] } = {
  date: isDay,
  time: isClock,
};

interface DateSheetProps {
  Input: ComponentType<DateInputProps>;
  request: DateRequest;
  close(value?: string): void;
}

function DateSheet({ Input, request, close }: DateSheetProps): ReactNode {
  const { scheme, ink } = useTheme();
  const [value, setValue] = useState(request.value);
  const complete = IS_COMPLETE[request.mode](value);
  return (
    <Sheet
      title={request.label}
      dock={<CancelOrDone disabled={!complete} onCancel={close} onDone={() => close(value)} />}
    >
      <Input {...request} value={value} scheme={scheme} ink={ink} onChange={setValue} />
    </Sheet>
  );
}

type PickDate = <Mode extends keyof Picked>(
  mode: Mode,
  label: string,
  value: Picked[Mode],
) => Promise<Picked[Mode] | undefined>;

/** Asks for a day or a time of day with the system's picker. */
export function usePickDate(): PickDate {
  const picker = useContext(DatePickerContext);
  const { clock24, weekStart } = useFormat();
  if (!picker) throw new Error('usePickDate needs a DatePickerContext above it.');
  return async (mode, label, value) => {
    const request = { mode, label, value, clock24, weekStart };
    const picked = await ('openDialog' in picker
      ? picker.openDialog(request)
      : openSheet<string>((close) => (
          <DateSheet Input={picker.Input} request={request} close={close} />
        )));
    return picked && IS_COMPLETE[mode](picked) ? picked : undefined;
  };
}
