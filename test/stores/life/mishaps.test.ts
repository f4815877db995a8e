import fc from 'fast-check';
import { keepDailySnapshot } from '@/stores/backup/upkeep';
import { listWaysBack } from '@/stores/backup/wayBack';
import { areRecordsReady } from '@/stores/records';
import { goBackTo, plainBackup, repair, restoreFile } from '../../support/backups';
import { between } from './actions';
import { anyLife, Life, LONG_LIVES, SUBJECTS } from './life';

const actions = {
  undoWrongRestore: {
    weight: 20,
    plan(life) {
      if (life.view.things.length === 0) return undefined;
      return {
        says: 'restore the wrong backup, and undo that',
        changesNothing: true,
        restores: true,
        async run() {
          const older = (await listWaysBack()).map(({ path }) => path);
          await restoreFile(life.phone, plainBackup());
          return goBackTo((await listWaysBack()).find(({ path }) => !older.includes(path)));
        },
      };
    },
  },

  damageStorage: {
    weight: 30,
    choices: { which: between(0, 99) },
    plan(life, { which }) {
      if (life.view.things.length === 0) return undefined;
      const { disk } = life.phone.storage;
      const key = [...disk.keys()][which % disk.size];
      return {
        says: `leave the app, and come back to find ${key} damaged`,
        changesNothing: true,
        restarts: true,
        async run() {
          await keepDailySnapshot();
          disk.set(key, disk.get(key).subarray(1));
          await life.restart();
          if (!areRecordsReady()) await repair();
          return life.restart();
        },
      };
    },
  },
};

test('lives full of wrong restores and damaged storage lose nothing', async () => {
  const story = [];
  async function live(commands) {
    const life = new Life();
    await life.live(commands);
    story.push(...life.past.map(({ says }) => says));
  }
  await fc.assert(fc.asyncProperty(anyLife([...Object.values(SUBJECTS), { actions }]), live), {
    numRuns: LONG_LIVES || 2,
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  });
  for (const mishap of ['wrong backup', 'damaged']) expect(story.join()).toContain(mishap);
}, 3_600_000);
