import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import type { TextBoxProps } from '@/components/common/TextBox';
import { WarningLine } from '@/components/ui/Hint';
import { currencyIn, foreignCurrencyWarning } from '@/rules/money/currency';
import { amountText } from '@/rules/money/drafts';
import { TextField } from './fields';
import type { FieldProps } from './useForm';

type AmountFieldProps = FieldProps<string> &
  Partial<Pick<TextBoxProps, 'label' | 'placeholder' | 'autoFocus' | 'selectTextOnFocus'>>;

export function AmountField({ label = 'Amount', ...field }: AmountFieldProps): ReactNode {
  const format = useFormat();
  return (
    <>
      <TextField
        label={label}
        placeholder={amountText(0, format)}
        inputMode="decimal"
        autoCorrect={false}
        unit={format.currencySymbol}
        {...field}
      />
      <WarningLine
        warning={foreignCurrencyWarning(currencyIn(field.value), format.currencySymbol)}
      />
    </>
  );
}
