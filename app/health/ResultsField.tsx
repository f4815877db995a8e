import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Plus, X } from '@/components/icons/glyphs';
import { TextField, TitleField } from '@/components/ui/form/fields';
import type { FieldProps } from '@/components/ui/form/useForm';
import { SPACE } from '@/constants/sizes';
import { type ResultDraft, resultErrors } from '@/rules/health/labDraft';
import { offeredResults, resultKey, resultsByName } from '@/rules/health/results';
import { MAX_TITLE_LENGTH } from '@/rules/records/fields';
import { useRecords } from '@/stores/records';

const MOST_OFFERED = 6;

interface ResultFieldsProps {
  number: number;
  result: ResultDraft;
  /** Of every result in the form. */
  names: string[];
  errors?: Partial<ResultDraft>;
  onChange(changes: Partial<ResultDraft>): void;
  onRemove(): void;
}

function ResultFields({
  number,
  result,
  names,
  errors,
  onChange,
  onRemove,
}: ResultFieldsProps): ReactNode {
  const labs = useRecords(({ labSummaries }) => labSummaries);
  const valueBox = useRef<TextInput>(null);
  const [isNew] = useState(result.name === '');
  const offered = result.value ? [] : offeredResults(labs, result.name, names);
  const usualUnit = (name: string): string =>
    resultsByName(labs).get(resultKey(name))?.[0]?.unit ?? '';

  // The unit follows the name until either it or a value has been typed.
  function rename(name: string): void {
    const follows = !result.value && result.unit === usualUnit(result.name);
    onChange({ name, unit: follows ? usualUnit(name) : result.unit });
  }

  return (
    <View style={styles.result}>
      <TitleField
        label={`Test ${number}`}
        placeholder="HbA1c"
        autoFocus={isNew}
        autoCorrect={false}
        maxLength={MAX_TITLE_LENGTH}
        value={result.name}
        error={errors?.name}
        onChange={rename}
      />
      {offered.length > 0 && (
        <View style={styles.buttons}>
          {offered.slice(0, MOST_OFFERED).map(({ name }) => (
            <Button
              key={name}
              label={name}
              small
              grow
              onPress={() => {
                rename(name);
                valueBox.current?.focus();
              }}
            />
          ))}
        </View>
      )}
      <TextField
        ref={valueBox}
        label={`Value ${number}`}
        keyboardType="numbers-and-punctuation"
        maxLength={MAX_TITLE_LENGTH}
        value={result.value}
        error={errors?.value}
        onChange={(value) => onChange({ value })}
      />
      <TextField
        label={`Unit ${number}`}
        placeholder="Optional"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_TITLE_LENGTH}
        value={result.unit}
        onChange={(unit) => onChange({ unit })}
      />
      <View style={styles.buttons}>
        <Button
          label="Remove"
          spokenLabel={`Remove ${result.name || `test ${number}`}`}
          icon={X}
          small
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

/** A lab summary's results. Once there is an `error`, each shows its own. */
export function ResultsField({ value, error, onChange }: FieldProps<ResultDraft[]>): ReactNode {
  const names = value.map(({ name }) => name);
  return (
    <>
      {value.map((result, index) => (
        <ResultFields
          key={index}
          number={index + 1}
          result={result}
          names={names}
          errors={error ? resultErrors(result) : undefined}
          onChange={(changes) =>
            onChange(value.map((each) => (each === result ? { ...each, ...changes } : each)))
          }
          onRemove={() => onChange(value.filter((each) => each !== result))}
        />
      ))}
      <Button
        label="Add a result"
        icon={Plus}
        small
        onPress={() => onChange([...value, { name: '', value: '', unit: '' }])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACE.tight, paddingTop: SPACE.small },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.tight },
});
