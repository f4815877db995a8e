import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { PressField } from '@/components/ui/form/FieldRow';
import { TextField } from '@/components/ui/form/fields';
import { type FieldProps, useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { formatAmount } from '@/rules/money/amount';
import { COMMON_CURRENCY_SYMBOLS, currencyDraftSchema } from '@/rules/settings/currency';

const LABEL = 'Currency symbol';
const EXAMPLE_MINOR = 1234_50;
const COMMON_OPTIONS = COMMON_CURRENCY_SYMBOLS.map((value) => ({ value, label: value }));

interface CurrencySheetProps {
  current: string;
  close(symbol?: string): void;
}

function CurrencySheet({ current, close }: CurrencySheetProps): ReactNode {
  const format = useFormat();
  const form = useForm(currencyDraftSchema, { symbol: current });
  const currencySymbol = form.values.symbol.trim();
  const example = formatAmount(EXAMPLE_MINOR, { ...format, currencySymbol });
  function finish(): void {
    const draft = form.submit();
    if (draft) close(draft.symbol);
  }
  return (
    <Sheet title={LABEL} dock={<CancelOrDone onCancel={close} onDone={finish} />}>
      <Segmented
        label="Common symbols"
        options={COMMON_OPTIONS}
        value={currencySymbol}
        onChange={(symbol) => form.set({ symbol })}
      />
      <TextField
        label="Symbol"
        placeholder="Such as CHF"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        onSubmitEditing={finish}
        {...form.field('symbol')}
      />
      <Hint>Amounts will look like {example}. Nothing is converted.</Hint>
    </Sheet>
  );
}

export function CurrencyField({ value, onChange }: FieldProps<string>): ReactNode {
  async function choose(): Promise<void> {
    const symbol = await openSheet<string>((close) => (
      <CurrencySheet current={value} close={close} />
    ));
    if (symbol) onChange(symbol);
  }
  return <PressField label={LABEL} text={value || 'None'} onPress={choose} />;
}
