import type { Meaning } from './meaning';
import type { Groups, Phrase, Setting } from './phrase';
import { MEDICINE, NUMBER, numberOf } from './vocabulary';

const AT_MOST = 'at most|max|no more than|up to';
const AMOUNT = String.raw`(?:(${AT_MOST}) |at least |for )?(\d{1,3}[,.]\d{3}|\d{1,6}(?:[.,]\d\d?)?|${NUMBER}(?= )) ?`;
const ANY_UNIT = '([a-z-]{1,20})';
/** Before "every day" only these are counted, since "feed 2 cats every day" is no target. */
const USUAL_UNIT = '(glasses|cups|pages|steps|km|miles|lit(?:re|er)s?|m?l|reps|words|portions)';
const NOT_A_UNIT = /^(?:times?|x|days?|[ap]m|once|twice|dollars|euros|pounds|quid|bucks)$/;
const SUBSTANCE = '[a-z]+(?: [a-z]+)?';

function goal([atMost, figure, unit, period]: Groups, { line, known }: Setting): Meaning | null {
  if (known.type === 'reminder' || MEDICINE.test(line) || NOT_A_UNIT.test(unit!)) return null;
  const amount = numberOf(figure!.replace(/[,.](?=\d{3})/, ''));
  const per = period === 'week' ? 'week' : 'day';
  return amount > 0
    ? { type: 'habit', goal: { amount, unit: unit!, per, atMost: !!atMost } }
    : null;
}

/** A habit has one time at most, so its "8 times a day" can only be a count. */
function timesADay([atMost, figure = '2']: Groups, { isHabit }: Setting): Meaning | null {
  const amount = numberOf(figure);
  return isHabit && amount > 1
    ? { type: 'habit', goal: { amount, unit: 'times', per: 'day', atMost: !!atMost } }
    : null;
}

/** The target of a counted habit. In "6 glasses of water a day", the water stays in the title. */
export const GOAL_PHRASES: Phrase[] = [
  {
    pattern: `(?:(${AT_MOST}) |at least )?(?:twice|(${NUMBER}) times) (?:(?:a|per) day|daily)`,
    read: timesADay,
  },
  { pattern: `${AMOUNT}${ANY_UNIT} (?:a|per) (day|week)`, read: goal },
  { pattern: `${AMOUNT}${USUAL_UNIT} (?:(?:every|each) (day|week)|daily)`, read: goal },
  {
    pattern: `${AMOUNT}${USUAL_UNIT} of(?= ${SUBSTANCE} (?:(?:a|per|every|each) (day|week)|daily))`,
    read: goal,
  },
  { pattern: '(?:a|per) (?:day|week)', read: (_, { known }) => (known.goal ? {} : null) },
];
