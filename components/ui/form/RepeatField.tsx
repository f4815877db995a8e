import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { describeRecurrence } from '@/rules/recurrence/describe';
import { commonRules } from '@/rules/recurrence/draft';
import { type Recurrence, repeating } from '@/rules/recurrence/schema';
import type { Day } from '@/rules/time/days';
import { PressField } from './FieldRow';
import { RepeatSheet } from './RepeatSheet';
import type { FieldProps } from './useForm';

const CUSTOM = 'Custom…';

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
    const offered = [...(required ? [] : [null]), ...commonRules(start), value];
    const rules = new Map(
      offered.map((rule) => [describeRecurrence(rule, start, weekStart), rule]),
    );
    const options = [
      ...[...rules.keys()].map((label) => ({ value: label, label })),
      { value: CUSTOM, label: CUSTOM, detail: 'Chosen weekdays, every few days, an end' },
    ];
    const label = await chooseOption('Repeat', options, text);
    const rule =
      label === CUSTOM
        ? await openSheet<Recurrence>((close) => (
            <RepeatSheet
              rule={value ?? repeating('daily')}
              start={start}
              renderPreview={renderPreview}
              close={close}
            />
          ))
        : rules.get(label ?? '');
    if (rule !== undefined) onChange(rule);
  }

  return <PressField label="Repeat" text={text} error={error} onPress={choose} />;
}
