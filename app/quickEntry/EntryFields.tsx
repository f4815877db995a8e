import type { ReactNode } from 'react';
import { NextTimes } from '@/app/reminders/NextTimes';
import { NextDates } from '@/components/ui/form/NextDates';
import { Hint } from '@/components/ui/Hint';
import type { EntryDraft } from '@/rules/quickEntry/draft';
import { AlertField } from './AlertField';
import { RuleField } from './RuleField';
import { DayField, EndField, type EntryFieldProps, StartField } from './WhenFields';

interface EntryFieldsProps extends Omit<EntryFieldProps, 'error'> {
  errors: Partial<Record<keyof EntryDraft, string>>;
}

/** The rows under the title. */
export function EntryFields({ errors, ...field }: EntryFieldsProps): ReactNode {
  const { draft } = field;
  const { type, day, recurrence } = draft;
  return (
    <>
      <DayField {...field} />
      {draft.undated ? (
        <Hint>Give it a date to set a time, a repeat or an alert.</Hint>
      ) : (
        <>
          <StartField {...field} error={errors.times} />
          <EndField {...field} error={errors.end} />
          <RuleField {...field} error={errors.recurrence} />
          <AlertField {...field} />
          {type === 'reminder'
            ? draft.alert && <NextTimes draft={draft} />
            : !recurrence?.timesPerWeek && <NextDates rule={recurrence} start={day} />}
        </>
      )}
    </>
  );
}
