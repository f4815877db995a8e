import { aBill, aHabit, anItem, recordsWith } from '../support/builders';
import { expect, test } from './fixtures';
import { settle } from './settle';
import { TOUR, walk } from './tour';
import { waitOutToast } from './tour/steps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs in the page: the controls at a point, from the top down. Null stands for anything else. */
function controlsAt({ x, y }) {
  const control =
    '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], input, textarea';
  return document
    .elementsFromPoint(x, y)
    .map((element) => element.closest(control)?.ariaLabel ?? null);
}

/** Taps once, and then stops the app's clock `gap` ms later, however slow this machine is. */
async function firstTap(page, control, gap) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  await control.click();
  await page.clock.runFor(gap);
  return { x: x + width / 2, y: y + height / 2 };
}

/** `appeared` is what the first tap puts under the finger. */
async function doubleTap(page, control, appeared, gap = 250) {
  const { x, y } = await firstTap(page, control, gap);
  await appeared?.waitFor();
  await page.mouse.click(x, y);
  await page.clock.resume();
}

for (const leg of Object.keys(TOUR)) {
  test(`${leg}: a double tap acts once`, { tag: '@tour' }, async ({ app, page }) => {
    let taps = 0;
    async function click(control) {
      const name = await control.getAttribute('aria-label');
      const isOfApp = await control.evaluate((element) => element.closest('#root') !== null);
      const spot = await firstTap(page, control, taps++ % 2 ? 80 : 250);
      const [top, beneath] = await page.evaluate(controlsAt, spot);
      // A control that is still there would rightly act again, and lead the tour astray.
      if (isOfApp && beneath !== name) {
        expect(top, `What a second tap on “${name}” hits`).toBeNull();
        await page.mouse.click(spot.x, spot.y);
      }
      await page.clock.resume();
    }
    await walk(leg, { app, page, click }, () => undefined);
  });
}

test('double taps neither delete a bill, nor pay it unseen, nor remove two payments', async ({
  app,
  page,
}) => {
  await app.open({ records: recordsWith({ bills: [aBill({ name: 'Rent' })] }) });
  await app.more('Bills');
  await app.tap(/^Rent/);
  await doubleTap(page, app.button('Edit'), app.button('Delete'));
  await app.tap('Cancel');
  const confirmation = page.getByRole('dialog').getByRole('button', { name: 'Mark paid' });
  const payments = app.text(/^Paid \d/);
  for (const paid of [0, 1]) {
    await doubleTap(page, app.button('Mark paid'), confirmation, 80);
    await confirmation.click();
    await expect(payments).toHaveCount(paid + 1);
  }
  await doubleTap(page, app.button('Undo the last payment'), app.text(/removed/));
  await app.reload();
  await app.more('Bills');
  await app.tap(/^Rent/);
  await expect(payments).toHaveCount(1);
});

test('a double tap moves one overdue task', async ({ app, page }) => {
  const plannerItems = ['Post', 'Bank'].map((title) =>
    anItem({ title, start: '2027-01-07T09:00', createdAt: '2027-01-01T09:00:00.000Z' }),
  );
  await app.open({ records: recordsWith({ plannerItems }) });
  const moves = app.button(/^Move (Post|Bank)/);
  await doubleTap(page, moves.first(), app.button(/^Next week\b/));
  await doubleTap(page, app.button(/^Next week\b/), app.button('Undo'));
  await app.reload();
  await expect(moves).toHaveCount(1);
});

test('quick taps on a control that stays all count', async ({ app, page }) => {
  await app.open();
  await app.tab('Planner');
  const { x, y } = await firstTap(page, app.button('Next day'), 80);
  await page.mouse.click(x, y);
  await page.mouse.click(x, y);
  await expect(app.control('heading', 'Monday 11')).toBeVisible();
});

test('a toast covers no control, and its Undo outlasts other screens and sheets', async ({
  app,
  page,
}) => {
  await app.open({ records: recordsWith({ habits: [aHabit({ name: 'Stretch' })] }) });
  await app.tab('Habits');
  await app
    .button(/^Stretch, /)
    .first()
    .click();
  await doubleTap(page, app.button('Delete'), app.button('Delete habit'));
  await app.tap('Delete habit');
  await expect(app.button('Undo')).toBeVisible();
  const toast = page.getByRole('status');
  async function expectNothingCovered() {
    await expect(toast).toContainText('Stretch');
    await expect(async () => {
      const { x, y, width, height } = await toast.boundingBox();
      const under = await page.evaluate(controlsAt, { x: x + width / 2, y: y + height / 2 });
      expect(under.filter(Boolean)).toEqual([]);
    }).toPass({ intervals: [20] });
  }
  await app.tab('More');
  await expectNothingCovered();
  await app.tab('Today');
  await app.tap('Quick Entry');
  await expectNothingCovered();
  await app.field('Repeat').click();
  await expectNothingCovered();
  await app.tap('Undo');
  await app.tap('Cancel');
  await app.tap('Cancel');
  await expect(app.check(/^Stretch/)).toBeVisible();
});

test('a form stays where it is when a toast goes', async ({ app, page }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.fill('Title', 'Stamps');
  await app.tap('Save and add');
  await page.getByRole('status').waitFor();
  await settle(page);
  const before = await app.field('Repeat').boundingBox();
  await waitOutToast({ page });
  expect(await app.field('Repeat').boundingBox()).toEqual(before);
});
