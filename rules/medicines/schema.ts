import * as v from 'valibot';
import {
  clockField,
  dayField,
  localTimeField,
  quantityField,
  wholeNumber,
} from '@/rules/records/fields';
import { MAX_INTERVAL } from '@/rules/recurrence/schema';

export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'ml',
  'mg',
  'drop',
  'puff',
  'spray',
  'unit',
  'injection',
  'patch',
  'sachet',
  'dose',
] as const;
export const NOTICE_CHOICES = [3, 7, 14, 28] as const;

const doseQuantityField = v.pipe(quantityField, v.gtValue(0));

/** The last step may have no `days`, and then goes on. */
export const taperStepSchema = v.object({
  quantity: doseQuantityField,
  days: v.optional(wholeNumber(1, MAX_INTERVAL)),
});

export const doseSchema = v.object({
  /** In a taper, that of its last step. */
  quantity: doseQuantityField,
  unit: v.picklist(DOSE_UNITS),
  taper: v.optional(
    v.object({
      from: dayField,
      steps: v.array(taperStepSchema),
      /** When its days end, unless at midnight. It is kept here so that no setting changes a dose. */
      dayEnd: v.optional(clockField),
    }),
  ),
});

const stockChangeSchema = v.object({
  /** A refill adds to what is left, and a count replaces it. */
  kind: v.picklist(['count', 'refill']),
  /** A count is what was there before the doses of this day and after. */
  day: dayField,
  quantity: quantityField,
  /** Those doses that were due but not ticked `at` the count. One taken before it was already gone. */
  unticked: v.optional(v.object({ at: localTimeField, slots: v.array(localTimeField) })),
});

export const stockSchema = v.object({
  /** Oldest first. */
  changes: v.array(stockChangeSchema),
  noticeDays: v.picklist(NOTICE_CHOICES),
  /** When it ran low, which times its one alert. */
  lowSince: v.optional(localTimeField),
});

export type Dose = v.InferOutput<typeof doseSchema>;
export type DoseUnit = Dose['unit'];
export type Amount = Pick<Dose, 'quantity' | 'unit'>;
export type TaperStep = v.InferOutput<typeof taperStepSchema>;
export type Stock = v.InferOutput<typeof stockSchema>;
export type StockChange = v.InferOutput<typeof stockChangeSchema>;
