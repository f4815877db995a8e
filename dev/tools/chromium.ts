import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** The headless shell comes first, since it opens a page at a fraction of the cost. */
const NAMES = [
  'chromium-headless-shell',
  'chrome-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

/** Without a graphics processor Chromium emulates one, which is far slower than drawing without. */
const SOFTWARE_DRAWING = ['--disable-gpu-compositing', '--disable-gpu-rasterization'];

/** Hinting rounds each letter's width to whole pixels, which a phone's dense screen does not. */
const TRUE_TEXT_WIDTHS = '--font-render-hinting=none';

/** Launches the Chromium named by `CHROMIUM_PATH`, or else the one on the PATH. */
export function chromiumOptions(...flags: string[]): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-quic', TRUE_TEXT_WIDTHS, ...SOFTWARE_DRAWING, ...flags],
  };
}
