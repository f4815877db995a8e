import * as v from 'valibot';
import { kindDraftSchema, withKind } from '@/rules/habits/kindDraft';
import { vitalDraftSchema, type VitalFields } from '@/rules/health/draft';
import { type TransactionDetails, transactionDraftSchema } from '@/rules/money/transactionDraft';
import { describeExcess, MAX_NOTE_LENGTH } from '@/rules/notes/limits';
import { dayOf } from '@/rules/time/localTime';
import { countCharacters } from '@/rules/words';
import { type EntryDraft, entryDraftSchema } from './draft';
import type { Entry } from './entry';
import type { EntryContext } from './log';

/** What Save hands on. */
export type CheckedEntry =
  | EntryDraft
  | { type: 'expense'; details: TransactionDetails }
  | { type: 'reading'; details: VitalFields }
  | { type: 'note'; details: { body: string } };

/** Checks what is shown, by the schema of that type's own form. Issues carry its fields' names. */
export function entrySchema(context: EntryContext): v.GenericSchema<unknown, CheckedEntry> {
  const { decimalMark, now } = context;
  const excess = (body: string): number => countCharacters(body) - MAX_NOTE_LENGTH;
  const note = v.object({
    body: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('Write the note.'),
      v.check(
        (body) => excess(body) <= 0,
        ({ input }) => describeExcess(excess(input), decimalMark),
      ),
    ),
  });
  const habit = v.pipe(
    v.intersect([entryDraftSchema, v.object({ kind: kindDraftSchema(decimalMark) })]),
    v.transform(({ kind, ...draft }) => {
      const { schedule, step } = withKind(draft.recurrence!, kind, decimalMark);
      return { ...draft, recurrence: schedule, step };
    }),
  );
  return v.lazy((input): v.GenericSchema<unknown, CheckedEntry> => {
    const { log, type } = input as Entry;
    if (!log) return type === 'habit' ? habit : entryDraftSchema;
    if (log.type === 'expense') return logged(log, transactionDraftSchema(context));
    if (log.type === 'reading') return logged(log, vitalDraftSchema(decimalMark, dayOf(now)));
    return logged(log, note);
  });
}

function logged<Type, Draft, Details>(
  { type, draft }: { type: Type; draft: NoInfer<Draft> },
  schema: v.GenericSchema<Draft, Details>,
): v.GenericSchema<unknown, { type: Type; details: Details }> {
  return v.pipe(
    v.unknown(),
    v.transform((): Draft => draft),
    schema,
    v.transform((details) => ({ type, details })),
  );
}
