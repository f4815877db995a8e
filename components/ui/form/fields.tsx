import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/components/common/format';
import { memoControl } from '@/components/common/memoControl';
import { Text } from '@/components/common/Text';
import { TextBox, type TextBoxProps } from '@/components/common/TextBox';
import { Toggle } from '@/components/common/Toggle';
import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { type Picked, usePickDate } from '@/components/ui/sheets/usePickDate';
import { SPACE } from '@/constants/sizes';
import type { Day } from '@/rules/time/days';
import { type Clock, isClock } from '@/rules/time/localTime';
import { FieldRow, type FieldRowProps, PressField } from './FieldRow';
import { useJustUnfolded } from './FoldedFields';
import type { FieldProps } from './useForm';

type Labelled<Value> = FieldProps<Value> & FieldRowProps;

type TextFieldProps = Omit<Labelled<string>, 'accessory'> &
  Omit<TextBoxProps, 'onChange'> & {
    /** Stands after what is typed, such as "kg". */
    unit?: string;
  };

export const TextField = memoControl(function TextField({
  label,
  error,
  unit,
  onChange,
  style,
  ...input
}: TextFieldProps): ReactNode {
  return (
    <FieldRow
      label={label}
      error={error}
      accessory={
        !!unit && (
          <Text size="label" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        )
      }
    >
      <TextBox
        label={label}
        autoFocus={useJustUnfolded()}
        onChangeText={onChange}
        style={[styles.input, input.multiline && styles.multiline, style]}
        {...input}
      />
    </FieldRow>
  );
});

/** One line of text, which wraps so that all of a long title stays in view. Its placeholder is an example. */
export function TitleField({ onChange, placeholder, ...field }: TextFieldProps): ReactNode {
  return (
    <TextField
      multiline
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      placeholder={placeholder && `e.g. ${placeholder}`}
      onChange={(text) => onChange(text.replaceAll('\n', ' '))}
      {...field}
    />
  );
}

/** For a whole number. `unit` is in the singular. */
export function CountField({ unit, ...field }: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      unit={unit && (field.value === '1' ? unit : `${unit}s`)}
      {...field}
    />
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...row
}: Labelled<Value> & { options: readonly Option<Value>[] }): ReactNode {
  async function choose(): Promise<void> {
    const chosen = await chooseOption(row.label, options, value);
    if (chosen !== undefined) onChange(chosen);
  }
  return (
    <PressField
      {...row}
      text={options.find((option) => option.value === value)?.label ?? 'Choose'}
      onPress={choose}
    />
  );
}

interface ToggleFieldProps extends Omit<Labelled<boolean>, 'accessory'> {
  /** In place of "On" and "Off". */
  text?: string;
  /** Makes the text open a picker. */
  onPress?(): void;
}

export const ToggleField = memoControl(function ToggleField({
  value,
  onChange,
  text = value ? 'On' : 'Off',
  ...row
}: ToggleFieldProps): ReactNode {
  return (
    <PressField
      {...row}
      text={text}
      accessory={<Toggle label={row.label} value={value} onChange={onChange} />}
    />
  );
});

/** `text` replaces the written value, as in "No date". */
type MomentFieldProps<Value> = Labelled<Value> & { text?: string };

function MomentField<Mode extends keyof Picked>({
  mode,
  value,
  onChange,
  text,
  ...row
}: MomentFieldProps<Picked[Mode]> & { mode: Mode }): ReactNode {
  const format = useFormat();
  const pickDate = usePickDate();
  const write = (when: Day | Clock): string =>
    isClock(when) ? format.clock(when) : format.day(when);
  async function pick(): Promise<void> {
    const picked = await pickDate(mode, row.label, value);
    if (picked !== undefined) onChange(picked);
  }
  return <PressField {...row} text={text ?? write(value)} onPress={pick} />;
}

export function DateField(props: MomentFieldProps<Day>): ReactNode {
  return <MomentField mode="date" {...props} />;
}

export function TimeField(props: MomentFieldProps<Clock>): ReactNode {
  return <MomentField mode="time" {...props} />;
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: { maxHeight: 200 },
  unit: { paddingRight: SPACE.tight },
});
