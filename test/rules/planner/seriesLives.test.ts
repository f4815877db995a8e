import fc from 'fast-check';
import { setOccurrenceState } from '@/rules/agenda/agenda';
import { fallsOn, itemEntry, itemSlots } from '@/rules/planner/occurrences';
import { isOnPattern } from '@/rules/planner/pattern';
import { deleteScopes, editScopes } from '@/rules/planner/scope';
import { patternOf } from '@/rules/planner/series';
import { NEVER_FALLS } from '@/rules/recurrence/draft';
import { addDays, compareText, FIRST_DAY, LAST_DAY } from '@/rules/time/days';
import { addMinutes } from '@/rules/time/localTime';
import { anItem, contextAt, recordsWith, ZONE } from '@/test/support/builders';
import { anyDay, anyRule, edit, filledIn, holds, open, remove } from '@/test/support/planner';

/** Every occurrence, in the order of the series. A mark is known by its time. */
function occurrencesOf(records) {
  return records.plannerItems
    .all()
    .flatMap((row) =>
      itemSlots(row, FIRST_DAY, LAST_DAY).map((slot) => {
        const { title, start, state, recordedAt } = itemEntry(records, row, slot, ZONE);
        const mark = recordedAt && `${state} ${recordedAt}`;
        const { id, notes, seriesSlot: place = slot } = row;
        return { id, slot, place, title, start, notes, mark, isSingle: !row.recurrence };
      }),
    )
    .sort((a, b) => compareText(a.place, b.place));
}

/** Occurrences that share a day of the series with another, and hold nothing of the user's. */
const doublesIn = (list) =>
  list.filter(
    (each) =>
      !each.mark &&
      !each.isSingle &&
      list.some((other) => other !== each && other.place === each.place),
  ).length;
const marksIn = (list) => list.flatMap(({ mark }) => mark ?? []).sort();
const identities = (list) => list.map(({ title, notes, mark }) => [title, notes, mark].join());
const looks = (list) => list.map(({ start, notes, mark }) => [start, notes, mark].join()).sort();

/** Each does one thing to the chosen occurrence, and says what must hold of the list after it. */
const ACTIONS = {
  mark({ records, chosen: { id, slot }, number, turn }) {
    const context = contextAt(addMinutes('2027-01-01T00:00', turn));
    const state = number % 3 ? 'done' : 'skipped';
    const next = setOccurrenceState(records, { source: 'item', id, slot }, state, context);
    expect(itemEntry(next, next.plannerItems.get(id), slot, ZONE).state).toBe(state);
    return next;
  },

  snooze({ records, chosen: { id, slot } }) {
    const snooze = { source: 'item', id, slot, fireAt: '2027-01-08T17:00:00.000Z' };
    return { ...records, snoozes: records.snoozes.put([snooze]) };
  },

  saveUnchanged({ records, save }) {
    expect(save({}).next).toBe(records);
    return records;
  },

  note({ records, before, chosen, turn }) {
    const notes = `Note ${turn}`;
    const next = edit(records, chosen.id, chosen.slot, 'one', { notes });
    const wanted = before.map((each) => (each === chosen ? { ...each, notes } : each));
    expect(looks(occurrencesOf(next))).toEqual(looks(wanted));
    expect(next.snoozes.size).toBe(records.snoozes.size);
    return next;
  },

  rename({ records, before, chosen, choice, turn, isRegular }) {
    const [scope, title] = [choice % 2 ? 'all' : 'following', `Title ${turn}`];
    const next = edit(records, chosen.id, chosen.slot, scope, { title });
    const after = occurrencesOf(next);
    expect(looks(after)).toEqual(looks(before));
    expect(next.snoozes.size).toBe(records.snoozes.size);
    if (isRegular)
      expect(after.map((each) => each.title)).toEqual(
        before.map((each) => (scope === 'all' || each.place >= chosen.place ? title : each.title)),
      );
    return next;
  },

  move({ records, before, chosen, opened, number, save, isRegular }) {
    const start = `${addDays(chosen.slot, (number % 21) - 10)}T${number % 2 ? '07:15' : '18:00'}`;
    const { next, after } = save({ start });
    const isTicked = ({ mark }) => mark?.startsWith('done');
    const isAlong = opened.part && isOnPattern(patternOf(opened.part), start.slice(0, 10));
    if (isAlong && !start.startsWith(chosen.slot) && before.some(isTicked)) {
      const ticks = (list) =>
        list
          .filter(isTicked)
          .map(({ place, mark }) => `${place} ${mark}`)
          .sort();
      expect(ticks(after)).toEqual(ticks(before));
      expect(marksIn(after)).toEqual(marksIn(before));
      expect(after.length).toBeGreaterThanOrEqual(before.length);
      // The ticks that stayed behind lie outside the repeat's count.
      return isRegular ? records : next;
    }
    expect(identities(after).sort()).toEqual(identities(before).sort());
    if (isRegular) expect(identities(after)).toEqual(identities(before));
    expect(after.map((each) => each.start)).toContain(start);
    return next;
  },

  otherDays({ records, before, opened, number, save, isRegular }) {
    const rule = opened.draft.recurrence;
    if (!rule) return records;
    const weekdays = rule.weekdays.map((weekday) => (weekday + number) % 7);
    const { next, after } = save({
      recurrence: { ...rule, weekdays, monthDay: (number % 31) + 1 },
    });
    expect(marksIn(after)).toEqual(marksIn(before));
    if (isRegular) expect(identities(after)).toEqual(identities(before));
    return next;
  },

  moreTimes({ records, before, opened, number, save, isRegular }) {
    const [rule, more] = [opened.draft.recurrence, (number % 3) + 1];
    if (!rule?.count) return records;
    const { next, after } = save({ recurrence: { ...rule, count: rule.count + more } });
    expect(looks(after)).toEqual(expect.arrayContaining(looks(before)));
    if (isRegular) expect(after).toHaveLength(before.length + more);
    for (const { id, slot } of after)
      expect(open(next, id, slot).draft.recurrence.count).toBe(rule.count + more);
    return next;
  },

  remove({ records, before, chosen, opened, choice }) {
    const scope = deleteScopes(opened)[choice % 8 ? 0 : choice % 3] ?? 'all';
    const next = remove(records, chosen.id, chosen.slot, scope);
    const stays = {
      one: (each) => each !== chosen,
      following: ({ place }) => place < chosen.place,
    };
    expect(looks(occurrencesOf(next))).toEqual(
      looks(scope === 'all' ? [] : before.filter(stays[scope])),
    );
    return next;
  },

  otherRule({ before, rule, save }) {
    const { next, after } = save({ recurrence: rule });
    expect(marksIn(after)).toEqual(marksIn(before));
    return next;
  },
};

function act(records, step) {
  const before = occurrencesOf(records);
  if (before.length === 0) return records;
  const chosen = before[step.index % before.length];
  const opened = open(records, chosen.id, chosen.slot);
  function save(changes) {
    const scopes = editScopes(opened, filledIn(opened, changes));
    const scope = scopes[step.choice % scopes.length];
    let next = records;
    try {
      next = edit(records, chosen.id, chosen.slot, scope, changes);
    } catch (error) {
      if (step.isRegular || error.message !== NEVER_FALLS) throw error;
    }
    return { next, after: occurrencesOf(next) };
  }
  const next = ACTIONS[step.action]({ ...step, records, before, chosen, opened, save });

  const after = occurrencesOf(next);
  for (const { ownerId, id = ownerId, slot } of [
    ...next.occurrenceMarks.all(),
    ...next.snoozes.all(),
  ])
    expect(fallsOn(next.plannerItems.get(id), slot)).toBe(true);
  // A move may put an occurrence on the day of another that an earlier rule left behind.
  if (step.isRegular || step.action !== 'move')
    expect(doublesIn(after)).toBeLessThanOrEqual(doublesIn(before));
  expect(next.plannerItems.size > 0).toBe(after.length > 0);
  if (['note', 'rename', 'move', 'otherDays'].includes(step.action))
    for (const { id, slot } of after)
      expect(open(next, id, slot).draft.recurrence?.count).toBe(opened.draft.recurrence?.count);
  return next;
}

const anySeries = fc.tuple(anyRule, anyDay, fc.boolean()).map(([rule, day, endsByDate]) => {
  const item = anItem({
    start: `${day}T18:00`,
    alerts: [0],
    recurrence: { ...rule, count: rule.count + 2 },
  });
  const until = itemSlots(item, FIRST_DAY, LAST_DAY).at(-1);
  if (endsByDate) item.recurrence = { ...rule, until, count: undefined };
  return item;
});

function lives(actions, isRegular) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    index: fc.nat(20),
    choice: fc.nat(23),
    number: fc.nat(100),
    rule: anyRule,
  });
  return fc.property(anySeries, fc.array(step, { maxLength: 16, size: 'max' }), (item, steps) => {
    steps.reduce(
      (records, each, turn) => act(records, { ...each, turn, isRegular }),
      recordsWith({ plannerItems: [item] }),
    );
  });
}

test('while a repeat stays as frequent, each occurrence keeps its place and what it was given', () => {
  holds(
    lives(
      Object.keys(ACTIONS).filter((name) => name !== 'otherRule'),
      true,
    ),
    250,
  );
});

test('whatever its rule becomes, no mark is lost and nothing is doubled or orphaned', () => {
  holds(lives(Object.keys(ACTIONS), false), 250);
});
