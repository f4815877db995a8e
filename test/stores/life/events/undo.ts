import { MINUTE_MS } from '@/constants/durations';
import { oneOf } from '../actions';
import { expectFacts } from '../view';

const UNDO_MS = 5 * MINUTE_MS;

/** The last step that offered Undo since the app was started, and what has become of the offer. */
function lastOffer({ past, view, phone }) {
  const index = past.findLastIndex(
    (step) => step.restarts || step.undoes || (step.notice?.undo && !step.retries),
  );
  const [step, since] = [past[index], past.slice(index + 1)];
  if (!step || step.restarts || step.undoes || step.changesNothing) return undefined;
  const isStale =
    view.now.instant - step.after.now.instant > UNDO_MS || since.some(({ restores }) => restores);
  if (!isStale && view.now.today !== step.after.now.today) return undefined;
  const { undo, text } = (since.findLast(({ retries }) => retries) ?? step).notice;
  const isReplaced = since.some((each) => each.notice && each.changesNothing && !each.retries);
  const isShown = phone.lastNotice()?.undo === undo;
  // A tap can still land on a button that the last step has just withdrawn.
  const isInReach = isShown || (since.at(-1)?.notice?.text === text && !isReplaced);
  if (!isStale && !isInReach) return undefined;
  return {
    step,
    undo,
    isStale,
    isShown,
    mayBeWithdrawn: since.some(
      ({ about, passesTime }) => passesTime || about.some((name) => step.about.includes(name)),
    ),
  };
}

/** Each fact as it was before the step, unless it has changed again since. */
function factsWithout({ before, after }, present) {
  const keys = new Set([...before.facts.keys(), ...present.keys()]);
  return new Map(
    [...keys]
      .map((key) => [
        key,
        (present.get(key) === after.facts.get(key) ? before.facts : present).get(key),
      ])
      .filter(([, fact]) => fact !== undefined),
  );
}

function planUndo(life) {
  const offer = lastOffer(life);
  if (!offer) return undefined;
  const { step, undo, isStale, isShown, mayBeWithdrawn } = offer;
  if (isStale || !isShown) {
    return {
      says: `press Undo too late for "${step.says}"`,
      undoes: true,
      changesNothing: true,
      run: async () => void (await undo()),
      promises: {
        'Undo is withdrawn only for a reason': () => expect(isStale || mayBeWithdrawn).toBe(true),
      },
    };
  }
  return {
    says: `undo "${step.says}"`,
    about: step.about,
    undoes: true,
    correctsPast: true,
    keepsSnoozes: step.keepsSnoozes,
    run() {
      for (const name of step.about) life.memory[name] = step.before.memory[name];
      return undo();
    },
    promises: {
      'Undo takes back its own change and nothing else': ({ before, after }) =>
        expectFacts(after.facts, factsWithout(step, before.facts)),
    },
  };
}

export const actions = {
  undo: { weight: 3, plan: planUndo },

  undoAfterAnotherChange: {
    weight: 5,
    choices: (anyChange) => ({ planChange: anyChange() }),
    plan(life, { planChange }) {
      const change = planChange(life);
      return change && { ...change, next: planUndo };
    },
  },

  undoOnFullDisk: {
    choices: { triesAgain: oneOf(true, false) },
    plan(life, { triesAgain }) {
      const offer = lastOffer(life);
      if (!offer?.isShown || offer.isStale) return undefined;
      return {
        says: `undo "${offer.step.says}", but the save fails`,
        retries: true,
        changesNothing: true,
        run: async () => !(await life.withFailingDisk(0, offer.undo)),
        promises: {
          'Undo is offered again after a failed save': ({ notice }) =>
            expect(notice?.undo).toBeDefined(),
        },
        next: triesAgain ? planUndo : undefined,
      };
    },
  },
};
