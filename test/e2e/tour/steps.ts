import { reach, settle } from '../settle';
import { demandingRecords } from './records';

const press =
  (role) =>
  (...names) =>
  async ({ app, page, click = (control) => control.click() }) => {
    for (const name of names) await click(await reach(page, app.control(role, name).first()));
  };
export const [tap, tab, segment, toggle] = ['button', 'tab', 'radio', 'switch'].map(press);
export const scrollTo =
  (name) =>
  ({ app, page }) =>
    reach(page, app.button(name));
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
