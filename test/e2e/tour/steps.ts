import { expect } from '../fixtures';
import { demandingRecords } from './records';

/** Waits until nothing has moved or changed for two frames. */
export function settle(page) {
  return page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stillFrames++ < 2) {
      // Unlike the page's clock, which the tests replace, this follows the frames really drawn.
      await document.body.animate(null, 1).finished;
      // Measurements reach the app through timers.
      await new Promise((resolve) => setTimeout(resolve));
      if (document.getAnimations().length > 0) stillFrames = 0;
    }
    observer.disconnect();
  });
}

/** A list draws only the rows near the view, so a small screen has to be scrolled to find one. */
async function reach(page, control) {
  await expect(async () => {
    await settle(page);
    if (await control.isVisible()) return;
    await page.evaluate(() => {
      for (const list of document.querySelectorAll('#root div:not([aria-hidden="true"] *)')) {
        const end = list.scrollHeight - list.clientHeight;
        if (end > 0 && getComputedStyle(list).overflowY === 'auto')
          list.scrollTop = list.scrollTop < end - 1 ? list.scrollTop + 500 : 0;
      }
    });
    await control.waitFor({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  return control;
}

const press =
  (role) =>
  (...names) =>
  async ({ app, page, click = (control) => control.click() }) => {
    for (const name of names) await click(await reach(page, app.control(role, name).first()));
  };
export const [tap, tab, segment, toggle] = ['button', 'tab', 'radio', 'switch'].map(press);
export const more =
  (entry) =>
  ({ app }) =>
    app.more(entry);
export const fill =
  (label, text) =>
  ({ app }) =>
    app.fill(label, text);
export const see =
  (text) =>
  ({ app }) =>
    app.text(text).first().waitFor();

export const launch =
  (options = {}) =>
  ({ app, textScale }) =>
    app.open({ records: demandingRecords(), textScale, ...options });

export const chooseFile =
  (button, name, content) =>
  ({ app }) =>
    app.chooseFile(button, name, content);

/** A toast stays for as long as a finger is on it. */
export const holdToast =
  (text) =>
  async ({ app, page }) => {
    await app.text(text).waitFor();
    await settle(page);
    await app.text(text).hover();
    await page.mouse.down();
  };

export async function waitOutToast({ page }) {
  await page.getByRole('status').waitFor();
  await page.clock.fastForward(10_000);
  await page.getByRole('status').waitFor({ state: 'hidden' });
}
