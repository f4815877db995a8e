import type { DecimalMark } from '@/rules/decimals';
import { type Amount, DOSE_UNITS, type DoseUnit } from '@/rules/medicines/schema';
import { readQuantity } from '@/rules/medicines/typedQuantity';
import { MAX_INTERVAL } from '@/rules/recurrence/schema';
import type { Meaning } from './meaning';
import { matchesOf, TAKEN } from './phrase';
import { type Part, simplify } from './title';
import {
  anySpaces,
  BODY_OR_AILMENT,
  DRUG,
  ERRAND,
  MEDICINE,
  NUMBER,
  numberOf,
  SPAN_UNIT,
  spanOf,
  WEEKDAY,
} from './vocabulary';

/** For a medicine whose title says how much. */
export const ONE_DOSE: Amount = { quantity: 1, unit: 'dose' };

const QUANTITY = String.raw`(?:half(?: a)?|(?:\d )?[13]/[24]|\d? ?[¼½¾]|\d\d?(?:[.,]\d\d?)?|\d{3,4}(?= ?(?:mg|unit))|(?!\d)${NUMBER})`;
const UNIT = `(?:${DOSE_UNITS.join('|')}|pill)`;
const LIMIT = String.raw`(?:max|maximum|limit)(?: daily)?(?: dose)?(?: of| is)?[.:]?|than|up ?to|exceed(?:ing)?|at most`;
/** Not a figure that ends something longer: "1-2 tablets", "2 x 5ml", "omega 3 capsules", "max 8 tablets". */
const ALONE = String.raw`(?<![^ (]|(?:[-/×]|[\d ]x|\b(?:or|per|in|and a|half of|\w+ty|omega|[bdk](?= \d\d? ?[ct])|${LIMIT}|\d+(?= \d{3}\D)|(?:\d|one|two)(?: and|(?= [\d.]+ ?ml)))|(?:\d|one|two) to) +)`;
/** After a figure, these make it a day's total, a part of the dose, or a drink. */
const NOT_THE_DOSE = String.raw`(?:a|per) (?:day|week|kg)|in 24|and a half|(?:of )?(?:water|milk(?! of)|juice|formula)\b|(?:(?:daily|${TAKEN}+) +)?(?:(?:in )?total|split|divided|(?:max|maximum|at most)\W*$)`;
const DOSE = new RegExp(
  String.raw`${ALONE}(${QUANTITY}) *(${UNIT})(?:e?s)?\b(?! */| +(?:${NOT_THE_DOSE}))(?: of\b)?`,
  'g',
);
/** The figure of "aspirin 81 tablet" is in its name, and "28 tablets" are a pack. */
const NAME_OR_PACK =
  /^(?:(?:1[3-9]|[2-9]\d) *(?:tablet|capsule|pill)s|(?:[3-9]|\d\d) *(?:tablet|capsule|pill))\b/;
const MENTION = new RegExp(String.raw`(?<![a-z])${UNIT}(?:e?s)?\b|${MEDICINE.source}`, 'i');
const STRENGTH = /\d ?(?:mg|mcg|µg|iu)\b/;
/** Beside one of these, "500mg" may be what one tablet holds. */
const COUNT = new RegExp(
  String.raw`(?<![a-wyz\d])\d|[¼½¾]|\b(?:half|quarter|${NUMBER}|(?:tab|tablet|cap|capsule|pill|patch)(?:e?s)?)\b`,
);
const NOT_A_DOSE =
  /\b(?:plants?|fertili[sz]er|aquarium|tank|pool|caffeine|study|revise|dishwasher|cistern|pharmacy|chemist|prescription|runs? out|whiske?y|nespresso|baby bottle)\b|^(?:i )?(?:took|taken|had|gave|missed|forgot|stop|skip|no|don't|do not|need|reorder|restock|review|discuss|sort|count|charge|set up(?= \d)|deliver|ship|deploy|descale|tell) /;

const AS_NEEDED = /\b(?:(?:only +)?(?:as|when|if) +(?:needed|required|necessary)|as-needed|prn)\b/;
const EACH_DAY = new RegExp(
  String.raw`\b(?:(?:at|before) bed(?:time)?|(?:with|before|after) (?:meals|(?:each|every) meal)|(?:twice|${NUMBER} times|\d ?x) (?:(?:a|per) day|daily)|every (?:\d-)?(?:\d|12|four|six|eight|twelve) ?h(?:ou)?rs?|morning and (?:evening|night))\b`,
);
const MEAL = /\b(?:with|before|after|at) (?:food|breakfast|lunch|dinner|supper)\b/;
const LESS_OFTEN = new RegExp(
  String.raw`\b(?:(?<!for \w+ )(?:week|wk|fortnight|month|days)|other|alternate|qw|qod|${WEEKDAY}s?\b)`,
);
const STEP_OR_CYCLE = new RegExp(
  String.raw`\b(?:then (?:take )?(?:${QUANTITY}|once|twice|${TAKEN})|other days|(?:reduc|[di][en]creas|taper|alternat)\w* (?:by |to |with )?\d|(?<=mg )(?:taper|reduc)|(?:days?|weeks?) (?:off\b|on,? (?:and )?\d))`,
);
/** In "10 units at 8am and 6 at night", the 6 is no time. */
const SECOND_DOSE = new RegExp(
  anySpaces(
    String.raw`(?:\d ?[ap]m|:\d\d|(?<!\d in the )morning|breakfast),? (?:and )?${QUANTITY} (?:at|in the|with|before) |\band ${QUANTITY} at \d`,
  ),
);
const DIRECTIONS = new RegExp(
  [AS_NEEDED, EACH_DAY, MEAL, STEP_OR_CYCLE].map(({ source }) => source).join('|'),
);
const TAKE = '(?:(?:take|use|give) ?)?(?:my )?';
const NAME_AND_DIRECTIONS = new RegExp(
  String.raw`^${TAKE}(?:\S+ )?[a-z-]*(?:${MEDICINE.source})(?: \w\d*| [\d.]+ ?g)?,? (?:${DIRECTIONS.source})`,
);
const NO_NAME = new RegExp(
  `^${TAKE}(?:${DIRECTIONS.source}|the|(?:at|in|on|to|for|from|under|before|after) .*)?$`,
);
/** "2 drops of oil on the chain", "4 drops in town". */
const ELSEWHERE = /\bthe\b|^\d+ \w+ (?:in|to) /;
const COURSE = new RegExp(String.raw`\bfor (${NUMBER}|a) (${SPAN_UNIT})s?\b`);

const DAILY = '(?: (?:daily|(?:once )?a day|(?:every|each) day))?';
const STEP = String.raw`(${QUANTITY})(?: ?(${UNIT})(?:e?s)?)?(?![\w/:]|[.,]\d)${DAILY}(?: (?:for|x) ?(${NUMBER}|a)(?: (day|week)s?)?\b)?`;
const FIRST_STEP = new RegExp(ALONE + anySpaces(STEP), 'g');
const NEXT_STEP = new RegExp(
  anySpaces(`^(?:[,;]? (?:and )?then|[,;](?= ${QUANTITY} ?(?:${UNIT}|for))) ${STEP}`),
);

function unitOf(word?: string): DoseUnit {
  return DOSE_UNITS.find((unit) => unit === word) ?? 'tablet';
}

function quantityOf(figure: string, mark: DecimalMark): number | undefined {
  if (figure.startsWith('half')) return 0.5;
  return /^[a-z]/.test(figure) ? numberOf(figure) : readQuantity(figure, mark);
}

/** A part's place and meaning. The finders are given a simplified line, with what has been read covered. */
export type Found = Omit<Part, 'words'>;

function found({ index, 0: words }: RegExpExecArray, meaning: Meaning): Found {
  return { start: index, end: index + words.length, meaning };
}

/** The one test that an ordinary line has to pay for. */
export function mentionsMedicine(text: string): boolean {
  return MENTION.test(text);
}

/** False of "order tablets" and "took 2 tablets". */
export function isToBeTaken(words: string): boolean {
  return !ERRAND.test(words) && !NOT_A_DOSE.test(words);
}

/** The dose and its words. A strength that may not be the dose has no words, and counts as one dose. */
export function findDose(words: string, mark: DecimalMark): { dose?: Amount; part?: Found } {
  const all = matchesOf(DOSE, words);
  const counted = all.filter(([, , unit]) => unit !== 'mg');
  const [only, another] = counted[0]
    ? counted
    : all.filter(([mg]) => !COUNT.test(words.replace(mg, '')));
  const quantity = only && !another && !NAME_OR_PACK.test(only[0]) && quantityOf(only[1]!, mark);
  if (!quantity) return STRENGTH.test(words) ? { dose: ONE_DOSE } : {};
  const dose = { quantity, unit: unitOf(only[2]) };
  return { dose, part: found(only, { dosing: { dose } }) };
}

/** The dose that a title names. */
export function readDose(title: string, mark: DecimalMark): Amount | undefined {
  const words = simplify(title).trim();
  return isToBeTaken(words) ? findDose(words, mark).dose : undefined;
}

/** Not that of "every morning and as needed", which has times as well. */
export function findAsNeeded(words: string): Found | undefined {
  const match = AS_NEEDED.exec(words);
  if (!match || /(?:\b(?:and|plus|then)|[+&]) *$/.test(words.slice(0, match.index)))
    return undefined;
  return found(match, { dosing: { asNeeded: true } });
}

/** The "for 7 days" of a medicine whose times are still to be chosen. */
export function findCourse(words: string): Found | undefined {
  const match = COURSE.exec(words);
  const length = match && numberOf(match[1]!);
  return length
    ? found(match, { span: spanOf(length, match[2]!), repeat: { kind: 'daily' } })
    : undefined;
}

/** "40mg for 3 days then 20mg for 3 days", or "3 tablets for 5 days, then 2 for 5, then 1". */
export function findTaper(words: string, mark: DecimalMark): Found | undefined {
  const first = matchesOf(FIRST_STEP, words).find(([, , unit, , period]) => unit && period);
  if (!first) return undefined;
  const unit = unitOf(first[2]);
  const taper = [];
  let [end, period] = [first.index, first[4]];
  for (let step: RegExpExecArray | null = first; step; step = NEXT_STEP.exec(words.slice(end))) {
    const [typed, figure, ownUnit = unit, length] = step;
    period = step[4] ?? period;
    // "40mg, then half" is not half a milligram.
    if (!step[2] && unit !== 'tablet' && /^(?:half|1\/2|½)/.test(figure!)) return undefined;
    const quantity = quantityOf(figure!, mark);
    const days = length ? numberOf(length) * (period === 'week' ? 7 : 1) : undefined;
    if (!quantity || unitOf(ownUnit) !== unit || days === 0 || (days ?? 0) > MAX_INTERVAL)
      return undefined;
    taper.push({ quantity, days });
    end += typed.length;
    if (!days) break;
  }
  if (taper.at(-1)!.days)
    end += /^,? +(?:and +)?then +stop\b/.exec(words.slice(end))?.[0].length ?? 0;
  const dose = { quantity: taper.at(-1)!.quantity, unit };
  return taper[1] && { start: first.index, end, meaning: { dosing: { dose, taper } } };
}

/** Whether words that were not read may be about a changing dose, or about days off. */
export function hasUnreadSteps(words: string, taper?: Found): boolean {
  if (!taper || STEP_OR_CYCLE.test(words)) return STEP_OR_CYCLE.test(words);
  const { dose, taper: steps } = taper.meaning.dosing!;
  const after = words.slice(taper.end).replaceAll(TAKEN, '').replace(DIRECTIONS, '');
  const goesOn = steps!.at(-1)!.days ? /\d|\bthen\b|^ (?:more|month|fortnight|wk)/ : /\w/;
  return (
    goesOn.test(after) ||
    AS_NEEDED.test(words) ||
    matchesOf(DOSE, words).some(([, , unit]) => unitOf(unit) === dose!.unit)
  );
}

export function hasSecondDose(line: string): boolean {
  return SECOND_DOSE.test(line);
}

/** Whether a line that never says "daily" may mean less: "10mg a week", or "on Monday for 6 weeks". */
export function mayBeLessOften(line: string, title: string, parts: Part[]): boolean {
  const namesWeekday = parts.some(
    ({ meaning, end }) => meaning.byWeekday && !/\b(?:from|start|begin)/.test(line.slice(0, end)),
  );
  return (
    !/daily|(?:every|each) ?day/.test(line) && (namesWeekday || LESS_OFTEN.test(simplify(title)))
  );
}

/** "At bedtime" means every day. So does "with breakfast", unless it only describes the one time given. */
export function impliesDaily(words: string, isTimed: boolean): boolean {
  return (EACH_DAY.test(words) || (!isTimed && MEAL.test(words))) && !LESS_OFTEN.test(words);
}

/** False of the "take" that "take 2 tablets" leaves, and of "in each eye". */
export function hasName(title: string): boolean {
  const words = simplify(title);
  return DRUG.test(words) || !NO_NAME.test(words);
}

/** Units and patches are as often those of a course or a program. */
function hasDoseForm(words: string): boolean {
  return (
    MEDICINE.test(words) ||
    matchesOf(DOSE, words).some(([, , unit]) => unit !== 'unit' && unit !== 'patch')
  );
}

/**
 * Drops and tablets are also deliveries and computers, and no list holds every brand or every chore.
 * So without a medical word, a dose is one that is taken, given or regular, and goes nowhere else.
 */
export function isMedical(words: string, repeats: boolean): boolean {
  if (DRUG.test(words) || BODY_OR_AILMENT.test(words)) return true;
  if (/^(?:take|give) /.test(words)) return !/\bto the\b/.test(words);
  const isRegular = (repeats && hasDoseForm(words)) || DIRECTIONS.test(words) || COURSE.test(words);
  return isRegular && !ELSEWHERE.test(words);
}

/** Whether a title may say how or when to take a medicine. Any timed dose may, so that it rings. */
export function isPrescribed(title: string, isTimed: boolean): boolean {
  if (!mentionsMedicine(title) || !isToBeTaken(title)) return false;
  const words = title.replace(/ +/g, ' ');
  if (!matchesOf(DOSE, words)[0] && !STRENGTH.test(words))
    return NAME_AND_DIRECTIONS.test(words) || (isTimed && DRUG.test(words) && COUNT.test(words));
  const isDirected = DIRECTIONS.test(words) || COURSE.test(words);
  return isTimed || (isDirected && hasDoseForm(words) && isMedical(words, false));
}

/** Whether a title that was not taken for a medicine could well be one. */
export function mayBeMedicine(words: string, isScheduled: boolean, mark: DecimalMark): boolean {
  return (
    !!findDose(words, mark).dose && (isScheduled || MEDICINE.test(words) || DIRECTIONS.test(words))
  );
}
