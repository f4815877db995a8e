import { MeasureMode } from 'yoga-layout/load';

/** The size of a text on its own, wrapped at a width if one is given. */
function sizeOf(text, { fontFamily, fontSize, lineHeight, letterSpacing }, width) {
  const ruler = Object.assign(document.createElement('div'), { textContent: text });
  Object.assign(ruler.style, {
    position: 'fixed',
    contain: 'layout',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
    width: width === undefined ? 'max-content' : `${width}px`,
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
  });
  const size = document.body.appendChild(ruler).getBoundingClientRect();
  ruler.remove();
  return size;
}

/** Answers Yoga as a phone's text does: one that has to wrap takes all the width on offer. */
export function textMeasurer(element) {
  const style = getComputedStyle(element);
  // An empty input is still one line high.
  const text =
    'value' in element ? element.value || element.placeholder || ' ' : element.textContent;
  const oneLine = element.matches('input') || style.textWrapMode === 'nowrap';
  const unwrapped = sizeOf(oneLine ? text.replaceAll('\n', ' ') : text, style);
  const tallest = oneLine
    ? unwrapped.height
    : style.webkitLineClamp * parseFloat(style.lineHeight) || Infinity;

  return (room, mode) => {
    const fits = mode === MeasureMode.Undefined || unwrapped.width <= room + 0.05;
    const { width, height } = fits ? unwrapped : sizeOf(text, style, room);
    return { width, height: Math.min(height, tallest) };
  };
}
