import { usualYears } from '@/dev/sample/records';
import { aBill, aHabit, anItem, aReminder, at, recordsWith } from '../support/builders';
import { aMedicine } from '../support/medicines';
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

for (const textScale of [1, 2]) {
  test(`a tick or a skip moves no row, with text at ${textScale * 100}%`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 3000 });
    const nightly = (title, time) => aMedicine({ title, at: `2027-01-07T${time}`, times: [time] });
    const records = recordsWith({
      reminders: [
        nightly('Metformin slow release', '22:00'),
        nightly('Ramipril with some water', '21:00'),
        nightly('Statin', '21:00'),
        aReminder({ title: 'Weigh in before having breakfast', reading: 'weight' }),
      ],
      plannerItems: ['Return the library books to town', 'Bank'].map((title) =>
        anItem({ title, start: '2027-01-07T09:00' }),
      ),
      habits: [aHabit()],
      bills: [aBill({ name: 'Internet and telephone', nextDue: '2027-01-05' })],
    });
    await app.open({ now: '2027-01-08T07:30', records, textScale });
    const last = app.check('Stretch');
    await settle(page);
    const before = await last.boundingBox();
    for (const name of [
      /^Yesterday: Met/,
      /^Yesterday: Statin/,
      /^Return/,
      'Bank',
      /^Internet/,
      /^Weigh/,
    ]) {
      await app.check(name).click();
      await expect(app.check(name).and(page.locator('[aria-busy="false"]'))).toBeChecked();
      expect(await last.boundingBox(), `After ticking ${name}`).toEqual(before);
    }
    await app.tap(/^Skip Ramipril/);
    await expect(app.text('1 tablet · skipped')).toBeVisible();
    expect(await last.boundingBox()).toEqual(before);
    await expect(app.button('Nothing left to move')).toBeDisabled();
  });
}

test('one fling reaches the late rows of a long day', async ({ app, page }) => {
  const habits = Array.from({ length: 70 }, (_, order) =>
    aHabit({ name: `Habit ${order}`, order }),
  );
  await app.open({ records: recordsWith({ habits }) });
  await app.check('Habit 0').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(app.check('Habit 62')).toBeInViewport();
});

test('Tab alone reaches a control below charts that fill the view', async ({ app, page }) => {
  await app.open({ records: usualYears(1, at()) });
  await app.tab('Habits');
  await app
    .button(/^Read 20 pages, /)
    .first()
    .click();
  await app.button(/go to a d/).focus();
  await settle(page);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(app.button(/choose a year$/)).toBeFocused();
});
