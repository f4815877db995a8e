import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { toOption } from '@/app/bills/CycleFields';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { TextBox } from '@/components/common/TextBox';
import { FieldRow, PressField } from '@/components/ui/form/FieldRow';
import { TextField } from '@/components/ui/form/fields';
import type { Form } from '@/components/ui/form/useForm';
import { WarningLine } from '@/components/ui/Hint';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import type { MoneyStyle } from '@/rules/money/amount';
import { currencyIn, foreignCurrencyWarning } from '@/rules/money/currency';
import { amountText } from '@/rules/money/drafts';
import { currencyCode, latestRates } from '@/rules/money/foreign';
import { TRANSACTION_KINDS } from '@/rules/money/ledger';
import { foreignSchema } from '@/rules/money/schema';
import { type AmountDraft, foreignAmountSchema, rateText } from '@/rules/money/transactionDraft';
import { currentRecords } from '@/stores/records';

export const KIND_OPTIONS = TRANSACTION_KINDS.map(toOption);

/** More characters than this would not fit a small phone in large figures. */
const LONG_AMOUNT = 8;
const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP'];

/** A currency brings the rate that it last had. */
function withCurrency(currency: string, style: MoneyStyle): Omit<AmountDraft, 'amountMinor'> {
  return {
    currency,
    rate: rateText(latestRates(currentRecords()).get(currencyCode(currency)), style),
  };
}

/** Null is the user's own currency, and an empty code is one still to be typed. */
function chooseCurrency(
  current: string | null,
  style: MoneyStyle,
): Promise<string | null | undefined> {
  const rates = latestRates(currentRecords());
  const codes = [...new Set([...rates.keys(), ...COMMON_CURRENCIES])].filter(
    (code) => code !== currencyCode(style.currencySymbol),
  );
  const options = [
    { value: null, label: `Your own ${style.currencySymbol}`.trim() },
    ...codes.map((code) => ({
      value: code,
      label: code,
      detail: rates.has(code) ? `Last rate ${rateText(rates.get(code), style)}` : undefined,
    })),
    { value: '', label: 'Another currency' },
  ];
  return chooseOption('Currency', options, current);
}

interface AmountFieldsProps {
  form: Pick<Form<AmountDraft, unknown>, 'values' | 'errors' | 'set'>;
  autoFocus?: boolean;
}

/** An amount whose symbol is a button. Another currency unfolds its rate and what it comes to. */
export function AmountFields({
  form: { values, errors, set },
  autoFocus,
}: AmountFieldsProps): ReactNode {
  const format = useFormat();
  const { currencySymbol } = format;
  const { amountMinor, currency, rate } = values;
  const code = currencyCode(currency ?? '');
  const unit = (currency === null ? currencySymbol : code) || '¤';
  const typedSign = currencyIn(amountMinor);
  const warning = foreignCurrencyWarning(typedSign, currency === null ? currencySymbol : code);
  const converted = v.safeParse(foreignAmountSchema(format), values);

  const [codeTyped, setCodeTyped] = useState(false);
  const asksForCode = codeTyped || !v.is(foreignSchema.entries.currency, code);

  async function choose(): Promise<void> {
    const chosen = await chooseCurrency(currency && code, format);
    if (chosen === null) set({ currency: null });
    else if (chosen !== undefined && chosen !== currency) set(withCurrency(chosen, format));
  }

  function retype(text: string): void {
    setCodeTyped(true);
    set({ currency: text, rate: withCurrency(text, format).rate || rate });
  }

  return (
    <>
      <FieldRow
        label="Amount"
        error={errors.amountMinor}
        accessory={<Button label={unit} spokenLabel={`Currency: ${unit}`} small onPress={choose} />}
      >
        <TextBox
          label="Amount"
          placeholder={amountText(0, format)}
          inputMode="decimal"
          autoCorrect={false}
          autoFocus={autoFocus}
          size={amountMinor.length > LONG_AMOUNT ? 'body' : 'figure'}
          value={amountMinor}
          onChangeText={(text) => set({ amountMinor: text })}
          style={styles.amount}
        />
      </FieldRow>
      <WarningLine warning={warning} />
      {!!warning && currency === null && (
        <Button
          label={`Convert from ${typedSign}`}
          small
          onPress={() => set(withCurrency(currencyCode(typedSign), format))}
        />
      )}
      {currency !== null && (
        <>
          {asksForCode && (
            <TextField
              label="Currency"
              placeholder="Three letters"
              autoCapitalize="characters"
              autoCorrect={false}
              autoFocus={currency === ''}
              maxLength={3}
              value={currency}
              error={errors.currency}
              onChange={retype}
            />
          )}
          <TextField
            label="Rate"
            inputMode="decimal"
            unit={code && `${currencySymbol} per ${code}`}
            value={rate}
            error={errors.rate}
            onChange={(text) => set({ rate: text })}
          />
          <PressField
            label="Counts as"
            text={converted.success ? format.money(converted.output.amountMinor) : '–'}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ amount: { flex: 1 } });
