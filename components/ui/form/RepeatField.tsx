import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { isSameRule } from '@/rules/recurrence/compare';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { commonRules } from '@/rules/recurrence/draft';
import { type Recurrence, repeating } from '@/rules/recurrence/schema';
import type { Day } from '@/rules/time/days';
import { PressField } from './FieldRow';
import { RepeatSheet } from './RepeatSheet';
import type { FieldProps } from './useForm';

interface RepeatFieldProps extends FieldProps<Recurrence | null> {
  start: Day;
  /** Leaves out "Never". */
  required?: boolean;
  /** Takes the place of a custom repeat's next dates. */
  renderPreview?(rule: Recurrence): ReactNode;
}

export function RepeatField({
  value,
  onChange,
  error,
  start,
  required,
  renderPreview,
}: RepeatFieldProps): ReactNode {
  const { weekStart } = useFormat();
  const text = describeRecurrence(value, start, weekStart);

  async function choose(): Promise<void> {
    const usual = [...(required ? [] : [null]), ...commonRules(start)].map((rule) =>
      isSameRule(rule, value, start) ? value : rule,
    );
    const options: Option<Recurrence | null | 'custom'>[] = [
      ...[...new Set([...usual, value])].map((rule) => ({
        value: rule,
        label: describeRecurrence(rule, start, weekStart),
      })),
      { value: 'custom', label: 'Custom…', detail: 'Chosen weekdays, every few days, an end' },
    ];
    const chosen = await chooseOption('Repeat', options, value);
    const rule =
      chosen === 'custom'
        ? await openSheet<Recurrence>((close) => (
            <RepeatSheet
              rule={value ?? repeating('daily')}
              start={start}
              renderPreview={renderPreview}
              close={close}
            />
          ))
        : chosen;
    if (rule !== undefined) onChange(rule);
  }

  return <PressField label="Repeat" text={text} error={error} onPress={choose} />;
}
