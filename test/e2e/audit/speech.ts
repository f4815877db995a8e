import AxeBuilder from '@axe-core/playwright';

export async function seriousAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .options({ resultTypes: ['violations'] })
    // `faintTexts` measures it, in every palette.
    .disableRules('color-contrast')
    // The app has no frames, and this spares a second page for each run.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** Runs in the page. A drawing lies in a named image, or under named days or months. */
export function wordlessCharts({ elements }) {
  const named = elements.filter((element) =>
    element.matches(':is([role="img"], [role="group"])[aria-label]:not([aria-hidden="true"] *)'),
  );
  function isDescribed(canvas) {
    const drawing = canvas.getBoundingClientRect();
    const [x, y] = [drawing.left + drawing.width / 2, drawing.top + drawing.height / 2];
    return named.some((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      return x >= left && x <= right && y >= top && y <= bottom && /\d/.test(element.ariaLabel);
    });
  }
  return elements
    .filter((element) => element.matches('canvas') && !isDescribed(element))
    .map(() => 'A chart has no text equivalent');
}
