import { usualYears } from '@/dev/sample/records';
import { at, NOW } from '../support/builders';
import { expect, test } from './fixtures';

/** Counts through the hook by which React reports each commit to its developer tools. */
function countRendering() {
  const DID_WORK = 1;
  window.rendering = { commits: 0, mounted: 0, redrawn: 0 };
  function walk(first) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      if (!fiber.alternate) window.rendering.mounted++;
      else if (fiber.flags & DID_WORK) window.rendering.redrawn++;
      if (fiber.child !== fiber.alternate?.child) walk(fiber.child);
    }
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, root) {
      window.rendering.commits++;
      walk(root.current);
    },
  };
}

/** Waits until nothing has been drawn for some frames, and gives the counts since the last call. */
function takeCounts(page, frames) {
  return page.evaluate(async (wanted) => {
    for (let seen, stillFrames = 0; stillFrames < wanted; seen = window.rendering.commits) {
      await new Promise(requestAnimationFrame);
      stillFrames = seen === window.rendering.commits ? stillFrames + 1 : 0;
    }
    const counts = window.rendering;
    window.rendering = { commits: 0, mounted: 0, redrawn: 0 };
    return counts;
  }, frames);
}

const back = [null, (app) => app.tap(/^(Back|Cancel)$/)];

/** Each step's most commits, mounted fibers and redrawn components. */
const WALKS = {
  'Today and the planner': [
    ['a tick on Today', (app) => app.check(/./).first().click(), 12, 40, 170],
    ['opening Quick Entry', (app) => app.tap('Quick Entry'), 12, 560, 120],
    back,
    ['opening Planner', (app) => app.tab('Planner'), 12, 60, 200],
    ['the next day', (app) => app.tap('Next day'), 12, 260, 420],
    ['Week', (app) => app.segment('Week'), 11, 1750, 200],
    ['the next week', (app) => app.tap('Next week'), 11, 250, 1150],
    ['Month', (app) => app.segment('Month'), 11, 1650, 180],
    ['a tick in Month', (app) => app.check('Change the filter').click(), 21, 90, 240],
    ['the next month', (app) => app.tap('Next month'), 16, 300, 760],
  ],
  'the other modules': [
    [null, (app) => app.check(/./).first().click()],
    ['opening Habits', (app) => app.tab('Habits'), 14, 60, 200],
    ['a tick in Habits', (app) => app.check('Read 20 pages').click(), 14, 40, 180],
    ['opening Money', (app) => app.tab('Money'), 16, 60, 220],
    ['the previous month', (app) => app.tap('Previous month'), 14, 180, 440],
    [null, (app) => app.tab('More')],
    ['opening Reminders', (app) => app.tap(/^Reminders/), 13, 660, 120],
    back,
    ['opening Health', (app) => app.tap(/^Health/), 18, 720, 160],
    back,
    ['opening Notes', (app) => app.tap(/^Notes/), 15, 560, 130],
  ],
};

for (const [name, steps] of Object.entries(WALKS)) {
  test(`a year of records keeps ${name} within the rendering budgets`, async ({ app, page }) => {
    await page.addInitScript(countRendering);
    await app.open({ records: usualYears(1, at(NOW)) });
    // The last of the tabs has been prepared.
    await page.getByText('Bills & Memberships').waitFor({ state: 'attached' });
    for (const [step, act, ...budgets] of steps) {
      // A new minute redraws Today, so none may begin during a step.
      await page.clock.fastForward(
        60_000 - ((await page.evaluate(() => Date.now())) % 60_000) + 100,
      );
      await takeCounts(page, 5);
      await act(app);
      const counts = Object.entries(await takeCounts(page, 22));
      for (const [i, budget] of budgets.entries())
        expect.soft(counts[i][1], `${counts[i][0]} in ${step}`).toBeLessThanOrEqual(budget);
    }
  });
}
