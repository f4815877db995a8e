import * as v from 'valibot';
import { type DecimalMark, readNumber } from '@/rules/decimals';
import type { VitalType } from '@/rules/health/units';
import type { Dose, DoseUnit, Stock } from '@/rules/medicines/schema';
import { quantityProblem, readQuantity, writeQuantity } from '@/rules/medicines/typedQuantity';
import { describeAmount, doseUnitName, isMeasure } from '@/rules/medicines/wording';
import { typedCount } from '@/rules/records/fields';
import { MAX_INTERVAL, repeating } from '@/rules/recurrence/schema';
import { readDose } from '@/rules/typing/doses';
import { type ReminderDraft, reminderDraftSchema } from './draft';

export type DosePlan = 'times' | 'asNeeded' | 'taper' | 'cycle';

export interface TypedStep {
  quantity: string;
  days: string;
}

/** A reminder as its editor holds it. What a switch hides is kept, so switching back loses nothing. */
export interface ReminderForm extends v.InferOutput<typeof reminderDraftSchema> {
  reading: VitalType | null;
  isMedicine: boolean;
  plan: DosePlan;
  quantity: string;
  unit: DoseUnit;
  steps: TypedStep[];
  daysOn: string;
  daysOff: string;
  /** Empty when the stock is not followed. */
  left: string;
  noticeDays: Stock['noticeDays'];
}

export function toReminderForm(
  draft: ReminderDraft,
  left: number | undefined,
  mark: DecimalMark,
): ReminderForm {
  const { dose, taper, dayEnd, asNeeded, reading = null, noticeDays = 7, count, ...plain } = draft;
  const { daysOn, interval = 0 } = plain.recurrence ?? {};
  return {
    ...plain,
    recurrence: taper || daysOn ? repeating('daily') : plain.recurrence,
    reading,
    isMedicine: !!dose,
    plan: asNeeded ? 'asNeeded' : taper ? 'taper' : daysOn ? 'cycle' : 'times',
    quantity: writeQuantity(dose?.quantity ?? 1, mark),
    unit: dose?.unit ?? 'tablet',
    steps: taper?.map(({ quantity, days }) => ({
      quantity: writeQuantity(quantity, mark),
      days: `${days ?? ''}`,
    })) ?? [
      { quantity: '', days: '' },
      { quantity: '', days: '' },
    ],
    daysOn: `${daysOn ?? 21}`,
    daysOff: `${daysOn ? interval - daysOn : 7}`,
    left: writeQuantity(left, mark),
    noticeDays,
  };
}

/** A cycle outlasts the switch, which would otherwise make it ring on its days off. */
export function planOf({ isMedicine, plan }: ReminderForm): DosePlan {
  return isMedicine || plan === 'cycle' ? plan : 'times';
}

function daysProblem(text: string, max = MAX_INTERVAL): string | undefined {
  return v.safeParse(typedCount(1, max), text).issues?.[0].message;
}

export function stepProblem(
  steps: TypedStep[],
  index: number,
  mark: DecimalMark,
): string | undefined {
  const { quantity, days } = steps[index]!;
  const goesOn = index === steps.length - 1 && days.trim() === '';
  const aboutDays =
    !goesOn && daysProblem(days) ? `Enter from 1 to ${MAX_INTERVAL} days.` : undefined;
  return quantityProblem(quantity, mark) ?? aboutDays;
}

function problemsOf(
  form: ReminderForm,
  mark: DecimalMark,
): Partial<Record<keyof ReminderForm, string | false>> {
  const { isMedicine, steps, left } = form;
  const plan = planOf(form);
  const aboutDaysOn = daysProblem(form.daysOn, MAX_INTERVAL - 1);
  return {
    quantity: isMedicine && plan !== 'taper' && quantityProblem(form.quantity, mark),
    steps: plan === 'taper' && steps.map((_, i) => stepProblem(steps, i, mark)).find(Boolean),
    daysOn: plan === 'cycle' && aboutDaysOn,
    daysOff:
      plan === 'cycle' &&
      !aboutDaysOn &&
      daysProblem(form.daysOff, MAX_INTERVAL - readNumber(form.daysOn, '.')!),
    left: isMedicine && left.trim() !== '' && quantityProblem(left, mark, { orNone: true }),
  };
}

/** Nothing while a number is missing or wrong. `leftAtFirst` is no new count: a dose may have been taken since. */
export function draftOf(
  form: ReminderForm,
  mark: DecimalMark,
  leftAtFirst = '',
): ReminderDraft | undefined {
  if (Object.values(problemsOf(form, mark)).some(Boolean)) return undefined;
  const {
    reading,
    isMedicine,
    plan,
    quantity,
    unit,
    steps,
    daysOn,
    daysOff,
    left,
    noticeDays,
    ...plain
  } = form;
  if (plan === 'cycle') {
    const [on, off] = [readNumber(daysOn, '.')!, readNumber(daysOff, '.')!];
    plain.recurrence = repeating('everyNDays', { interval: on + off, daysOn: on });
  }
  if (!isMedicine) return { ...plain, reading: reading ?? undefined };
  const taper =
    plan === 'taper'
      ? steps.map((step) => ({
          quantity: readQuantity(step.quantity, mark)!,
          days: readNumber(step.days, '.') ?? undefined,
        }))
      : undefined;
  const count = readQuantity(left, mark);
  return {
    ...plain,
    ...(plan === 'asNeeded' && { asNeeded: true, recurrence: repeating('daily') }),
    dose: { quantity: taper?.at(-1)?.quantity ?? readQuantity(quantity, mark)!, unit },
    taper,
    ...(count !== undefined && { noticeDays, count: left === leftAtFirst ? undefined : count }),
  };
}

/** "Insulin 12 units" must not head the alerts of a dose that is now 14. */
function staleTitleProblem(
  { title, dose, taper }: ReminderDraft,
  old: Dose,
  mark: DecimalMark,
): string | undefined {
  const named = readDose(title, mark);
  if (!dose || named?.unit !== old.unit || named.quantity !== old.quantity) return undefined;
  // A strength reads as one dose, and stays true of two.
  if (old.taper || (old.unit === 'dose' && old.quantity === 1)) return undefined;
  return (taper ?? [dose]).some(({ quantity }) => quantity !== old.quantity)
    ? `This still says ${describeAmount(old, mark)}. Take the old dose out of the title.`
    : undefined;
}

/** 30 tablets are not 30 mg. A unit that changes without its quantity was only misnamed. */
function staleStockProblem(
  { dose, count, noticeDays }: ReminderDraft,
  old: Dose,
): string | undefined {
  const keepsOldCount = noticeDays !== undefined && count === undefined;
  if (!keepsOldCount || !dose || dose.unit === old.unit || dose.quantity === old.quantity)
    return undefined;
  return [old.unit, dose.unit].some(isMeasure)
    ? `This was counted in ${doseUnitName(old.unit)}. Enter it in ${doseUnitName(dose.unit)}.`
    : undefined;
}

export function reminderFormSchema(
  mark: DecimalMark,
  leftAtFirst: string,
  doseAtFirst?: Dose,
): v.GenericSchema<ReminderForm, ReminderDraft> {
  return v.pipe(
    v.custom<ReminderForm>(() => true),
    v.rawTransform(({ dataset: { value: form }, addIssue, NEVER }) => {
      const draft = draftOf(form, mark, leftAtFirst);
      const stale = draft &&
        doseAtFirst && {
          title: staleTitleProblem(draft, doseAtFirst, mark),
          left: leftAtFirst !== '0' && staleStockProblem(draft, doseAtFirst),
        };
      for (const [key, message] of Object.entries(stale ?? problemsOf(form, mark)))
        if (message)
          addIssue({
            message,
            path: [{ type: 'unknown', origin: 'value', input: form, key, value: key }],
          });
      const plain = v.safeParse(reminderDraftSchema, draft ?? form);
      for (const { message, path } of plain.issues ?? []) addIssue({ message, path });
      return plain.success ? { ...draft, ...plain.output } : NEVER;
    }),
  );
}
