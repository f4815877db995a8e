import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { isSameRule } from '@/rules/recurrence/compare';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { commonRules } from '@/rules/recurrence/draft';
import { describeRepeatAfter, type RepeatAfter } from '@/rules/recurrence/repeatAfter';
import { type Recurrence, repeating } from '@/rules/recurrence/schema';
import type { Day } from '@/rules/time/days';
import { PressField } from './FieldRow';
import { RepeatAfterSheet } from './RepeatAfterSheet';
import { RepeatSheet } from './RepeatSheet';
import type { FieldProps } from './useForm';

interface RepeatFieldProps extends FieldProps<Recurrence | null> {
  start: Day;
  /** Leaves out "Never". */
  required?: boolean;
  /** Also offers a repeat that counts from when it was done, which has no rule. */
  after?: FieldProps<RepeatAfter | null>;
  /** Takes the place of a custom repeat's next dates. */
  renderPreview?(rule: Recurrence): ReactNode;
}

export function RepeatField({
  value,
  onChange,
  error,
  start,
  required,
  after,
  renderPreview,
}: RepeatFieldProps): ReactNode {
  const { weekStart } = useFormat();
  const text = after?.value
    ? describeRepeatAfter(after.value)
    : describeRecurrence(value, start, weekStart);

  async function chooseAfter(): Promise<void> {
    const repeat = await openSheet<RepeatAfter>((close) => (
      <RepeatAfterSheet current={after?.value ?? null} close={close} />
    ));
    if (repeat) after?.onChange(repeat);
  }

  async function choose(): Promise<void> {
    const usual = [...(required ? [] : [null]), ...commonRules(start)].map((rule) =>
      isSameRule(rule, value, start) ? value : rule,
    );
    const options: Option<Recurrence | null | 'custom' | 'after'>[] = [
      ...[...new Set([...usual, value])].map((rule) => ({
        value: rule,
        label: describeRecurrence(rule, start, weekStart),
      })),
      { value: 'custom', label: 'Custom…', detail: 'Chosen weekdays, every few days, an end' },
    ];
    if (after)
      options.push({
        value: 'after',
        label: 'After it is done…',
        detail: 'Counts from the day you tick it',
      });
    const chosen = await chooseOption('Repeat', options, after?.value ? 'after' : value);
    if (chosen === 'after') return chooseAfter();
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
