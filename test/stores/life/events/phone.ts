import { backupText, restoreFile } from '../../../support/backups';
import { between } from '../actions';
import { expectFacts } from '../view';

export const actions = {
  restart: {
    plan: (life) => ({
      says: 'restart the app',
      run: () => life.restart(),
      restarts: true,
      changesNothing: true,
    }),
  },

  killWhileSaving: {
    weight: 2,
    choices: (anyChange) => ({ writes: between(0, 6), planChange: anyChange() }),
    plan(life, { writes, planChange }) {
      const change = planChange(life);
      // Those that change nothing are made of two saves, and a kill between them keeps the first.
      if (!change || change.changesNothing) return undefined;
      return {
        ...change,
        says: `${change.says}, but the app is killed after ${writes} writes`,
        restarts: true,
        async run(step) {
          const saved = await life.withFailingDisk(writes, () => change.run(step, life));
          await life.restart();
          const [was, is] = [step.before.facts, life.look().facts];
          step.failed =
            !saved && was.size === is.size && [...was].every(([key, fact]) => is.get(key) === fact);
        },
      };
    },
  },

  backUp: {
    plan: (life) => ({
      says: 'back up',
      changesNothing: true,
      async run(step) {
        step.backup = await backupText(life.phone);
      },
    }),
  },

  restore: {
    plan(life) {
      const { backup, before: then } = life.past.findLast((step) => step.backup) ?? {};
      if (!backup) return undefined;
      return {
        says: 'restore the last backup',
        about: [...then.things, ...life.view.things].map(({ name }) => name),
        correctsPast: true,
        restores: true,
        async run() {
          life.memory = { ...then.memory };
          return (await restoreFile(life.phone, backup)) && life.openAt(life.view.now.instant);
        },
        promises: {
          'a restore brings back what was backed up': ({ after }) =>
            expectFacts(
              after.facts,
              then.facts,
              then.things.flatMap((thing) => (thing.changesByItself ? thing.name : [])),
            ),
        },
      };
    },
  },
};
