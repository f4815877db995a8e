import * as v from 'valibot';
import { type DecimalMark, formatNumber, groupThousands, readNumber } from '@/rules/decimals';
import { repeating } from '@/rules/recurrence/schema';
import { countCharacters } from '@/rules/words';
import { AMOUNT_DECIMALS, HABIT_KINDS, kindOf, roundAmount } from './kinds';
import { GOAL_PERIODS, type Habit, MAX_HABIT_AMOUNT, MAX_UNIT_LENGTH } from './schema';

const fieldsSchema = v.object({
  kind: v.picklist(HABIT_KINDS),
  target: v.string(),
  unit: v.string(),
  per: v.picklist(GOAL_PERIODS),
  atMost: v.boolean(),
  step: v.string(),
});

/** A habit's kind and target as a form holds them, with numbers as they are typed. */
export type KindDraft = v.InferOutput<typeof fieldsSchema>;

type Measure = Pick<Habit, 'schedule' | 'step'>;

/** An amount as it is typed; none is blank. */
export function amountText(amount: number | undefined, mark: DecimalMark): string {
  return amount === undefined ? '' : formatNumber(amount, mark, AMOUNT_DECIMALS);
}

export function amountError(
  text: string,
  mark: DecimalMark,
  allowsZero: boolean,
): string | undefined {
  const amount = readNumber(text, mark);
  if (amount === null) return `Enter a number, such as 8 or 2${mark}5.`;
  if (amount < 0 || (amount === 0 && !allowsZero))
    return allowsZero ? 'Enter 0 or more.' : 'Enter more than 0.';
  if (amount > MAX_HABIT_AMOUNT) return `Enter ${groupThousands(MAX_HABIT_AMOUNT, mark)} or less.`;
  return roundAmount(amount) === amount ? undefined : `Use ${AMOUNT_DECIMALS} decimals at most.`;
}

export function kindErrors(
  { kind, target, unit, atMost, step }: KindDraft,
  mark: DecimalMark,
): Partial<Record<keyof KindDraft, string>> {
  if (kind !== 'count') return {};
  const isLong = countCharacters(unit.trim()) > MAX_UNIT_LENGTH;
  return {
    target: amountError(target, mark, atMost),
    unit: isLong ? `Keep the unit to ${MAX_UNIT_LENGTH} characters or fewer.` : undefined,
    step: amountError(step, mark, false),
  };
}

export function kindDraftSchema(mark: DecimalMark): v.GenericSchema<KindDraft> {
  return v.pipe(
    fieldsSchema,
    v.check((draft) => !Object.values(kindErrors(draft, mark)).some(Boolean), 'Check the target.'),
  );
}

export function toKindDraft({ schedule, step = 1 }: Measure, mark: DecimalMark): KindDraft {
  const { amount, unit = '', per = 'day', atMost = false } = schedule.goal ?? {};
  const [target, typedStep] = [amountText(amount, mark), amountText(step, mark)];
  return { kind: kindOf(schedule), target, unit, per, atMost, step: typedStep };
}

/** An amount for a week or a month is open on every day, so it has no days to choose. */
export function takesAnyDay({ kind, per }: KindDraft): boolean {
  return kind === 'count' && per !== 'day';
}

/** The days of a schedule, as far as a kind can have them. */
export function daysFor(draft: KindDraft, schedule: Habit['schedule']): Habit['schedule'] {
  if (takesAnyDay(draft)) return repeating('daily');
  const { goal, avoid, timesPerWeek, timesPerMonth, ...days } = schedule;
  if (draft.kind !== 'do') return days;
  return {
    ...days,
    ...(timesPerWeek && { timesPerWeek }),
    ...(timesPerMonth && { timesPerMonth }),
  };
}

/** Gives a schedule the kind and target of a draft that has passed its schema. */
export function withKind(
  schedule: Habit['schedule'],
  draft: KindDraft,
  mark: DecimalMark,
): Measure {
  const { kind, target, unit, per, atMost, step } = draft;
  const days = daysFor(draft, schedule);
  if (kind !== 'count') return { schedule: kind === 'avoid' ? { ...days, avoid: true } : days };
  const goal = { amount: readNumber(target, mark)!, unit: unit.trim(), per, atMost };
  return { schedule: { ...days, goal }, step: readNumber(step, mark)! };
}
