import { buildSync } from 'esbuild';

/** Makes `yogaDifferences` work in whatever the page loads from now on. */
export function installYoga(page) {
  const { outputFiles } = buildSync({
    entryPoints: ['test/e2e/audit/yoga/compare.ts'],
    bundle: true,
    write: false,
    logLevel: 'error',
  });
  return page.addInitScript(outputFiles[0].text);
}

/** Runs in the page: the boxes that Yoga, the phone's layout engine, lays out unlike the browser. */
export function yogaDifferences(screen) {
  return window.compareWithYoga(screen);
}
