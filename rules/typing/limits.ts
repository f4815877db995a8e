import { type Day, endOfMonth, startOfMonth } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { dayNamed, NAMED_DATE, nextDayNumbered } from './calendar';
import type { Meaning } from './meaning';
import { followsPhrase, type Groups, type Phrase, type Setting } from './phrase';
import { MONTH, NUMBER, numberOf, ORDINAL, SPAN_UNIT, spanOf, WEEKDAY } from './vocabulary';

function untilPhrase(core: string, lastDay: (words: string, today: Day) => Day | null): Phrase {
  return {
    pattern: `(?:until|till|til|through|ending|ends)(?: on)? ${core}`,
    read([words], { known, now }) {
      const until = known.repeat && lastDay(words!, dayOf(now));
      return until ? { until } : null;
    },
  };
}

function course([count, unit]: Groups, { known }: Setting): Meaning | null {
  if (numberOf(count!) === 0) return null;
  const span = spanOf(numberOf(count!), unit!);
  if (known.repeat) return { span };
  return (known.times ?? known.roughTimes)?.[1] ? { span, repeat: { kind: 'daily' } } : null;
}

function endOf(period: string, today: Day): Day | null {
  const first = startOfMonth(today);
  const day =
    period === 'month' ? today : dayNamed(`1 ${period === 'year' ? 'dec' : period}`, first);
  return day && endOfMonth(day);
}

/** Read after the times, since "at 8am and 8pm for 7 days" is daily without saying so. */
export const COURSE_PHRASES: Phrase[] = [
  {
    pattern: `for (?:the next )?(${NUMBER}|a) (${SPAN_UNIT})s?`,
    read: course,
  },
  {
    pattern: `(?:for )?(${NUMBER}) (?:times|sessions|lessons|doses)`,
    read: ([count], setting) =>
      setting.known.repeat && followsPhrase(setting) && numberOf(count!) > 0
        ? { count: numberOf(count!) }
        : null,
  },
];

/** Where a repeat ends. Without a repeat these are ordinary words. */
export const LIMIT_PHRASES: Phrase[] = [
  untilPhrase(String.raw`(?:${WEEKDAY},? )?(${NAMED_DATE}|20\d\d-\d\d-\d\d)`, dayNamed),
  untilPhrase(`(?:${WEEKDAY} )?(?:the )?(${ORDINAL})`, (date, today) =>
    nextDayNumbered(numberOf(date), today),
  ),
  untilPhrase(`((?:next )?${WEEKDAY}|tomorrow)`, dayNamed),
  untilPhrase(`(?:the )?end of (?:the )?(${MONTH}|month|year)`, endOf),
];
