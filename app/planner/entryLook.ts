import { StyleSheet, type ViewStyle } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { describeWhen } from '@/app/agenda/describeEntry';
import { KINDS } from '@/app/agenda/kinds';
import type { Format } from '@/components/common/format';
import { swatchColor, type Theme } from '@/components/common/theme';
import { DAY_MINUTES } from '@/constants/durations';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { memoize, memoizeForGood } from '@/rules/memoize';
import type { Span } from '@/rules/planner/timeline';
import type { Day } from '@/rules/time/days';
import { clockOf, minutesToClock } from '@/rules/time/localTime';
import { countOf } from '@/rules/words';

/** A tint that is opaque, so that an hour's line cannot seem to strike out a title. */
export function wash({ page }: Theme, ink: string, strength: number): string {
  return interpolateColor(strength, [0, 1], [page, ink], 'RGB', { gamma: 1 });
}

const colorsIn = memoize((theme: Theme) =>
  memoizeForGood((color: string) => {
    const ink = swatchColor(theme, color);
    return StyleSheet.create({
      open: { borderColor: ink, backgroundColor: wash(theme, ink, 0.2) },
      settled: { borderColor: ink, backgroundColor: wash(theme, ink, 0.08) },
    });
  }),
);

/** The stripe and the wash that tell an entry's kind. */
export function entryColors(theme: Theme, { kind, color, state }: AgendaEntry): ViewStyle {
  return colorsIn(theme)(color ?? KINDS[kind].color)[state === 'open' ? 'open' : 'settled'];
}

/** Says what a block shows only by its place and colour. */
export function spokenEntry(entry: AgendaEntry, format: Format): string {
  const { title, kind, day, state } = entry;
  const when =
    kind === 'habit' && !entry.allDay
      ? format.clock(clockOf(entry.start))
      : describeWhen(entry, format);
  const details = [when, KINDS[kind].name, format.day(day, 'long')];
  return [title, ...new Set(details), ...(state === 'open' ? [] : [state])].join(', ');
}

export function spokenDay(day: Day, items: number, isToday: boolean, format: Format): string {
  const count = items > 0 ? countOf(items, 'item') : 'nothing planned';
  return `${format.day(day, 'long')}, ${isToday ? 'today, ' : ''}${count}`;
}

export function describeSpan({ from, to }: Span, format: Format): string {
  return [from, to].map((minute) => format.clock(minutesToClock(minute % DAY_MINUTES))).join('–');
}

/** Wraps by hand, since the system would break a word that is wider than a narrow block. */
export function wrapWords(title: string, letters: number): string[] {
  const lines: string[] = [];
  for (const word of title.split(/\s+/)) {
    const last = lines.at(-1);
    if (last && last.length + 1 + word.length <= letters)
      lines[lines.length - 1] = `${last} ${word}`;
    else lines.push(word);
  }
  return lines;
}
