import fc from 'fast-check';
import { everFalls } from '@/rules/recurrence/draft';
import { blankReminderDraft, toReminderDraft } from '@/rules/reminders/draft';
import { addDays, eachDay } from '@/rules/time/days';
import {
  deleteReminder,
  saveKeepingPastTitle,
  saveReminder,
  setReminderActive,
} from '@/stores/reminders';
import {
  adding,
  anyRepeat,
  between,
  changing,
  deleting,
  fallsOn,
  markingActions,
  oneOf,
  pausingActions,
  repeatText,
} from '../actions';
import { movedDoses } from '../movedDoses';
import { expectLines, expectRows, isDone, nameOf } from '../view';

export const lives = 14;

export function look({ records, rows }) {
  return records.reminders
    .filter(({ dose }) => !dose)
    .map((record) => {
      const [name, draft] = [nameOf(record.title), toReminderDraft(record)];
      const { title, day, times, recurrence } = draft;
      return {
        kind: 'reminder',
        name,
        id: record.id,
        record,
        draft,
        fields: { title, day, times, repeat: repeatText(recurrence), active: record.active },
        rows: rows(name).map((row) => ({ ...row, detail: row.title, alertAt: row.at })),
        // A one-off can be moved wherever the user likes.
        pastOf: recurrence && (({ at }, now) => at <= now.local),
      };
    });
}

const anyTime = oneOf(
  '08:00',
  '20:00',
  '08:30',
  '14:00',
  '19:00',
  '21:00',
  '23:30',
  '00:00',
  '02:30',
);
const anyRule = anyRepeat('daily', 'daily', 'daily', 'daily', 'weekly', 'someDays', 'everyThird');
const anyRuleOrNone = fc.oneof(
  { weight: 6, arbitrary: anyRule },
  { weight: 1, arbitrary: fc.constant(() => null) },
);

function edit({ id, draft }, changes, step) {
  const edited = { ...draft, ...changes };
  edited.times = [...edited.times].sort();
  return (
    everFalls(edited.recurrence, edited.day) && { run: () => saveReminder(edited, id), ...step }
  );
}

/** Up to where both reach, since an edit can move the end. */
function expectSameStart(found, expected) {
  const [end] = [found, expected]
    .map((rows) => rows.findLast((row) => row.state === 'open')?.at ?? '')
    .sort();
  expectRows(...[found, expected].map((rows) => rows.filter(({ at }) => at <= end)));
}

export const actions = {
  add: adding('reminder', 'Tablets', {
    weight: 2,
    choices: {
      days: oneOf(0, 0, -3, -1, 1),
      times: fc.uniqueArray(anyTime, { minLength: 1, maxLength: 3 }),
      ruleFrom: anyRuleOrNone,
    },
    plan(title, { days, times, ruleFrom }, { view: { now } }) {
      const day = addDays(now.today, days);
      const recurrence = ruleFrom(day);
      const beganEarlier = recurrence && day < now.calendarDay;
      const dosesBefore = (beganEarlier ? eachDay(day, now.calendarDay) : [])
        .filter((each) => fallsOn(recurrence, day, each))
        .flatMap((each) => times.filter((time) => `${each}T${time}` < now.local)).length;
      return edit(
        { draft: blankReminderDraft(now.local, 'chime') },
        { title, day, times, recurrence },
        {
          says: `add ${title} at ${[...times].sort()} from ${day}, ${repeatText(recurrence)}`,
          remembers: { dosesBefore },
        },
      );
    },
  }),

  moveTime: changing('reminder', {
    weight: 10,
    reschedules: true,
    choices: { index: between(0, 2), to: anyTime },
    plan(reminder, { index, to }, life) {
      const { times, recurrence } = reminder.draft;
      const from = times[index % times.length];
      if (times.includes(to)) return undefined;
      return edit(
        reminder,
        { times: times.map((time) => (time === from ? to : time)) },
        {
          says: `move ${reminder.name} from ${from} to ${to}`,
          correctsPast: true,
          // A one-off's tick follows it to a time that has passed, which only the clock can tell.
          needsRightClock: !recurrence,
          ...(recurrence && movedDoses(reminder, from, to, life)),
        },
      );
    },
  }),

  addOrDropTime: changing('reminder', {
    weight: 2,
    reschedules: true,
    choices: { time: anyTime },
    plan(reminder, { time }, { reached }) {
      const { name, draft } = reminder;
      const dropped = draft.times.length === 3 ? draft.times[0] : time;
      const kept = draft.times.filter((each) => each !== dropped);
      const times = kept.length < draft.times.length ? kept : [...kept, time];
      return (
        times.length > 0 &&
        edit(
          reminder,
          { times },
          {
            says: `set the times of ${name} to ${times}`,
            needsRightClock: !draft.recurrence,
            remembers: { timesChangedAt: reached },
          },
        )
      );
    },
  }),

  changeCount: changing('reminder', {
    weight: 3,
    reschedules: true,
    choices: { more: oneOf(6, 1, 3, -1, -4) },
    plan(reminder, { more }) {
      const { name, rows, draft } = reminder;
      const count = draft.recurrence?.count + more;
      if (!(count >= 1 && count <= 15)) return undefined;
      return edit(
        reminder,
        { recurrence: { ...draft.recurrence, count } },
        {
          says: `make ${name} ${count} times`,
          promises: {
            'a new count changes only the end': ({ after }) =>
              expectSameStart(after.of(name).rows, rows),
          },
        },
      );
    },
  }),

  changeRepeat: changing('reminder', {
    weight: 3,
    reschedules: true,
    choices: { ruleFrom: anyRuleOrNone },
    plan(reminder, { ruleFrom }) {
      const recurrence = ruleFrom(reminder.draft.day);
      return edit(
        reminder,
        { recurrence },
        { says: `make ${reminder.name} ring ${repeatText(recurrence)}` },
      );
    },
  }),

  startAgain: changing('reminder', {
    choices: { days: between(1, 3) },
    plan(reminder, { days }, { view: { now } }) {
      const day = addDays(now.today, days);
      return edit(
        reminder,
        { day },
        {
          says: `start ${reminder.name} on ${day}`,
          correctsPast: !reminder.draft.recurrence,
          remembers: { dosesBefore: 0, countsFrom: day },
        },
      );
    },
  }),

  retitleFromNow: changing('reminder', {
    choices: { dose: between(1, 99) },
    plan({ name, rows, draft, record }, { dose }, { view: { now } }) {
      const title = `${name} ${dose}mg`;
      const earlierTitles = (all) =>
        all.filter(({ at }) => at < now.today).map((row) => `${row.at} ${row.title}`);
      if (!draft.recurrence || !rows.some(isDone) || title === draft.title) return undefined;
      return {
        says: `call it ${title} from now on`,
        run: () => saveKeepingPastTitle({ ...draft, title }, record),
        keepsSnoozes: true,
        promises: {
          'a new title moves no dose': ({ after }) => expectRows(after.of(name).rows, rows),
          'earlier days keep their title': ({ after }) =>
            expectLines(earlierTitles(after.of(name).rows), earlierTitles(rows)),
        },
      };
    },
  }),

  saveUnchanged: changing('reminder', {
    plan: (reminder) =>
      edit(reminder, {}, { says: `save ${reminder.name} unchanged`, changesNothing: true }),
  }),

  ...markingActions('reminder', ['done', 'done', 'skipped']),
  ...pausingActions('reminder', setReminderActive),
  delete: deleting('reminder', ({ id }) => deleteReminder(id)),
};
