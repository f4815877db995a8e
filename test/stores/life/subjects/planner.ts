import { blankItemDraft } from '@/rules/planner/draft';
import { deleteScopes, editScopes, movedDraft, openOccurrence } from '@/rules/planner/scope';
import { addDays, daysBetween, weekdayOf } from '@/rules/time/days';
import { addMinutes, dayOf } from '@/rules/time/localTime';
import { addItem, deleteItem, editItem } from '@/stores/planner';
import {
  adding,
  anyOffset,
  anyRepeat,
  between,
  changing,
  markingActions,
  oneOf,
  repeatText,
  rowNear,
} from '../actions';
import {
  expectMoved,
  expectTicksLeft,
  fullLine,
  isInScope,
  ODD_MINUTES,
  wasMovedAlone,
} from '../movedOccurrences';
import { expectLines, expectRows, isDone, nameOf, WEEKDAYS, when } from '../view';
import { PLANS } from './plans';

export const lives = 8;

const DAY = 24 * 60;
const ALERT_LEAD = 10;
const SCOPES = { one: 'this one', following: 'this and following', all: 'all' };

export function look({ records, rows }) {
  const names = new Set(records.plannerItems.all().map(({ title }) => nameOf(title)));
  return [...names]
    .filter((name) => !PLANS.includes(name))
    .map((name) => ({
      kind: 'item',
      name,
      rows: rows(name).map((row) => {
        const item = records.plannerItems.get(row.occurrence.id);
        const opened = openOccurrence(records, item, row.occurrence.slot);
        const { draft } = opened;
        return {
          ...row,
          opened,
          draft,
          detail: draft.notes,
          alertAt: row.at,
          alertLead: ALERT_LEAD,
        };
      }),
    }));
}

const anyScope = oneOf('all', 'following', 'one');

function onOccurrence({ choices, plan, ...action }) {
  return changing('item', {
    ...action,
    choices: { offset: anyOffset, ...choices },
    plan(series, chosen, life) {
      const row = rowNear(series, life.view.now, chosen.offset);
      // Of two on the same day, either can be the one that follows.
      const hasTwin = series.rows.some((each) => each !== row && dayOf(each.at) === dayOf(row.at));
      return row && !(hasTwin && chosen.scope === 'following') && plan(series, row, chosen, life);
    },
  });
}

/** Nothing if the form does not offer that scope, or if a repeat would get an odd minute. */
function edit({ name }, row, scope, draft, { says, ...step }) {
  const { id, slot } = row.occurrence;
  if (!editScopes(row.opened, draft).includes(scope)) return undefined;
  if (scope !== 'one' && wasMovedAlone(row)) return undefined;
  return {
    says: `${name} of ${when(row.at)}: ${says} (${SCOPES[scope]})`,
    run: () => editItem({ id, slot, scope }, draft, 'Changed'),
    ...step,
  };
}

export const actions = {
  add: adding('item', 'Class', {
    weight: 2,
    choices: {
      type: oneOf('task', 'event'),
      days: oneOf(0, -14, -2, 1),
      time: oneOf('18:00', '09:00'),
      ruleFrom: anyRepeat('weekly', 'weekly', 'weekly', 'daily', 'everyThird'),
    },
    plan(title, { type, days, time, ruleFrom }, { view: { now } }) {
      const day = addDays(now.today, days);
      const draft = {
        ...blankItemDraft(type, `${day}T${time}`),
        title,
        recurrence: ruleFrom(day),
        alerts: [ALERT_LEAD],
      };
      return {
        says: `add the ${type} ${title} on ${when(draft.start)}, ${repeatText(draft.recurrence)}`,
        run: () => addItem(draft),
      };
    },
  }),

  move: onOccurrence({
    weight: 10,
    choices: { scope: anyScope, by: oneOf(DAY, DAY, 30, -60, -DAY, 7 * DAY) },
    plan(series, row, { scope, by }) {
      const minutes = by + (scope === 'one' && !wasMovedAlone(row) ? ODD_MINUTES : 0);
      const start = addMinutes(row.at, minutes);
      if (daysBetween(row.at, start) !== Math.trunc(by / DAY)) return undefined;
      const { kind, interval } = row.draft.recurrence ?? {};
      const isAlong = scope !== 'one' && by % ((kind === 'weekly' ? 7 : interval) * DAY) === 0;
      const leavesTicks = isAlong && series.rows.some(isDone);
      return edit(series, row, scope, movedDraft(row.opened, row.draft, start), {
        says: `move to ${when(start)}`,
        promises: leavesTicks
          ? {
              'ticks stay on the days that were ticked': (step) =>
                expectTicksLeft(step, series.name),
            }
          : {
              'occurrences move with their ticks, skips and notes': (step) =>
                expectMoved(step, series.name, [start], { chosen: row, scope }),
            },
      });
    },
  }),

  changeWeekday: onOccurrence({
    weight: 3,
    choices: { scope: oneOf('all', 'following'), days: between(1, 6) },
    plan(series, row, { scope, days }) {
      const { recurrence } = row.draft;
      if (recurrence?.kind !== 'weekly') return undefined;
      const starts = [days, days - 7].map((shift) => addMinutes(row.at, shift * DAY));
      const weekday = (weekdayOf(dayOf(row.at)) + days) % 7;
      return edit(
        series,
        row,
        scope,
        { ...row.draft, recurrence: { ...recurrence, weekdays: [weekday] } },
        {
          says: `repeat on ${WEEKDAYS[weekday]}`,
          promises: {
            'ticks and deleted weeks follow a new weekday': (step) =>
              expectMoved(step, series.name, starts, { chosen: row, scope, underRepeat: true }),
          },
        },
      );
    },
  }),

  oneMoreTime: onOccurrence({
    weight: 2,
    choices: { scope: oneOf('all', 'following') },
    plan(series, row, { scope }) {
      const { recurrence } = row.draft;
      const count = recurrence?.count + 1;
      if (!(count <= 13)) return undefined;
      return edit(
        series,
        row,
        scope,
        { ...row.draft, recurrence: { ...recurrence, count } },
        {
          says: `raise ${count - 1} times to ${count}`,
          promises: {
            'one more time is one more occurrence': ({ after }) =>
              expect(after.of(series.name).rows.length).toBe(series.rows.length + 1),
          },
        },
      );
    },
  }),

  addNote: onOccurrence({
    weight: 3,
    choices: { room: between(1, 99) },
    plan(series, row, { room }) {
      const notes = `Room ${room}`;
      const expected = series.rows.map((each) => (each === row ? { ...row, detail: notes } : each));
      return edit(
        series,
        row,
        row.draft.recurrence ? 'one' : 'all',
        { ...row.draft, notes },
        {
          says: `note "${notes}"`,
          keepsSnoozes: true,
          promises: {
            'a note changes nothing else': ({ after }) =>
              expectLines(after.of(series.name).rows.map(fullLine), expected.map(fullLine)),
          },
        },
      );
    },
  }),

  saveUnchanged: onOccurrence({
    choices: { scope: anyScope },
    plan: (series, row, { scope }) =>
      edit(series, row, scope, row.draft, { says: 'save unchanged', changesNothing: true }),
  }),

  delete: onOccurrence({
    weight: 4,
    choices: { scope: oneOf('one', 'one', 'one', 'following', 'all') },
    plan({ name, rows }, row, { scope }) {
      if (!deleteScopes(row.opened).includes(scope)) return undefined;
      const left = rows.filter((each) => !isInScope(scope, row, each));
      // Once occurrences have changed places, "following" can go by their old order or their new.
      const isCertain = (each) =>
        scope !== 'following' || !(wasMovedAlone(each) || wasMovedAlone(row));
      return {
        says: `${name} of ${when(row.at)}: delete (${SCOPES[scope]})`,
        run: () => deleteItem({ ...row.occurrence, scope }, 'Deleted'),
        correctsPast: true,
        promises: {
          'a deletion takes what was chosen and no more': ({ after }) =>
            expectRows((after.of(name)?.rows ?? []).filter(isCertain), left.filter(isCertain)),
        },
      };
    },
  }),

  ...markingActions(
    'item',
    ['done', 'done', 'skipped'],
    (row, state) => state === 'done' || row.draft.recurrence,
  ),
};
