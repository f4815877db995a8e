import type { Day } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  clockOf,
  dayOf,
  type LocalTime,
} from '@/rules/time/localTime';
import { type ItemDraft, USUAL_END, USUAL_LENGTH_MINUTES, USUAL_START } from './draft';
import { lastDayOf } from './occurrences';

/** What the date and time rows show, in Quick Entry and in the editor alike. */
export interface When {
  day: Day;
  undated: boolean;
  /** Empty for the whole day. */
  times: Clock[];
  end: LocalTime | null;
}

/** What one of those rows sets. */
export type WhenChoice = Partial<Omit<When, 'end'> & { endDay: Day; endClock: Clock }>;

export function whenOf({ dated, allDay, start, end }: ItemDraft): When {
  return { day: dayOf(start), undated: !dated, times: allDay ? [] : [clockOf(start)], end };
}

/** Gives an all-day draft a time, or takes the time away. It covers the same days as before. */
function withClock(draft: ItemDraft, clock: Clock | undefined): ItemDraft {
  const on = (day: Day): LocalTime => atClock(day, clock ?? USUAL_START);
  const end = draft.end && addMinutes(on(lastDayOf(draft)), USUAL_LENGTH_MINUTES);
  return { ...draft, allDay: !clock, start: on(dayOf(draft.start)), end };
}

/** A draft after one row has changed. `moveStart` knows what else follows the start. */
export function withWhen(
  draft: ItemDraft,
  { day, undated, times, endDay, endClock }: WhenChoice,
  moveStart: (draft: ItemDraft, start: LocalTime) => ItemDraft,
): ItemDraft {
  const { start, end, allDay } = draft;
  if (undated) return { ...draft, dated: false };
  if (day) return { ...moveStart(draft, atClock(day, clockOf(start))), dated: true };
  if (times?.[0] && !allDay) return moveStart(draft, atClock(dayOf(start), times[0]));
  if (times) return withClock(draft, times[0]);
  const shown = end ?? addMinutes(start, USUAL_LENGTH_MINUTES);
  const clock = allDay ? USUAL_END : (endClock ?? clockOf(shown));
  return { ...draft, end: atClock(endDay ?? dayOf(end ?? start), clock) };
}
