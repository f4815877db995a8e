import { chromium } from '@playwright/test';
import { DEFAULT_PALETTE, PALETTES } from '@/constants/palettes';
import { chromiumOptions } from './chromium';

const { light, dark } = PALETTES[DEFAULT_PALETTE];

/** `share` is how much of the picture the mark takes; launchers crop an adaptive icon. */
const PICTURES = {
  icon: { size: 1024, share: 0.74, ink: light.page, ground: light.ink },
  adaptiveIcon: { size: 1024, share: 0.52, ink: light.page, ground: 'none' },
  monochromeIcon: { size: 1024, share: 0.52, ink: '#FFFFFF', ground: 'none' },
  notificationIcon: { size: 96, share: 0.96, ink: '#FFFFFF', ground: 'none' },
  splash: { size: 640, share: 0.8, ink: light.ink, ground: 'none' },
  splashDark: { size: 640, share: 0.8, ink: dark.ink, ground: 'none' },
};

/** A sunrise kept in a hexagon. */
function drawMark({ size, share, ink, ground }: (typeof PICTURES)['icon']): string {
  const half = 50 / share;
  const rays = [-60, -30, 0, 30, 60].map(
    (angle) => `<path d="M0 -22V-28" transform="translate(0 8) rotate(${angle})"/>`,
  );
  return `<body style="margin:0"><svg width="${size}" height="${size}" viewBox="${-half} ${-half} ${half * 2} ${half * 2}"
    style="display:block;background:${ground}" fill="none" stroke="${ink}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M0 -47L40.7 -23.5V23.5L0 47L-40.7 23.5V-23.5Z"/>
    <path d="M-13 8a13 13 0 0 1 26 0Z" fill="${ink}"/>
    <path d="M-28 8H28M-14 20H14"/>${rays.join('')}</svg>`;
}

async function makeIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, picture] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
    await page.setContent(drawMark(picture));
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: picture.ground === 'none',
    });
  }
  await browser.close();
}

void makeIcons();
