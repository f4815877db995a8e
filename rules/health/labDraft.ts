import * as v from 'valibot';
import { type DecimalMark, readNumber } from '@/rules/decimals';
import { dayField } from '@/rules/records/fields';
import type { Day } from '@/rules/time/days';
import { NOT_AHEAD, optionalText } from './draft';
import { resultKey } from './results';
import { type LabResult, type LabSummary, labSummarySchema } from './schema';
import { formatResult } from './wording';

const MAX_SUMMARY_LENGTH = 20_000;
const FIGURE_AND_REST = /^((?:[<>≤≥]=? ?)?-?[\d.,]+) ?(.*)$/;
/** What follows the figure in "5.4%" or ">90 mL/min/1.73 m²", but not in "2+", "1:80" or "3 to 5". */
const UNIT = /^(?:%|[a-zµμ]+\/\S+(?: m[2²])?)$/i;

export type LabFields = Omit<LabSummary, 'id'>;
export type ResultDraft = Record<keyof LabResult, string>;
export type LabDraft = Omit<LabFields, 'results'> & { results: ResultDraft[] };

function isBlank({ name, value }: ResultDraft): boolean {
  return (name + value).trim() === '';
}

export function resultErrors(draft: ResultDraft): Partial<ResultDraft> | undefined {
  if (isBlank(draft)) return undefined;
  if (!draft.name.trim()) return { name: 'Enter what was tested.' };
  return draft.value.trim() ? undefined : { value: 'Enter its value, or remove this result.' };
}

/** A unit typed after the figure replaces the one that the test's name brought. */
function readResult({ name, value, unit }: ResultDraft, mark: DecimalMark): LabResult {
  const [, figure = value, rest = ''] = FIGURE_AND_REST.exec(value) ?? [];
  const isSameUnit = resultKey(rest) === resultKey(unit);
  const isOtherUnit = !isSameUnit && UNIT.test(rest);
  const text = isSameUnit || isOtherUnit ? figure : value;
  return { name, value: readNumber(text, mark) ?? text, unit: isOtherUnit ? rest : unit };
}

/** `lastDay` is today, or the summary's own day if that is already ahead. */
export function labDraftSchema(
  mark: DecimalMark,
  lastDay: Day,
): v.GenericSchema<LabDraft, LabFields> {
  const text = v.pipe(v.string(), v.trim());
  return v.object({
    ...v.pick(labSummarySchema, ['title', 'documentId']).entries,
    date: v.pipe(
      dayField,
      v.check((day) => day <= lastDay, NOT_AHEAD),
    ),
    summary: optionalText('summary', MAX_SUMMARY_LENGTH),
    results: v.pipe(
      v.array(v.object({ name: text, value: text, unit: text })),
      v.check((drafts) => !drafts.some(resultErrors), 'A result is not complete.'),
      v.transform((drafts) => {
        const filled = drafts.filter((draft) => !isBlank(draft));
        return filled.length > 0 ? filled.map((draft) => readResult(draft, mark)) : undefined;
      }),
    ),
  });
}

export function toLabDraft({ results = [], ...lab }: LabFields, mark: DecimalMark): LabDraft {
  return {
    ...lab,
    results: results.map((each) => ({ ...each, value: formatResult({ ...each, unit: '' }, mark) })),
  };
}
