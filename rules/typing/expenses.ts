import { type MoneyStyle, readAmount } from '@/rules/money/amount';
import type { Expense } from '@/rules/money/schema';
import { CHORE, MEASURE, NUMBER, numberOf } from './vocabulary';

const SIGNS = '[$€£¥₹₩₺₽₪₱₦]';
const CURRENCY_WORDS = 'euros?|eur|usd|gbp|chf|dollars?|bucks|quid|kr|zł|rs|rupees';
const SIGN_OF_WORD: Record<string, string> = {
  euro: '€',
  dollar: '$',
  buck: '$',
  pound: '£',
  quid: '£',
  rupee: '₹',
};
const FIGURE = String.raw`\d(?:[\d.,']*\d)?`;
const PENCE = /(?<![^ ])(\d\d?)(?:p| pence| cents)(?= |$)/i;
const SPENT = /^(?:i )?(?:just )?(?:spent|paid|bought|expense:?) /i;
const STILL_TO_DO = new RegExp(`^${CHORE} `, 'i');
/** Verbs that also name something bought, as in "book 12.99". */
const ALSO_A_THING = /^(?:book|phone|post|pack|top up|deposit) (?:[a-z]+ )?\S*\d/i;
const REFUND =
  /\b(?:refund(?:ed)?|(?:cash|money) ?back|got \S+(?: \S+)? back|rebate|reimburse(?:d|ment))\b/i;
const INCOME =
  /\b(?:salary|wages|pay ?check|income(?! tax)|got paid|earned|received|sold|bonus|dividends?|(?:child|housing) benefit)\b|^\S*\d\S* from /i;
/** The words around money in that are no part of its note. */
const CAME_IN =
  /^(?:i )?(?:just )?(?:got(?: paid| a)?|earned|received(?: a)?) |\brefund(?:ed)?\b:?(?: of\b)?|(?<!money|cash) back\b/gi;
/** Where a figure without a currency or cents is money in, unlike in "sold 2 chairs". */
const BARE_MONEY_IN =
  /\b(?:salary|wages|check|income|paid|earned|bonus|benefit|refund(?:ed)?|back|for):? (?:of )?\d[\d,.]*$|^(?:i )?(?:got paid|earned|refund(?:ed)?) \d|^got \S+ back\b/i;
/** Money that is owed, awaited or recurs. */
const NOT_YET =
  /\b(?:owe[sd]?|due|expect(?:ed|ing)?|pending|request|negotiate|(?:a|per) (?:day|week|month|year))\b|\breceived .*\b(?:bill|invoice|quote|fine)\b/i;
const SPELLED = new RegExp(
  `(?<=^|(?:for|was|cost) )(?!\\d)${NUMBER}(?= (?:${CURRENCY_WORDS}|pounds?)(?: (?:on|for|at) |$))`,
  'i',
);
const NUMBERED = /\b(?:version|v|chapter|section|exercise|page|room|no\.?|at|by|from|to|until)$/i;

/** By the ids of the categories that a new install has. */
const USUAL_PURCHASES = {
  food: /\b(?:breakfast|brunch|lunch|dinner|coffee|tea|snacks?|groceries|supermarket|bakery|restaurant|takeaway|pizza|sandwich|bread|milk)\b/i,
  transport:
    /\b(?:taxi|cab|uber|bus|train|tram|metro|fare|parking|petrol|diesel|fuel|toll|flights?)\b/i,
  housing: /\b(?:rent|mortgage|electricity|heating|plumber)\b/i,
  health: /\b(?:pharmacy|chemist|prescription|medicine|doctor|dentist|physio|optician)\b/i,
  shopping: /\b(?:clothes|shoes|shirt|jeans|jacket|gift|present)\b/i,
};

/** The category in which most people would put a purchase. */
export function usualCategory(note: string): string | undefined {
  return Object.entries(USUAL_PURCHASES).find(([, words]) => words.test(note))?.[0];
}

/** The figure of "lunch 12", which may as well be a time or a count. */
export function barePrice(line: string): string | undefined {
  const [, thing, figure] = /^(\w+) (\d{1,4}) ?$/.exec(line) ?? [];
  return thing && usualCategory(thing) && figure;
}

interface TypedExpense extends Pick<Expense, 'amountMinor' | 'note'> {
  kind?: 'income' | 'refund';
  /** Empty when the line names none. */
  currency: string;
  /** The amount as it was typed. */
  words: string;
}

function signOf(currency: string): string {
  return SIGN_OF_WORD[currency.toLowerCase().replace(/s$/, '')] ?? currency;
}

function amountMatcher(currencySymbol: string): RegExp {
  const own = currencySymbol.trim().replace(/[^\w\s]/g, '\\$&');
  const currency = [SIGNS, CURRENCY_WORDS, own].filter(Boolean).join('|');
  return new RegExp(
    `(?<![^ ])(?:(${currency}) ?)?(${FIGURE})(?: ?(${currency})| (pounds?))?(?=$|[ :]|, )`,
    'gi',
  );
}

export function isPastSpending(line: string): boolean {
  return SPENT.test(line);
}

/**
 * Reads "12,50 lunch", "coffee €3" and "spent 30 on taxi". A bare "2 apples" is no amount,
 * unless the line is `sure` to be an expense.
 */
export function readExpense(
  line: string,
  { currencySymbol, decimalMark }: MoneyStyle,
  sure = false,
): TypedExpense | null {
  if (!sure && STILL_TO_DO.test(line) && !ALSO_A_THING.test(line)) return null;
  if (!sure && [NOT_YET, REFUND, INCOME].some((words) => words.test(line)) && !isPastSpending(line))
    return null;
  const words = line
    .replace(SPENT, '')
    .replace(SPELLED, (word) => `${numberOf(word.toLowerCase())}`)
    .replace(
      PENCE,
      (small, figure: string) =>
        `${/cents/i.test(small) ? currencySymbol.trim() : '£'}0.${figure.padStart(2, '0')}`,
    );
  const readings = [...words.matchAll(amountMatcher(currencySymbol))].flatMap((match) => {
    const [whole, sign, figure = '', currency, pounds = ''] = match;
    const before = words.slice(0, match.index).trim();
    const after = words.slice(match.index + whole.length).replace(/^[ ,:–-]+/, '');
    const amount = readAmount(figure, decimalMark);
    if (amount.error !== undefined || MEASURE.test(after)) return [];
    const priced =
      !!(sign ?? currency) ||
      (/[.,]\d\d$/.test(figure) && !(before && after) && !NUMBERED.test(before));
    // "Bought 2 apples" counts apples; "bought apples for 2" and "spent 2 on apples" count money.
    const told = (sure || words !== line) && (before ? !after : !/bought/i.test(line));
    if (!priced && !told) return [];
    const note = `${before.replace(/(?: (?:for|was|cost)|[ ,:–-]+)$/i, '')} ${before ? after : after.replace(/^(?:on|for|at) /i, '')}`;
    const named = signOf(sign ?? currency ?? pounds);
    return [
      {
        priced,
        expense: { amountMinor: amount.minor, note: note.trim(), currency: named, words: whole },
      },
    ];
  });
  const [best, rival] = readings.some(({ priced }) => priced)
    ? readings.filter(({ priced }) => priced)
    : readings;
  return best && !rival ? best.expense : null;
}

/** Reads "salary 2500", "sold bike for 150" and "got $30 back for shoes". */
export function readMoneyIn(line: string, style: MoneyStyle): TypedExpense | null {
  const kind = REFUND.test(line) ? 'refund' : INCOME.test(line) && 'income';
  // "Refund Sam $20" is something to do.
  const isToDo =
    STILL_TO_DO.test(line) && !/^refund (?:of |for |from |\S*\d(?!.* to ))/i.test(line);
  if (!kind || isToDo || NOT_YET.test(line) || isPastSpending(line)) return null;
  const typed = readExpense(line.replace(CAME_IN, '').replace(/ +/g, ' ').trim(), style, true);
  if (!typed) return null;
  const isMoney = typed.currency || /[.,]\d\d$/.test(typed.words) || BARE_MONEY_IN.test(line);
  const note = kind === 'refund' ? typed.note.replace(/^(?:for|from) /i, '') : typed.note;
  return isMoney ? { ...typed, kind, note } : null;
}
