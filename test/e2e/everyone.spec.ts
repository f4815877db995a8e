import { readdirSync, readFileSync } from 'node:fs';
import { PALETTE_IDS, PALETTES } from '@/constants/palettes';
import { SIDE_BY_SIDE_WIDTH } from '@/constants/sizes';
import { anItem, recordsWith } from '../support/builders';
import { faintTexts, keepCanvasesReadable } from './audit/contrast';
import { layoutFaults, smallTargets } from './audit/layout';
import { seriousAxeFindings, wordlessCharts } from './audit/speech';
import { inspect } from './audit/survey';
import { installYoga, yogaDifferences } from './audit/yoga/check';
import { expect, test } from './fixtures';
import { settle } from './settle';
import { TOUR, walk } from './tour';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/** The largest text, on the narrowest phone, at which things still sit side by side. */
const CROWDED_TEXT = 1.3;
const CROWDED_PHONE = { width: Math.ceil(SIDE_BY_SIDE_WIDTH * CROWDED_TEXT), height: 740 };
const LAYOUT_CHECKS = [layoutFaults, smallTargets, yogaDifferences];

/** The tour itself is walked in the last and hardest of these. */
const SIZES = [
  [PHONE, 1],
  [PHONE, 2],
  [TABLET, 2],
  [TABLET, 1],
  [SMALL_PHONE, 1],
  [SMALL_PHONE, 2],
];

async function resize(page, viewport, textScale) {
  await page.setViewportSize(viewport);
  await page.evaluate((large) => {
    const box = document.getElementById('large-text');
    if (box.checked !== large) box.click();
  }, textScale > 1);
  await settle(page);
}

async function recolour(page, palette, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    async ([id, color]) => {
      if (window.shownPalette !== id) document.getElementById(id).click();
      window.shownPalette = id;
      const title = document.querySelector('#root h1:not([aria-hidden="true"] *)');
      const wanted = Object.assign(new Option().style, { color }).color;
      while (getComputedStyle(title).color !== wanted)
        await document.body.animate(null, 1).finished;
    },
    [`palette-${palette}`, PALETTES[palette][colorScheme].text],
  );
  // A chart is redrawn a few frames after the text.
  if (await page.locator('canvas:visible').count()) await settle(page);
}

/** A list or a chart may lag a moment behind a change, so a fault has to last. */
async function lastingFaults(page, ...checks) {
  for (let looks = 1; ; looks++) {
    const faults = await inspect(page, ...checks);
    if (faults.length === 0 || looks === 5) return faults;
    await page.waitForTimeout(looks * 200);
  }
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 600_000 });
test.beforeEach(({ page }) => installYoga(page));

for (const leg of Object.keys(TOUR)) {
  test(
    `${leg}: can be heard, read in every palette, and fits text at 130%`,
    { tag: '@tour' },
    async ({ app, page }) => {
      const faults = [];
      const note = (where, found) => faults.push(...found.map((fault) => `${where}: ${fault}`));
      const looks = PALETTE_IDS.flatMap((palette, index) =>
        (index % 2 ? ['dark', 'light'] : ['light', 'dark']).map((scheme) => [palette, scheme]),
      );
      await page.setViewportSize(CROWDED_PHONE);
      await page.addInitScript(keepCanvasesReadable);
      await walk(leg, { app, page, textScale: CROWDED_TEXT }, async (stop) => {
        note(stop, await seriousAxeFindings(page));
        note(stop, await lastingFaults(page, wordlessCharts, ...LAYOUT_CHECKS));
        // Recovery has the palette of the last snapshot, and cannot save another.
        const isInRecovery = /^Recovery(,|$)/.test(stop);
        for (const [palette, scheme] of looks.reverse().slice(0, isInRecovery ? 2 : undefined)) {
          if (isInRecovery)
            await page.emulateMedia({ colorScheme: scheme }).then(() => settle(page));
          else await recolour(page, palette, scheme);
          note(`${stop} in ${scheme} ${palette}`, await lastingFaults(page, faintTexts));
        }
        if (/error|toast/.test(stop))
          await expect(
            page.getByRole(stop.includes('error') ? 'alert' : 'status').first(),
            stop,
          ).toBeInViewport();
      });
      expect(faults).toEqual([]);
    },
  );

  test(
    `${leg}: fits a small phone, a tablet and text at 200%`,
    { tag: '@tour' },
    async ({ app, page }) => {
      const faults = [];
      await page.setViewportSize(SMALL_PHONE);
      await walk(leg, { app, page, textScale: 2 }, async (stop) => {
        for (const [viewport, textScale] of SIZES) {
          await resize(page, viewport, textScale);
          const found = await lastingFaults(page, ...LAYOUT_CHECKS);
          faults.push(
            ...found.map((fault) => `${stop}, ${viewport.width} wide at ${textScale}00%: ${fault}`),
          );
        }
      });
      expect(faults).toEqual([]);
    },
  );
}

for (const [viewport, textScale] of SIZES.slice(2)) {
  test(
    `the week and the month can be used ${viewport.width} wide at ${textScale}00%`,
    { tag: '@tour' },
    async ({ app, page }) => {
      await page.setViewportSize(viewport);
      const plannerItems = [
        anItem({ title: 'Hike', start: '2027-01-10T14:00' }),
        anItem({ start: '2027-01-31T09:00' }),
      ];
      await app.open({ records: recordsWith({ plannerItems }), textScale });
      await app.tab('Planner');
      await app.segment('Week');
      await app.tap(/^Hike/);
      await expect(app.control('textbox', 'Title')).toHaveValue('Hike');
      await app.tap('Cancel');
      await app.segment('Month');
      await app.segment('Sunday 31 January, 1 item');
      await app.check('Pick up parcel').click();
      await expect(app.check('Pick up parcel')).toBeChecked();
    },
  );
}

test('a new install, laid out by Yoga, goes through add, ring, snooze, Done and reload', async ({
  app,
  page,
}) => {
  async function expectOnPhone(shown) {
    await expect(shown).toBeVisible();
    await settle(page);
    expect(await lastingFaults(page, ...LAYOUT_CHECKS)).toEqual([]);
  }
  const alert = app.alert('Tablets');
  async function answer(name) {
    await expectOnPhone(alert);
    await alert.getByRole('button', { name, exact: true }).click();
    await expect(alert).toBeHidden();
  }

  await app.open();
  await expectOnPhone(app.text('Nothing planned today'));
  await app.more('Reminders');
  await expectOnPhone(app.button('Add a reminder'));
  await app.tap('Add a reminder');
  await app.fill('Title', 'Tablets');
  await app.pick('Time', '14:00');
  await app.choose('Snooze', '5 minutes');
  await expectOnPhone(app.button('Save'));
  await app.tap('Save');
  await expectOnPhone(app.button(/^Tablets/));
  await app.tap('Back');
  await app.tab('Today');

  await app.advanceTo('2027-01-08T14:00');
  await answer('Snooze');
  await expectOnPhone(app.text(/snoozed/i));
  await app.advanceTo('2027-01-08T14:07');
  await answer('Done');
  await expectOnPhone(app.text('14:00 · done 14:07'));

  await app.reload();
  await expect(app.check('Tablets')).toBeChecked();
  await expectOnPhone(app.text('14:00 · done 14:07'));
});

test('the tour stops at every route', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('screens.ts'))
    .flatMap((file) => readFileSync(`app/${file}`, 'utf8').match(/(?<=^ {6})[A-Z]\w+(?=:)/gm));
  const visited = Object.values(TOUR)
    .flatMap(Object.keys)
    .map((stop) => stop.split(',')[0]);
  expect(routes).toContain('Settings');
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});
