import { faintTexts, keepCanvasesReadable } from './audit/contrast';
import { layoutFaults, smallTargets } from './audit/layout';
import { seriousAxeFindings, wordlessCharts } from './audit/speech';
import { inspect } from './audit/survey';
import { installYoga, yogaDifferences } from './audit/yoga/check';
import { expect, test } from './fixtures';
import { settle } from './settle';

const UNDER = 'style="position:absolute;top:0;width:100%;height:100px"';
const WORD = '<p style="position:relative">Word</p>';
const GREY_WEBGL = `<script>
  const gl = document.querySelector('canvas').getContext('webgl2');
  gl.clearColor(0.2, 0.2, 0.2, 1);
  gl.clear(gl.COLOR_BUFFER_BIT);
</script>`;

const FAULTS = {
  'grey text': [faintTexts, '<p style="color:#777">Word</p>', 'contrast of 4.48'],
  'two translucent layers': [
    faintTexts,
    `<div style="background:#0006"><div style="background:#0006">${WORD}</div></div>`,
    'contrast of 3.1',
  ],
  'text over a shape': [
    faintTexts,
    `<svg ${UNDER}><path d="M0 0H200V99H0Z" fill="#333"/></svg>${WORD}`,
    'contrast of 1.66',
  ],
  'text over a chart': [
    faintTexts,
    `<canvas ${UNDER}></canvas>${WORD}${GREY_WEBGL}`,
    'contrast of 1.66',
  ],
  'clipped text': [layoutFaults, '<p style="height:8px;overflow:hidden">Word</p>', 'does not fit'],
  'text off the screen': [layoutFaults, '<p style="margin-left:380px">Word</p>', 'does not fit'],
  'text on text': [layoutFaults, '<div style="height:8px">One</div><div>Two</div>', 'overlaps'],
  'a broken amount': [
    layoutFaults,
    '<p style="width:50px;overflow-wrap:anywhere">$10,000.00</p>',
    'is broken',
  ],
  'a shortened label': [
    layoutFaults,
    '<p style="width:50px;overflow:hidden;text-overflow:ellipsis">Memberships</p>',
    'is shortened',
  ],
  'a squeezed list': [
    layoutFaults,
    `<div style="height:40px;overflow:auto">${WORD.repeat(3)}</div>`,
    'a height of only 40',
  ],
  'a small target': [
    smallTargets,
    '<p role="button" style="width:43px;height:44px">Go</p>',
    '43×44',
  ],
  'a chart without words': [wordlessCharts, '<canvas></canvas>', 'no text equivalent'],
};

for (const [name, [check, html, fault]] of Object.entries(FAULTS)) {
  test(`the audit finds ${name}`, async ({ page }) => {
    await page.evaluate(keepCanvasesReadable);
    await page.setContent(`<div id="root">${html}</div>`);
    await settle(page);
    expect(await inspect(page, check)).toEqual([expect.stringContaining(fault)]);
  });
}

test('the audit finds a button without a name', async ({ page }) => {
  await page.setContent('<div id="root"><button></button></div>');
  expect(await seriousAxeFindings(page)).toEqual([expect.stringContaining('button-name')]);
});

/** Styles for the face of an empty state's button, none of which does harm in a browser. */
const PHONE_FAULTS = {
  'a button that fills the screen': [
    { flexGrow: 1 },
    /^“Add” is 208×\d{3,} on a phone, not 208×50$/,
  ],
  'a basis that goes stale': [{ flexBasis: '30%' }, /^“Add” has a flexBasis in %/],
};

for (const [name, [style, fault]] of Object.entries(PHONE_FAULTS)) {
  test(`the audit finds ${name} on a phone`, async ({ app, page }) => {
    await installYoga(page);
    await app.open();
    await settle(page);
    expect(await inspect(page, yogaDifferences)).toEqual([]);

    await app.button('Add').evaluate((button, added) => {
      const face = document.createElement('div');
      face.className = button.classList[0];
      face.append(...button.children);
      button.append(face);
      button.style.cssText = 'flex-direction: column; align-items: stretch; padding: 0';
      Object.assign(face.style, { flexDirection: 'row', minHeight: '50px', ...added });
    }, style);
    expect(await inspect(page, layoutFaults)).toEqual([]);
    expect(await inspect(page, yogaDifferences)).toContainEqual(expect.stringMatching(fault));
  });
}
