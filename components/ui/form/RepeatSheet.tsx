import { type ReactNode, useState } from 'react';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import type { Option } from '@/components/ui/OptionRow';
import { Segmented } from '@/components/ui/Segmented';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { describeNthWeekday, describeRecurrence } from '@/rules/recurrence/describe';
import {
  nthWeekdaysOf,
  readRepeatDraft,
  type RepeatDraft,
  toRepeatDraft,
} from '@/rules/recurrence/draft';
import type { NthWeekday, Recurrence } from '@/rules/recurrence/schema';
import { isSameData } from '@/rules/sameData';
import type { Day } from '@/rules/time/days';
import { CountField, DateField, SelectField } from './fields';
import { NextDates } from './NextDates';
import type { FieldProps } from './useForm';
import { WeekdayPicker } from './WeekdayPicker';

export const UNITS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
] as const;

const ENDINGS = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After a number of times' },
] as const;

function monthlyOptions(start: Day, current: NthWeekday | null): Option<NthWeekday | null>[] {
  const usual = nthWeekdaysOf(start).map((value) => (isSameData(value, current) ? current : value));
  return [...new Set([null, ...usual, current])].map((value) => ({
    value,
    label: `On ${value ? describeNthWeekday(value) : 'a day of the month'}`,
  }));
}

interface RepeatSheetProps {
  rule: Recurrence;
  start: Day;
  renderPreview?(rule: Recurrence): ReactNode;
  close(rule?: Recurrence): void;
}

export function RepeatSheet({
  rule: first,
  start,
  renderPreview,
  close,
}: RepeatSheetProps): ReactNode {
  const { weekStart } = useFormat();
  const [draft, setDraft] = useState(() => toRepeatDraft(first, start));
  const { rule, errors } = readRepeatDraft(draft, start, first.weekStart ?? weekStart);
  const byMonth = draft.unit === 'month' || draft.unit === 'year';

  function field<Name extends keyof RepeatDraft>(name: Name): FieldProps<RepeatDraft[Name]> {
    return {
      value: draft[name],
      error: errors[name],
      onChange: (value) => setDraft((current) => ({ ...current, [name]: value })),
    };
  }

  return (
    <Sheet
      title="Custom repeat"
      dock={
        <CancelOrDone disabled={!rule} onCancel={close} onDone={() => close(rule ?? undefined)} />
      }
    >
      <Segmented label="Repeat by" options={UNITS} {...field('unit')} />
      <CountField label="Every" unit={draft.unit} {...field('interval')} />
      {draft.unit === 'week' && <WeekdayPicker {...field('weekdays')} />}
      {byMonth && (
        <SelectField
          label="Falls"
          options={monthlyOptions(start, draft.nthWeekday)}
          {...field('nthWeekday')}
        />
      )}
      {byMonth && !draft.nthWeekday && <CountField label="Day" {...field('monthDay')} />}
      {byMonth && !draft.nthWeekday && Number(draft.monthDay) > 28 && (
        <Hint>Shorter months use their last day.</Hint>
      )}
      <SelectField label="Ends" options={ENDINGS} {...field('ends')} />
      {draft.ends === 'until' && <DateField label="Last day" {...field('until')} />}
      {draft.ends === 'count' && <CountField label="Times" {...field('count')} />}
      {rule && <Hint>{describeRecurrence(rule, start, weekStart)}</Hint>}
      {rule && renderPreview ? renderPreview(rule) : <NextDates rule={rule} start={start} />}
    </Sheet>
  );
}
