import { expect } from '@playwright/test';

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

/** A list draws only the rows near the view, so it may have to be scrolled to find one. */
export async function reach(page, control) {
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
