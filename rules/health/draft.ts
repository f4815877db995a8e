import * as v from 'valibot';
import { type DecimalMark, formatNumber, groupThousands, readNumber } from '@/rules/decimals';
import { clockField, dayField } from '@/rules/records/fields';
import type { Day } from '@/rules/time/days';
import { atClock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { countCharacters } from '@/rules/words';
import { entryProblems, type Reading } from './ranges';
import type { Vital } from './schema';
import { convert, unitOf, UNITS, VITAL_TYPES } from './units';
import { KEPT_DECIMALS } from './wording';

const MAX_CONTEXT_LENGTH = 500;
export const NOT_AHEAD = 'Choose today or an earlier day.';

export type VitalFields = Omit<Vital, 'id'>;

export function optionalText(noun: string, maxLength: number): v.GenericSchema<string> {
  const message = `Keep the ${noun} to ${groupThousands(maxLength, '.')} characters or fewer.`;
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => countCharacters(text) <= maxLength, message),
  );
}

const typedVital = v.object({
  type: v.picklist(VITAL_TYPES),
  systolic: v.string(),
  diastolic: v.string(),
  pulse: v.string(),
  /** For sleep, the hours. */
  value: v.string(),
  minutes: v.string(),
  unit: v.string(),
  context: optionalText('context', MAX_CONTEXT_LENGTH),
  day: dayField,
  clock: clockField,
});

/** A reading as its form holds it. */
export type VitalDraft = v.InferOutput<typeof typedVital>;

/** Nothing for an empty field, and NaN, which no range holds, for one that is not a number. */
function readTyped(text: string, mark: DecimalMark): number | undefined {
  return text.trim() === '' ? undefined : (readNumber(text, mark) ?? NaN);
}

function readSleep({ value, minutes }: VitalDraft, mark: DecimalMark): number | undefined {
  const [, whole, past] = /^(\d{1,2}):([0-5]\d)$/.exec(value.trim()) ?? [];
  const hours = whole ? Number(whole) + Number(past) / 60 : readTyped(value, mark);
  const extra = readTyped(minutes, mark);
  return extra === undefined ? hours : (hours ?? 0) + extra / 60;
}

function minutesProblem(draft: VitalDraft, mark: DecimalMark): string | undefined {
  const minutes = draft.type === 'sleep' ? (readTyped(draft.minutes, mark) ?? 0) : 0;
  if (!Number.isInteger(minutes) || minutes < 0 || minutes > 59)
    return 'Minutes must be a whole number from 0 to 59.';
  const hours = readSleep({ ...draft, minutes: '' }, mark) ?? 0;
  return minutes > 0 && hours % 1
    ? 'Use whole hours with minutes, or leave the minutes empty.'
    : undefined;
}

function fieldsOf(draft: VitalDraft, mark: DecimalMark): VitalFields {
  const { type, unit, context, day, clock } = draft;
  const blank = {
    type,
    unit,
    context,
    at: atClock(day, clock),
    systolic: null,
    diastolic: null,
    value: null,
  };
  if (type === 'sleep') return { ...blank, value: readSleep(draft, mark) ?? null };
  if (type !== 'bp') return { ...blank, value: readTyped(draft.value, mark) ?? null };
  return {
    ...blank,
    systolic: readTyped(draft.systolic, mark) ?? null,
    diastolic: readTyped(draft.diastolic, mark) ?? null,
    pulse: readTyped(draft.pulse, mark),
  };
}

/** `lastDay` is today, or the reading's own day if a change of zone has left that ahead. */
export function vitalDraftSchema(
  mark: DecimalMark,
  lastDay: Day,
): v.GenericSchema<VitalDraft, VitalFields> {
  return v.pipe(
    typedVital,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const input = dataset.value;
      function refuse(key: keyof VitalDraft, message: string): void {
        addIssue({
          message,
          path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
        });
      }
      const aboutMinutes = minutesProblem(input, mark);
      if (aboutMinutes) refuse('minutes', aboutMinutes);
      else
        for (const { figure, message } of entryProblems(fieldsOf(input, mark), mark))
          refuse(figure, message);
      if (input.day > lastDay) refuse('day', NOT_AHEAD);
    }),
    v.transform((draft) => fieldsOf(draft, mark)),
  );
}

export function toVitalDraft(
  reading: Reading & { at: LocalTime; context?: string },
  mark: DecimalMark,
): VitalDraft {
  const { type, value, context = '', at } = reading;
  const write = (figure?: number | null): string =>
    typeof figure === 'number' ? formatNumber(figure, mark, KEPT_DECIMALS) : '';
  const slept = type === 'sleep' && value ? Number((value * 60).toFixed(KEPT_DECIMALS)) : NaN;
  const inMinutes = Number.isInteger(slept);
  return {
    type,
    systolic: write(reading.systolic),
    diastolic: write(reading.diastolic),
    pulse: write(reading.pulse),
    value: write(inMinutes ? Math.floor(slept / 60) : value),
    minutes: inMinutes && slept % 60 ? write(slept % 60) : '',
    unit: unitOf(reading),
    context,
    day: dayOf(at),
    clock: clockOf(at),
  };
}

/** The figure after a switch of unit. A saved one is converted, and one just typed is meant as typed. */
export function valueInUnit(
  draft: VitalDraft,
  unit: string,
  saved: Vital,
  mark: DecimalMark,
): string {
  function savedIn(spelling: string): string {
    const [from, to] = [unitOf(saved), unitOf({ type: saved.type, unit: spelling })];
    const decimals = from === to ? KEPT_DECIMALS : UNITS[to].decimals;
    return formatNumber(convert(Number(saved.value), from, to), mark, decimals);
  }
  const untouched = draft.type === saved.type && draft.value === savedIn(draft.unit);
  return untouched ? savedIn(unit) : draft.value;
}
