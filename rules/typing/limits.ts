import { type Day, endOfMonth, startOfMonth } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { dayNamed, NAMED_DATE, nextDayNumbered } from './calendar';
import type { Meaning } from './meaning';
import { adjoinsPhrase, followsPhrase, type Groups, type Phrase, type Setting } from './phrase';
import {
  MEDICINE,
  MONTH,
  NUMBER,
  numberOf,
  ORDINAL,
  SPAN_UNIT,
  spanOf,
  WEEKDAY,
} from './vocabulary';

/** A reminder or a medicine with a time and an end is daily without saying so. */
function withRepeat(end: Meaning, setting: Setting): Meaning | null {
  const { known, line } = setting;
  if (known.repeat) return end;
  const [time, another] = known.times ?? known.roughTimes ?? [];
  const isCourse = MEDICINE.test(line)
    ? time || /\btake\b/.test(line)
    : time && known.type === 'reminder' && adjoinsPhrase(setting);
  return another || isCourse ? { ...end, repeat: { kind: 'daily' } } : null;
}

function untilPhrase(core: string, lastDay: (words: string, today: Day) => Day | null): Phrase {
  return {
    pattern: `(?:until|till|til|through|ending|ends)(?: on)? ${core}`,
    read([words], setting) {
      const until = lastDay(words!, dayOf(setting.now));
      return until && withRepeat({ until }, setting);
    },
  };
}

function course([count, unit]: Groups, setting: Setting): Meaning | null {
  const length = numberOf(count!);
  return length === 0 ? null : withRepeat({ span: spanOf(length, unit!) }, setting);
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
