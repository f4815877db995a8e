import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { FieldRow } from '@/components/ui/form/FieldRow';
import { SelectField, TextField } from '@/components/ui/form/fields';
import type { FieldProps, Form } from '@/components/ui/form/useForm';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { DOSE_UNITS, type DoseUnit, NOTICE_CHOICES } from '@/rules/medicines/schema';
import { readQuantity } from '@/rules/medicines/typedQuantity';
import { doseUnitName } from '@/rules/medicines/wording';
import type { ReminderDraft } from '@/rules/reminders/draft';
import { type ReminderForm, stepProblem, type TypedStep } from '@/rules/reminders/form';
import { capitalize, countOf } from '@/rules/words';

const UNIT_OPTIONS = DOSE_UNITS.map((value) => {
  const name = doseUnitName(value);
  return { value, label: name === value ? name : capitalize(name) };
});
const NOTICE_OPTIONS = NOTICE_CHOICES.map((value) => ({
  value,
  label: `${value % 7 ? countOf(value, 'day') : countOf(value / 7, 'week')} ahead`,
}));

type FormProps = { form: Form<ReminderForm, ReminderDraft> };

interface QuantityFieldProps extends FieldProps<string> {
  label: string;
  unit: DoseUnit;
  placeholder?: string;
  autoFocus?: boolean;
}

export function QuantityField({ unit, ...field }: QuantityFieldProps): ReactNode {
  const quantity = readQuantity(field.value, useFormat().decimalMark);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      unit={doseUnitName(unit, quantity)}
      {...field}
    />
  );
}

/** Each step reads as it does on the label: "3 for 5 days". */
function TaperFields({ value: steps, onChange, error }: FieldProps<TypedStep[]>): ReactNode {
  const { decimalMark } = useFormat();
  const box = (index: number, field: keyof TypedStep): ReactNode => (
    <TextBox
      label={`Step ${index + 1} ${field === 'days' ? 'days' : 'dose'}`}
      placeholder="…"
      inputMode={field === 'days' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      value={steps[index]![field]}
      onChangeText={(text) =>
        onChange(steps.map((step, i) => (i === index ? { ...step, [field]: text } : step)))
      }
      style={styles.number}
    />
  );
  return (
    <>
      {steps.map((step, i) => (
        <FieldRow
          key={i}
          label={i === 0 ? 'First take' : 'Then take'}
          error={error && stepProblem(steps, i, decimalMark)}
        >
          <View style={styles.step}>
            {box(i, 'quantity')}
            <Text size="label" tone="muted">
              for
            </Text>
            {box(i, 'days')}
            <Text size="label" tone="muted">
              {step.days === '1' ? 'day' : 'days'}
            </Text>
          </View>
        </FieldRow>
      ))}
      <View style={styles.buttons}>
        {steps.length > 2 && (
          <Button
            label="Remove last step"
            small
            grow
            onPress={() => onChange(steps.slice(0, -1))}
          />
        )}
        <Button
          label="Add a step"
          small
          grow
          onPress={() => onChange([...steps, { quantity: '', days: steps.at(-1)?.days ?? '' }])}
        />
      </View>
    </>
  );
}

export function DoseFields({ form }: FormProps): ReactNode {
  const { plan, unit } = form.values;
  return (
    <>
      <SelectField label="Unit" options={UNIT_OPTIONS} {...form.field('unit')} />
      {plan === 'taper' ? (
        <TaperFields {...form.field('steps')} />
      ) : (
        <QuantityField label="Dose" unit={unit} {...form.field('quantity')} />
      )}
    </>
  );
}

export function StockFields({ form }: FormProps): ReactNode {
  const { left, unit, plan } = form.values;
  return (
    <>
      <QuantityField label="In stock" placeholder="Optional" unit={unit} {...form.field('left')} />
      {left.trim() !== '' && plan !== 'asNeeded' && (
        <SelectField label="Refill notice" options={NOTICE_OPTIONS} {...form.field('noticeDays')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.medium },
  number: { flex: 1, minWidth: TOUCH_TARGET, alignSelf: 'stretch', textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
});
