import * as v from 'valibot';
import { DEFAULT_SOUND, SOUND_IDS } from '@/constants/sounds';
import { readNumber } from '@/rules/decimals';
import { isDay } from '@/rules/time/days';
import { isClock, isLocalTime } from '@/rules/time/localTime';
import { countCharacters } from '@/rules/words';

export const MAX_TITLE_LENGTH = 120;
export const SNOOZE_CHOICES = [5, 10, 15, 30] as const;
export type SnoozeMinutes = (typeof SNOOZE_CHOICES)[number];
export const DEFAULT_SNOOZE: SnoozeMinutes = 10;

export function wholeNumber(min: number, max: number): v.GenericSchema<number> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** A form's whole number, which is typed as text. */
export function typedCount(min: number, max: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => readNumber(text, '.') ?? NaN),
    wholeNumber(min, max),
  );
}

export function requiredText(noun: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(`Enter a ${noun}.`),
    v.check(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Keep the ${noun} to ${maxLength} characters or fewer.`,
    ),
  );
}

/** `v.guard` would need no cast, but its failure stops a form's checks across fields. */
function textField<Text extends string>(
  is: (text: string) => text is Text,
  message: string,
): v.GenericSchema<Text> {
  return v.pipe(
    v.string(),
    v.check((text) => is(text), message),
  ) as v.GenericSchema<string> as v.GenericSchema<Text>;
}

export const idField = v.pipe(v.string(), v.nonEmpty('The id is empty.'));
export const titleField = requiredText('title', MAX_TITLE_LENGTH);
export const dayField = textField(isDay, 'This is not a date.');
export const clockField = textField(isClock, 'This is not a time.');
export const localTimeField = textField(isLocalTime, 'This is not a date and time.');
/** An instant in UTC, as `toISOString` writes it. */
export const timestampField = v.pipe(
  v.string(),
  v.isoTimestamp('This is not a date and time.'),
  // The check above allows offsets that Date cannot read.
  v.check((text) => !Number.isNaN(Date.parse(text)), 'This is not a date and time.'),
);
export const soundField = v.fallback(v.picklist(SOUND_IDS), DEFAULT_SOUND);
export const snoozeField = v.picklist(SNOOZE_CHOICES);
export const quantityField = v.pipe(v.number(), v.finite(), v.minValue(0));
