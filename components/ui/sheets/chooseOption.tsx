import { Button } from '@/components/common/Button';
import { type Option, OptionRow } from '@/components/ui/OptionRow';
import { openSheet } from './openSheet';
import { Sheet } from './Sheet';

/** Without `current` the options are actions. Gives undefined when the user cancels. */
export function chooseOption<Value>(
  title: string,
  options: readonly Option<Value>[],
  current?: Value,
): Promise<Value | undefined> {
  return openSheet<Value>((close) => (
    <Sheet title={title} dock={<Button label="Cancel" grow onPress={close} />}>
      {options.map(({ value, ...option }, index) => (
        <OptionRow
          key={index}
          {...option}
          chosen={current === undefined ? undefined : value === current}
          onPress={() => close(value)}
        />
      ))}
    </Sheet>
  ));
}
