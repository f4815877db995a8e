import { writeFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { toInstant } from '@/rules/time/zones';
import { NOW } from '../support/builders';
import { seed, storedValues } from './seed';
import { reach } from './settle';

/** Drives the built preview the way a person would. Names match whole, unless they are patterns. */
function drive(page, zone) {
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const app = {
    control,
    async open({ now = NOW, records = undefined, notifications = true, textScale = 1 } = {}) {
      await seed(page, await storedValues(records), { notifications, textScale });
      await page.clock.install({ time: toInstant(now, zone) });
      await page.goto('/');
      await page.locator('#root').getByRole('heading').first().waitFor({ timeout: 60_000 });
    },
    async reload() {
      // A tick shows a moment before it is saved.
      await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
      await page.reload();
      await page.locator('#root').getByRole('heading').first().waitFor({ timeout: 60_000 });
    },
    button: (name) => control('button', name),
    check: (name) => control('checkbox', name),
    /** Text on the screen in front; inactive tabs stay in the page. */
    text: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),
    tap: (name) => app.button(name).click(),
    /** For a control further down than what is drawn at first. */
    scrollAndTap: async (name, role = 'button') => (await reach(page, control(role, name))).click(),
    tab: (name) => control('tab', name).click(),
    segment: (name) => control('radio', name).click(),
    fill: (label, text) => control('textbox', label).fill(text),
    field: (label) => app.button(new RegExp(`^${label}: `)),
    async more(entry) {
      await app.tab('More');
      await app.tap(new RegExp(`^${entry}`));
    },
    async choose(label, option) {
      await app.field(label).click();
      await app.segment(option);
    },
    /** Answers the open date or time picker. */
    async answerPicker(value) {
      await page.locator('.date-input').fill(value);
      await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
    },
    async pick(label, value) {
      await app.field(label).click();
      await app.answerPicker(value);
    },
    /** The file comes from disk, where its size costs nothing, and its name gives its type. */
    async chooseFile(button, name, content) {
      const path = base.info().outputPath(name);
      writeFileSync(path, content);
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
      await chooser.setFiles(path);
    },
    async advanceTo(local) {
      await page.clock.fastForward(
        toInstant(local, zone) - (await page.evaluate(() => Date.now())),
      );
    },
    alert: (title) => control('alertdialog', title),
  };
  return app;
}

export const test = base.extend({
  app: async ({ page, timezoneId, baseURL }, run) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      const url = request.url();
      if (![`${baseURL}/`, 'blob:', 'data:'].some((own) => url.startsWith(own)))
        problems.push(`A request left the app: ${url}`);
    });
    await run(drive(page, timezoneId));
    expect(problems).toEqual([]);
  },
});

export { expect };
