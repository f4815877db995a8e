import { type DecimalMark, readNumber } from '@/rules/decimals';
import { checkReading } from '@/rules/health/ranges';
import type { Vital } from '@/rules/health/schema';
import { readUnit, UNITS_OF } from '@/rules/health/units';
import { DURATION, readDuration } from './clocks';
import type { Groups } from './phrase';
import { simplify } from './title';
import { MEASURE } from './vocabulary';

type TypedVital = Pick<Vital, 'type'> & Partial<Omit<Vital, 'id'>>;

const FIGURE = String.raw`(\d{1,4}(?:[.,]\d\d?)?)`;
const IS = '(?: (?:is|was|of)|:| ?[=-])? ?';
const CONTEXT =
  '(fasting|fasted|random|sitting|seated|standing|resting|morning|evening|(?:left|right) arm|(?:at )?bedtime|(?:before|after|pre|post)[ -](?:a )?[a-z]+)';
const POUNDS_A_STONE = 14;

function pressure([
  label,
  systolic,
  between,
  diastolic,
  pulse,
  context,
]: Groups): TypedVital | null {
  const reading = {
    type: 'bp' as const,
    unit: 'mmHg',
    systolic: Number(systolic),
    diastolic: Number(diastolic),
    context,
    ...(pulse && { pulse: Number(pulse) }),
  };
  // Unlabelled, "128/82" is a blood pressure and "60/40" is not.
  return label || (between !== ' ' && reading.systolic >= 90 && !checkReading(reading))
    ? reading
    : null;
}

function sugar([early, figure, unit, late]: Groups, mark: DecimalMark): TypedVital {
  const value = readNumber(figure!, mark);
  const possible = UNITS_OF.sugar.filter(
    (each) => !checkReading({ type: 'sugar', unit: each, value }),
  );
  return {
    type: 'sugar',
    value,
    // A figure that both units allow takes the one that the user last used.
    unit: unit ? readUnit('sugar', unit) : possible.length === 1 ? possible[0] : undefined,
    context: (early ?? late)?.replace('fasted', 'fasting').replace(/^at /, ''),
  };
}

function weight([figure, unit, context]: Groups, mark: DecimalMark): TypedVital {
  return {
    type: 'weight',
    value: readNumber(figure!, mark),
    unit: unit && readUnit('weight', unit),
    context,
  };
}

function sleep(hours: number | null): TypedVital {
  return { type: 'sleep', unit: 'h', value: hours };
}

const WEIGHT = `(?:weight|weighed(?: in at)?|weigh[ -]in|weigh|wt)${IS}`;

const FORMS: [string, (groups: Groups, mark: DecimalMark) => TypedVital | null][] = [
  [
    String.raw`(?:(bp|blood pressure|pressure)${IS})?(\d{2,3})( ?/ ?| over | )(\d{2,3})(?: ?mmhg)?(?:(?:,? (?:pulse|hr|heart rate|p)${IS}|,? |/)(\d{2,3})(?! (?:min|hour))(?: ?bpm)?)?(?: bp)?(?:,? ${CONTEXT})?`,
    pressure,
  ],
  [`${WEIGHT}${FIGURE}(?: ?(kgs?|kilos?|lbs?|pounds))?(?:,? ${CONTEXT})?`, weight],
  [`${FIGURE} ?(kgs?|lbs?)(?: weight)?`, weight],
  [
    String.raw`${WEIGHT}(\d\d?) ?(?:st|stone)(?: ?(\d\d?)(?: ?(?:lbs?|pounds))?)?`,
    ([stones, pounds = '0']) => ({
      type: 'weight',
      unit: 'lb',
      value: Number(stones) * POUNDS_A_STONE + Number(pounds),
    }),
  ],
  [
    `(?:${CONTEXT} )?(?:(?:blood )?(?:sugar|glucose)(?: level)?|bg|bs)${IS}${FIGURE}(?: ?(mg(?:/?dl)?|mmol(?:/?l)?))?(?:,? ${CONTEXT})?`,
    sugar,
  ],
  [
    `(?:slept(?: for)?(?: about)?|sleep)${IS}(${DURATION})`,
    ([words]) => sleep(readDuration(words!) / 60),
  ],
  [`(${DURATION}) (?:of )?sleep`, ([words]) => sleep(readDuration(words!) / 60)],
  [
    // "Sleep 10:30" is more likely a bedtime.
    String.raw`(?:slept |sleep (?=\d\D))(\d\d?)(?::| ?(?:h|hrs?|hours?) )([0-5]\d)`,
    ([hours, minutes]) => sleep(Number(hours) + Number(minutes) / 60),
  ],
  [`(?:slept|sleep)${IS}${FIGURE}`, ([figure], mark) => sleep(readNumber(figure!, mark))],
];

const MATCHERS = FORMS.map(
  ([pattern, read]) =>
    [new RegExp(`^(?:i |my )?${pattern}(?:[,;:.]? (?:- )?(.+))?$`), read] as const,
);
/** Only these openings may have any words after their figure. "Sugar 2 bags" is shopping. */
const SURELY_A_VITAL =
  /^(?:i |my |fasting )?(?:bp|blood|glucose|bg|weight|weighed in|wt|slept|sugar (?:\d+[.,]\d|\d+ ?m[gm]))/;

/** After a figure, these make it an aim, or the weight of a thing. "After squats" is still a remark. */
const NOT_MEASURED =
  /^(?:(?:is|as|the|my|an?|of|for|per|on|checked|hand|cabin) )*(?:limit|max(?:imum)?|minimum|allowance|allowed|capacity|goal|target|aim|or (?:less|more|under)|bag(?:gage)?|luggage|(?:suit)?case|backpack|parcel|package|box|strip|plate|(?:dumb|kettle|bar)bell|squat|bench|deadlift)(?:e?s)?\b/i;

/** Reads a line that is one measurement, and the remark after it, such as "felt dizzy". */
export function readVital(
  text: string,
  mark: DecimalMark,
): { vital: TypedVital; remark: string } | null {
  const line = simplify(text);
  const readings = MATCHERS.flatMap(([matcher, read]) => {
    const match = matcher.exec(line);
    const vital = match && read(match.slice(1, -1), mark);
    return vital ? [{ vital, remark: text.slice(text.length - (match.at(-1)?.length ?? 0)) }] : [];
  });
  const [fullest] = readings.sort((a, b) => a.remark.length - b.remark.length);
  if (!fullest?.remark) return fullest ?? null;
  const isRemark = !MEASURE.test(fullest.remark) && !NOT_MEASURED.test(fullest.remark);
  return SURELY_A_VITAL.test(line) && isRemark ? fullest : null;
}
