import { readNumber } from '@/rules/decimals';
import { checkReading, type Reading } from '@/rules/health/ranges';
import { readUnit, UNITS_OF, VITAL_NAMES } from '@/rules/health/units';
import { readSmallNumber, splitNumber, type WrittenNumber } from '@/rules/transfer/csv/numbers';
import type { Cell } from '@/rules/transfer/csv/reader';
import type { Interview } from '@/rules/transfer/questions';
import { quote } from '@/rules/transfer/wording';

/** A reading that is still to be checked against its range, or why there is none. */
export type Measured = Reading | string;

const UNIT_IN_HEADER =
  /(?:^|[^a-z])(mg ?[/_]? ?d?l|mmol(?:[/_]?l)?|g\/l|kgs?|kilo[a-z]*|lbs?|pounds?|st|stones?|g|grams)(?![a-z])/i;
const SLEEP_UNITS = [
  { label: 'Hours', perHour: 1, spelling: /(^|[^a-z])(h|hrs?|hours?|std|stunden)(?![a-z])/i },
  { label: 'Minutes', perHour: 60, spelling: /(^|[^a-z])(m|mins?|minute[sn]?)(?![a-z])/i },
  { label: 'Seconds', perHour: 3600, spelling: /(^|[^a-z])(s|secs?|seconds?)(?![a-z])/i },
];
const HOURS_AND_MINUTES = /^(\d\d?) ?(?::|h[a-z]*) ?([0-5]?\d)(?::\d\d| ?m[a-z]*| ?h)?$/i;

const STONES_AND_POUNDS = /^(\d\d?) ?st(?:ones?)?(?: ?(\d\d?(?:[.,]\d)?) ?(?:lbs?)?)?$/i;

function notANumber(text: string): string {
  return `${quote(text)} is not a number.`;
}

function unknownUnit(unit: string): string {
  return `Daykeep does not know the unit ${quote(unit)} for this reading.`;
}

export function unitInHeader(header: string): string | undefined {
  return UNIT_IN_HEADER.exec(header.replace(/([a-z])(Kg|Lb)/, '$1 $2'))?.[1];
}

function readFigure(text: string): number | null {
  const number = splitNumber(text);
  return number && /^(mm ?hg|bpm|\/min)?$/i.test(number.label) ? readSmallNumber(number) : null;
}

export function readPressure(upper?: string, lower?: string, beats = '0'): Measured {
  if (!upper || !lower) return 'Blood pressure needs both systolic and diastolic.';
  const [systolic, diastolic] = [readFigure(upper), readFigure(lower)];
  if (systolic === null || diastolic === null) return notANumber(systolic === null ? upper : lower);
  const pulse = beats === '0' ? null : (readFigure(beats) ?? NaN);
  return { type: 'bp', unit: 'mmHg', systolic, diastolic, pulse };
}

/** The unit stands beside the number, in one of the row's `units` or in the header; or it is asked. */
export function readWithUnit(
  type: 'sugar' | 'weight',
  { text, header }: Cell,
  units: string[],
  interview: Interview,
): Measured {
  const [, stones, pounds = '0'] = (type === 'weight' && STONES_AND_POUNDS.exec(text)) || [];
  if (stones) return { type, unit: 'lb', value: +stones * 14 + Number(pounds.replace(',', '.')) };
  const number = splitNumber(text);
  const value = number ? readSmallNumber(number) : null;
  if (!number || value === null) return notANumber(text);
  const stated =
    number.label || units.find((unit) => readUnit(type, unit)) || unitInHeader(header) || units[0];
  if (stated) {
    const unit = /^[<>≤≥]/.test(stated) ? undefined : readUnit(type, stated);
    return unit ? { type, unit, value } : unknownUnit(stated);
  }
  const readings = UNITS_OF[type].map((unit) => ({ type, unit, value }));
  // No answer could save a figure that is impossible in every unit.
  if (readings.every((reading) => checkReading(reading))) return readings[0]!;
  const unit = interview.settle({
    topic: type,
    text: `In which unit is the ${VITAL_NAMES[type].toLowerCase()} ${quote(text)}?`,
    options: UNITS_OF[type].map((option) => ({ value: option, label: option })),
  });
  return { type, unit, value };
}

/** In minutes and seconds, 25,200 has no decimals. */
function toHours(number: WrittenNumber, perHour: number): number | null {
  if (perHour === 1) return readSmallNumber(number);
  const count = readNumber(number.digits, number.digits.includes(',') ? '.' : ',');
  return count === null ? null : (number.negative ? -count : count) / perHour;
}

export function readSleep({ text, header }: Cell, units: string[], interview: Interview): Measured {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) return { type: 'sleep', unit: 'h', value: +hours + Number(minutes) / 60 };
  const number = splitNumber(text);
  if (!number) return notANumber(text);
  const unitIn = (words: string) => SLEEP_UNITS.find(({ spelling }) => spelling.test(words));
  const stated =
    number.label ||
    [...units, header].find(unitIn) ||
    interview.settle({
      topic: 'sleep',
      text: `In which unit is the sleep ${quote(text)}?`,
      options: SLEEP_UNITS.map(({ label }) => ({ value: label, label })),
    });
  const unit = unitIn(stated);
  if (!unit) return unknownUnit(stated);
  const value = toHours(number, unit.perHour);
  return value === null ? notANumber(text) : { type: 'sleep', unit: 'h', value };
}

/** Light, deep and dreaming sleep as one night. */
export function addStages(stages: Measured[]): Measured {
  let value = 0;
  for (const stage of stages) {
    if (typeof stage === 'string') return stage;
    value += Number(stage.value);
  }
  return value === 0 ? 'No sleep was recorded.' : { type: 'sleep', unit: 'h', value };
}
