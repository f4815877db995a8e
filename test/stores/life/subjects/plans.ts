import { agendaOn } from '@/rules/agenda/agenda';
import * as changes from '@/rules/planner/changes';
import { blankItemDraft } from '@/rules/planner/draft';
import { resizedDraft, resizedEntry } from '@/rules/planner/drag';
import { editScopes, movedDraft, openOccurrence } from '@/rules/planner/scope';
import { repeating } from '@/rules/recurrence/schema';
import { addDays, eachDay } from '@/rules/time/days';
import { addMinutes, dayOf } from '@/rules/time/localTime';
import { setOccurrenceState } from '@/stores/agenda';
import { editItem } from '@/stores/planner';
import { commit } from '@/stores/records';
import { stepsOf } from '../../../support/planner';
import { anyOffset, between, changing, markingActions, oneOf, rowNear } from '../actions';
import { expectLines, isOpen, when } from '../view';

/** A daily routine with steps, a trip that pauses it, and a chore that repeats from when it was done. */
export const PLANS = ['Routine', 'Trip', 'Chore'];

const ROUTINE_DAYS = 30;
const CHORE_DAYS = 5;

const stepsText = (steps) => steps.map(({ text, checked }) => (checked ? `+${text}` : text)).join();
const lineWith = ({ at, state, draft }, { steps = draft.steps, end = draft.end } = {}) =>
  `${at} ${end} ${state} ${stepsText(steps)}`;

export function look({ records, rows }) {
  return PLANS.filter((name) => rows(name).length > 0).map((name) => ({
    kind: name,
    name,
    rows: rows(name).map((row) => {
      const opened = openOccurrence(
        records,
        records.plannerItems.get(row.occurrence.id),
        row.occurrence.slot,
      );
      const { draft } = opened;
      const alertAt = name === 'Trip' ? undefined : row.at;
      return { ...row, opened, draft, alertAt, detail: `${draft.end} ${stepsText(draft.steps)}` };
    }),
  }));
}

/** `revise` gives the opened form's changes, and what should become of each row that they reach. */
function editingRoutine(choices, revise) {
  return changing('Routine', {
    weight: 4,
    choices: { offset: anyOffset, ...choices },
    plan({ rows }, { offset, scope = 'one', ...chosen }, life) {
      const row = rowNear({ rows }, life.view.now, offset);
      const { says, draft, becomes } = revise(row, chosen, life, scope) ?? {};
      if (!draft || !editScopes(row.opened, draft).includes(scope)) return undefined;
      const isReached = ({ at }) =>
        scope === 'all' || (scope === 'one' ? at === row.at : at >= row.at);
      return {
        says: `Routine of ${when(row.at)}: ${says} (${scope})`,
        run: () => editItem({ ...row.occurrence, scope }, draft, 'Changed'),
        promises: {
          'steps and lengths change where they were meant to': ({ after }) =>
            expectLines(
              after.of('Routine').rows.map((each) => lineWith(each)),
              rows.map((each) => lineWith(each, isReached(each) ? becomes(each.draft) : {})),
            ),
        },
      };
    },
  });
}

export const actions = {
  add: {
    plan({ view: { of, now } }) {
      if (of('Trip')) return undefined;
      const on = (days, clock) => `${addDays(now.today, days)}T${clock}`;
      const drafts = [
        {
          ...blankItemDraft('event', on(-3, '18:00')),
          recurrence: repeating('daily', { count: ROUTINE_DAYS }),
          steps: stepsOf('a', 'b'),
          alerts: [0],
        },
        {
          ...blankItemDraft('event', on(2, '09:00')),
          allDay: true,
          end: on(5, '10:00'),
          pauses: [{ source: 'item', id: 'Routine' }],
        },
        {
          ...blankItemDraft('task', on(1, '19:00')),
          repeatAfter: { unit: 'day', interval: CHORE_DAYS },
          alerts: [0],
        },
      ];
      const addAll = (records, context) =>
        PLANS.reduce(
          (all, title, i) =>
            changes.addItem(all, { ...drafts[i], title }, { ...context, newId: () => title }),
          records,
        );
      return { says: 'add a routine, a trip and a chore', about: PLANS, run: () => commit(addAll) };
    },
  },

  tickStep: editingRoutine({ index: between(0, 1) }, ({ draft }, { index }) => {
    const steps = draft.steps.map((step, i) => ({
      ...step,
      checked: step.checked !== (i === index),
    }));
    return {
      says: `steps ${stepsText(steps)}`,
      draft: { ...draft, steps },
      becomes: () => ({ steps }),
    };
  }),

  addStep: editingRoutine({ scope: oneOf('all') }, ({ draft }) => {
    const becomes = ({ steps }) => ({ steps: [...steps, ...stepsOf(`step${draft.steps.length}`)] });
    return { says: 'add a step', draft: { ...draft, ...becomes(draft) }, becomes };
  }),

  resize: editingRoutine(
    { minutes: oneOf(15, 30, -15) },
    (row, { minutes }, { view: { records, now } }) => {
      const end = addMinutes(row.draft.end, minutes);
      if (end <= row.at || dayOf(end) > row.at) return undefined;
      const entry = agendaOn(records, dayOf(row.at), now).find(({ title }) => title === 'Routine');
      const draft = resizedDraft(row.opened, resizedEntry(entry, 'end', minutes), now.zone);
      return { says: `drag the end to ${when(end)}`, draft, becomes: () => ({ end }) };
    },
  ),

  moveTrip: changing('Trip', {
    weight: 4,
    choices: { days: oneOf(1, 3, -2, -4) },
    plan({ rows: [{ opened, draft, occurrence }] }, { days }, { view }) {
      const moved = movedDraft(opened, draft, addMinutes(draft.start, days * 24 * 60));
      if (moved.start < addDays(view.now.today, -30)) return undefined;
      const first = dayOf(view.records.plannerItems.get('Routine').start);
      const marked = view
        .of('Routine')
        .rows.filter((row) => !isOpen(row))
        .map(({ at }) => dayOf(at));
      const away = eachDay(dayOf(moved.start), dayOf(moved.end));
      return {
        says: `move Trip to ${when(moved.start)}`,
        about: ['Trip', 'Routine'],
        run: () => editItem({ ...occurrence, scope: 'all' }, moved, 'Changed'),
        promises: {
          'time away hides its open days and no others': ({ after }) =>
            expectLines(
              after.of('Routine').rows.map(({ at }) => dayOf(at)),
              eachDay(first, addDays(first, ROUTINE_DAYS - 1)).filter(
                (day) => marked.includes(day) || !away.includes(day),
              ),
            ),
        },
      };
    },
  }),

  tickChore: changing('Chore', {
    weight: 5,
    choices: { unticks: oneOf(false, false, true) },
    plan({ rows }, { unticks }, { view: { now } }) {
      const waiting = rows.find(isOpen);
      const row = unticks
        ? rows.find(({ opened }) => opened.item.nextId === waiting.occurrence.id)
        : waiting;
      return (
        row && {
          says: `${unticks ? 'untick' : 'tick'} Chore of ${when(row.at)}`,
          run: () => setOccurrenceState(row.occurrence, unticks ? 'open' : 'done'),
          correctsPast: true,
          promises: {
            'a chore waits once, counted from when it was last done': ({ after }) =>
              expectLines(
                after
                  .of('Chore')
                  .rows.filter(isOpen)
                  .map(({ at }) => at),
                [unticks ? row.at : `${addDays(now.today, CHORE_DAYS)}T19:00`],
              ),
          },
        }
      );
    },
  }),

  ...markingActions('Routine', ['done', 'skipped']),
};
