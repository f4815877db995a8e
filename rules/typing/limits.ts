import { type Day, dayInMonth, monthOf } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { dayNamed, NAMED_DATE, nextDayNumbered } from './calendar';
import { followsPhrase, type Phrase } from './phrase';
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

function endOf(period: string, today: Day): Day | null {
  const first = dayInMonth(monthOf(today), 1);
  const day =
    period === 'month' ? today : dayNamed(`1 ${period === 'year' ? 'dec' : period}`, first);
  return day && dayInMonth(monthOf(day), 31);
}

/** Where a repeat ends. Without a repeat these are ordinary words. */
export const LIMIT_PHRASES: Phrase[] = [
  untilPhrase(String.raw`(?:${WEEKDAY},? )?(${NAMED_DATE}|20\d\d-\d\d-\d\d)`, dayNamed),
  untilPhrase(`(?:${WEEKDAY} )?(?:the )?(${ORDINAL})`, (date, today) =>
    nextDayNumbered(numberOf(date), today),
  ),
  untilPhrase(`((?:next )?${WEEKDAY}|tomorrow)`, dayNamed),
  untilPhrase(`(?:the )?end of (?:the )?(${MONTH}|month|year)`, endOf),
  {
    pattern: `for (?:the next )?(${NUMBER}|a) (${SPAN_UNIT})s?`,
    read: ([count, unit], { known }) =>
      known.repeat && numberOf(count!) > 0 ? { span: spanOf(numberOf(count!), unit!) } : null,
  },
  {
    pattern: `(?:for )?(${NUMBER}) (?:times|sessions|lessons|doses)`,
    read: ([count], setting) =>
      setting.known.repeat && followsPhrase(setting) && numberOf(count!) > 0
        ? { count: numberOf(count!) }
        : null,
  },
];
