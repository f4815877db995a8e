import { type Browser, chromium, type Page } from '@playwright/test';
import { chromiumOptions } from './chromium';

const ORIGIN = 'http://localhost';
const NOW = '2027-01-08T13:50:00Z';
const PHONE = { width: 390, height: 844 };
const GAP = 20;
const DRAWING_MS = 1000;

type Step = (page: Page) => Promise<void>;
type Shot = [scheme: 'light' | 'dark', ...steps: Step[]];

function press(role: 'button' | 'radio' | 'tab', name: string | RegExp): Step {
  return (page) => page.getByRole(role, { name, exact: true }).click();
}

/** Each shot goes on from the one before. */
const STRIPS: Record<string, Shot[]> = {
  day: [
    ['light'],
    [
      'dark',
      press('button', 'Quick Entry'),
      (page) => page.getByRole('textbox').fill('Yoga every tue 6-7pm'),
    ],
    [
      'light',
      press('button', 'Cancel'),
      press('button', 'Discard'),
      press('tab', 'Planner'),
      press('radio', 'Month'),
    ],
    ['dark', press('tab', 'Habits')],
  ],
  records: [
    ['dark', press('button', /^Read 20 pages/)],
    ['light', press('button', 'Back'), press('tab', 'Money')],
    ['dark', press('tab', 'More'), press('button', /^Health/)],
    ['light', press('radio', 'Medicines')],
  ],
};

async function openSample(browser: Browser): Promise<Page> {
  const page = await browser.newPage({ viewport: PHONE, locale: 'en-GB', timezoneId: 'UTC' });
  await page.route(`${ORIGIN}/**`, (route) =>
    route.fulfill({ path: `dev/dist${decodeURI(new URL(route.request().url()).pathname)}` }),
  );
  await page.clock.setFixedTime(NOW);
  await page.goto(`${ORIGIN}/index.html`);
  await page.getByText('Nothing planned today').waitFor();
  await page.locator('#load-sample').dispatchEvent('click');
  await page.getByRole('progressbar').waitFor();
  // Done rows fold only when Today is opened afresh.
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  return page;
}

async function compose(browser: Browser, pictures: Buffer[], path: string): Promise<void> {
  const width = pictures.length * (PHONE.width + GAP) - GAP;
  const page = await browser.newPage({ viewport: { width, height: PHONE.height } });
  const images = pictures.map(
    (picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`,
  );
  await page.setContent(`<style>
    body { display: flex; gap: ${GAP}px; margin: 0 }
    img { border-radius: 20px; outline: 1px solid #8886; outline-offset: -1px }
  </style>${images.join('')}`);
  await page.screenshot({ path, omitBackground: true });
}

async function makeScreenshots(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await openSample(browser);
  for (const [name, shots] of Object.entries(STRIPS)) {
    const pictures = [];
    for (const [colorScheme, ...steps] of shots) {
      await page.emulateMedia({ colorScheme });
      for (const step of steps) await step(page);
      await page.waitForTimeout(DRAWING_MS);
      pictures.push(await page.screenshot());
    }
    await compose(browser, pictures, `docs/screenshots/${name}.png`);
  }
  await browser.close();
}

void makeScreenshots();
