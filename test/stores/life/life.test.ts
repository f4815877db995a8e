/**
 * Simulated lives: random steps through the real store actions, judged by what the user sees.
 *
 * Every file in these folders takes part, so a feature joins in by adding one:
 * - `subjects/` has a kind of record: `look` gives what is seen of it, and `actions` change it.
 *   The first action adds a record.
 * - `events/` has `actions` that can happen in any life, such as waiting, Undo or a kill.
 * - `checks/` has `checks` that must hold after every step.
 *
 * `LONG_LIVES=20` runs that many long lives of each subject, and `LIFE_SEED=7` runs other lives.
 */
import fc from 'fast-check';
import { anyLife, Life, LONG_LIVES, SUBJECTS } from './life';

const SHORT_LIVES = 4;
const HOUR_MS = 3_600_000;

const seed = process.env.LIFE_SEED ? { seed: Number(process.env.LIFE_SEED) } : {};

test.each([
  ...Object.entries(SUBJECTS).map(([name, subject]) => [name, [subject], subject.lives]),
  ['everything', Object.values(SUBJECTS), undefined],
])(
  'lives with %s',
  async (_, subjects, lives = SHORT_LIVES) => {
    const { failed, errorInstance } = await fc.check(
      fc.asyncProperty(anyLife(subjects), (commands) => new Life().live(commands)),
      { numRuns: LONG_LIVES || lives, unbiased: true, ...seed },
    );
    // The error tells the shortest story found, which says more than the commands that made it.
    if (failed) throw errorInstance;
  },
  HOUR_MS,
);
