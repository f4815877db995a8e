import { type ReactNode, useState } from 'react';
import { type Option, OptionRow } from '@/components/ui/OptionRow';
import { CancelOrDone } from './CancelOrDone';
import { openSheet } from './openSheet';
import { Sheet } from './Sheet';

interface SeveralSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  current: Value[];
  close(values?: Value[]): void;
}

function SeveralSheet<Value>({
  title,
  options,
  current,
  close,
}: SeveralSheetProps<Value>): ReactNode {
  const [chosen, setChosen] = useState(current);
  const toggle = (value: Value): void =>
    setChosen(
      chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
    );
  return (
    <Sheet title={title} dock={<CancelOrDone onCancel={close} onDone={() => close(chosen)} />}>
      {options.map(({ value, ...option }, index) => (
        <OptionRow
          key={index}
          {...option}
          role="checkbox"
          chosen={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </Sheet>
  );
}

/** Any number of the options. Gives undefined when the user cancels. */
export function chooseSeveral<Value>(
  title: string,
  options: readonly Option<Value>[],
  current: Value[],
): Promise<Value[] | undefined> {
  return openSheet<Value[]>((close) => (
    <SeveralSheet title={title} options={options} current={current} close={close} />
  ));
}
