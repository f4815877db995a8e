/**
 * Runs in the page. Blends every layer under each text, shapes and canvases included, where axe
 * would give up. WCAG exempts disabled controls.
 */
export function faintTexts({
  elements,
  texts,
  inputs,
  styleOf,
  lineage,
  rgba,
  linesOf,
  scrollerOf,
  quote,
}) {
  const LEAST_RATIO = 4.5;

  function canvasColor(canvas, box, x, y) {
    const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
    context.drawImage(canvas, box.left - x, box.top - y, box.width, box.height);
    const [red, green, blue, alpha] = context.getImageData(0, 0, 1, 1).data;
    return [red, green, blue, alpha / 255];
  }

  const layers = elements.flatMap((element) => {
    const style = styleOf(element);
    const color = rgba(element instanceof SVGGeometryElement ? style.fill : style.backgroundColor);
    const isCanvas = element instanceof HTMLCanvasElement;
    if (color[3] === 0 && !isCanvas) return [];
    const box = element.getBoundingClientRect();
    const colorAt = (x, y) => (isCanvas ? canvasColor(element, box, x, y) : color);
    return [{ element, box, colorAt, scroller: scrollerOf(element) }];
  });

  function paint(ground, color, element) {
    const alpha = lineage(element).reduce(
      (share, outer) => share * styleOf(outer).opacity,
      color[3],
    );
    return ground.map((channel, i) => channel + (color[i] - channel) * alpha);
  }

  function groundUnder(text, { left, top, width, height }) {
    const [x, y] = [left + width / 2, top + height / 2];
    const ownScroller = scrollerOf(text);
    return layers
      .filter(
        ({ element, box, scroller }) =>
          element.contains(text) ||
          (scroller === ownScroller &&
            x >= box.left &&
            x < box.right &&
            y >= box.top &&
            y < box.bottom &&
            element.compareDocumentPosition(text) & Node.DOCUMENT_POSITION_FOLLOWING),
      )
      .reduce(
        (ground, layer) => paint(ground, layer.colorAt(x, y), layer.element),
        [255, 255, 255],
      );
  }

  function luminance(color) {
    const [red, green, blue] = color
      .map((channel) => channel / 255)
      .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  return [
    ...texts.map((node) => [node.parentElement, linesOf(node)[0], styleOf(node.parentElement)]),
    ...inputs.map((input) => [
      input,
      input.getBoundingClientRect(),
      getComputedStyle(input, input.value ? null : '::placeholder'),
    ]),
  ].flatMap(([element, box, { color }]) => {
    if (!box || element.closest('[aria-disabled="true"]')) return [];
    const ground = groundUnder(element, box);
    const levels = [ground, paint(ground, rgba(color), element)].map(
      (each) => luminance(each) + 0.05,
    );
    const ratio = Math.max(...levels) / Math.min(...levels);
    return ratio >= LEAST_RATIO ? [] : [`${quote(element)} has a contrast of ${ratio.toFixed(2)}`];
  });
}

/** Runs in the page before the app. WebGL otherwise forgets a picture once it is on the screen. */
export function keepCanvasesReadable() {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (kind, options) {
    return getContext.call(this, kind, { ...options, preserveDrawingBuffer: true });
  };
}
