import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/tools/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

/** A test's page is closed before optimised code or a small heap could pay off. */
const SHORT_LIVED_PAGES =
  '--js-flags=--no-maglev --no-turbofan --wasm-lazy-validation --min-semi-space-size=32';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(SHORT_LIVED_PAGES),
    screenshot: 'only-on-failure',
  },
  webServer: { command: `npx sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`, port },
});
