import { newestDeletions } from '@/rules/deleted/deletions';
import { deleteForGood, putBack } from '@/stores/deleted';
import { oneOf } from '../actions';
import { expectFacts, expectLines, isDone } from '../view';

/** Every name there has been, since links can lead from the record to any of them. */
const everyName = ({ past }) => [
  ...new Set(
    past.flatMap(({ about, after }) => [...about, ...after.things.map(({ name }) => name)]),
  ),
];

const ticksOf = (view, name) =>
  (view.of(name)?.rows ?? []).filter(isDone).map(() => `a tick of ${name}`);

function planPutBack(life, { which = 0 } = {}) {
  const entry = newestDeletions(life.view.records).at(which);
  const deleting = entry && life.past.find(({ after }) => after.records.deletions.get(entry.id));
  if (!deleting) return undefined;
  const since = life.past.slice(life.past.indexOf(deleting) + 1);
  // A restore may have brought the record back, and the entry is then refused.
  if (since.some(({ restores }) => restores)) return undefined;
  const [name] = deleting.about;
  return {
    says: `put back "${deleting.says}"`,
    about: everyName(life),
    correctsPast: true,
    changesLinks: true,
    run: () => putBack(entry),
    promises: {
      'what is put back at once is as it was'({ after }) {
        if (since.length === 0) expectFacts(after.facts, deleting.before.facts);
      },
      'its ticks return, and no later one is lost'({ before, after }) {
        const taken = ticksOf(deleting.before, name).slice(ticksOf(deleting.after, name).length);
        const ticks = ticksOf(after, name);
        expectLines(
          ticks,
          [...taken, ...ticksOf(before, name)],
          after.of(name)?.changesByItself ? ticks : [],
        );
      },
    },
  };
}

export const actions = {
  putBack: { weight: 2, choices: { which: oneOf(0, 0, 1, -1) }, plan: planPutBack },

  deleteByMistake: {
    choices: (anyChange) => ({ planChange: anyChange(({ deletes }) => deletes) }),
    plan(life, { planChange }) {
      const change = planChange(life);
      return change && { ...change, next: planPutBack };
    },
  },

  empty: {
    plan: ({ view: { records } }) =>
      records.deletions.size > 1 && {
        says: 'empty Recently deleted',
        run: () => deleteForGood(records.deletions.all()),
        changesNothing: true,
        // Whatever Undo was on offer for a deletion is over.
        undoes: true,
      },
  },
};
