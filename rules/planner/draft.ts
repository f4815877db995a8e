import * as v from 'valibot';
import { DAY_MINUTES } from '@/constants/durations';
import { hasText } from '@/rules/notes/checklist';
import { localTimeField, titleField } from '@/rules/records/fields';
import { everFalls, followStart, NEVER_FALLS } from '@/rules/recurrence/draft';
import { repeatAfterSchema } from '@/rules/recurrence/repeatAfter';
import { recurrenceSchema } from '@/rules/recurrence/schema';
import type { Day } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  makeClock,
  minutesBetween,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { isDated, lastDayOf, timesOnSlot } from './occurrences';
import { END_NOT_AFTER_START, type PlannerItem, plannerItemSchema } from './schema';

export const USUAL_LENGTH_MINUTES = 60;
/** The unseen times of an all-day draft. */
export const USUAL_START = makeClock(9);
export const USUAL_END = makeClock(10);

/** A singly changed occurrence may lie beyond the end of its repeat. */
export const singleDraftSchema = v.pipe(
  v.object({
    type: plannerItemSchema.entries.type,
    title: titleField,
    notes: v.pipe(v.string(), v.trim()),
    /** False for a task with no date. */
    dated: v.boolean(),
    allDay: v.boolean(),
    start: localTimeField,
    end: v.nullable(localTimeField),
    recurrence: v.nullable(recurrenceSchema),
    alerts: v.unwrap(plannerItemSchema.entries.alerts),
    zone: v.nullable(v.string()),
    repeatAfter: v.nullable(repeatAfterSchema),
    place: v.pipe(v.string(), v.trim()),
    color: v.nullable(v.string()),
    steps: v.unwrap(plannerItemSchema.entries.steps),
    pauses: v.unwrap(plannerItemSchema.entries.pauses),
  }),
  v.forward(
    v.check(
      ({ dated, allDay, start, end }) =>
        !dated || !end || (allDay ? dayOf(end) >= dayOf(start) : end > start),
      END_NOT_AFTER_START,
    ),
    ['end'],
  ),
);

export const itemDraftSchema = v.pipe(
  singleDraftSchema,
  v.forward(
    v.check(
      ({ dated, recurrence, start }) => !dated || everFalls(recurrence, dayOf(start)),
      NEVER_FALLS,
    ),
    ['recurrence'],
  ),
);

/** An item as its forms hold it. */
export type ItemDraft = v.InferOutput<typeof itemDraftSchema>;
export type ItemFields = Pick<PlannerItem, Exclude<keyof ItemDraft, 'dated'>>;

export function blankItemDraft(type: PlannerItem['type'], start: LocalTime): ItemDraft {
  return {
    type,
    title: '',
    notes: '',
    dated: true,
    allDay: false,
    start,
    end: type === 'task' ? null : addMinutes(start, USUAL_LENGTH_MINUTES),
    recurrence: null,
    alerts: [],
    zone: null,
    repeatAfter: null,
    place: '',
    color: null,
    steps: [],
    pauses: [],
  };
}

/** The draft of the occurrence on `slot`. A task with no date is offered that day. */
export function toItemDraft(item: PlannerItem, slot: Day): ItemDraft {
  const { type, title, notes, allDay, recurrence, alerts = [], zone = null } = item;
  const { repeatAfter = null, place = '', color = null, steps = [], pauses = [] } = item;
  const extras = { repeatAfter, place, color, steps, pauses };
  const draft = { type, title, notes, dated: true, allDay, recurrence, alerts, zone, ...extras };
  const start = atClock(slot, USUAL_START);
  if (!isDated(item)) return { ...draft, dated: false, allDay: true, start, end: null };
  const times = timesOnSlot(item, slot);
  if (!allDay) return { ...draft, ...times };
  const hasEnd = type !== 'task' || lastDayOf(times) > slot;
  return { ...draft, start, end: hasEnd ? atClock(lastDayOf(times), USUAL_END) : null };
}

/** Moves the start, and the end and the repeat with it. */
export function withStart(draft: ItemDraft, start: LocalTime): ItemDraft {
  const length = draft.end ? minutesBetween(draft.start, draft.end) : 0;
  return {
    ...draft,
    start,
    // An end that was too early stays: the user is putting the start right.
    end: length > 0 ? addMinutes(start, length) : draft.end,
    recurrence: followStart(draft.recurrence, dayOf(draft.start), dayOf(start)),
  };
}

/** In order and once each. An all-day item's notice is in whole days. */
export function tidyAlerts(alerts: number[], allDay: boolean): number[] {
  const leads = alerts.map((lead) => (allDay ? lead - (lead % DAY_MINUTES) : lead));
  return [...new Set(leads)].sort((a, b) => a - b);
}

/** Only a one-off event of several days is time away. */
export function canPause(draft: Pick<ItemDraft, 'type' | 'start' | 'end' | 'recurrence'>): boolean {
  return draft.type === 'event' && !draft.recurrence && lastDayOf(draft) > dayOf(draft.start);
}

function unlessEmpty<Item>(list: Item[]): Item[] | undefined {
  return list.length > 0 ? list : undefined;
}

/** What a draft says of its record; whatever the form had hidden is left out. */
export function itemFieldsOf({ dated, ...draft }: ItemDraft): ItemFields {
  const { type, allDay, start, recurrence } = draft;
  const fields = {
    ...draft,
    alerts: tidyAlerts(draft.alerts, allDay),
    zone: undefined,
    repeatAfter: (type === 'task' && !recurrence && draft.repeatAfter) || undefined,
    place: draft.place || undefined,
    color: draft.color ?? undefined,
    steps: unlessEmpty(draft.steps.filter(hasText)),
    pauses: unlessEmpty(canPause(draft) ? draft.pauses : []),
  };
  if (!dated)
    return { ...fields, allDay: false, start: null, end: null, recurrence: null, alerts: [] };
  if (!allDay) return { ...fields, zone: draft.zone ?? undefined };
  const lastDay = lastDayOf(draft);
  return {
    ...fields,
    start: atClock(dayOf(start), START_OF_DAY),
    end: lastDay > dayOf(start) ? atClock(lastDay, END_OF_DAY) : null,
  };
}
