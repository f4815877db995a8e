/** Runs in the page: whatever is cut off, off the screen, on top of something else or squeezed. */
export function layoutFaults({
  elements,
  texts,
  controls,
  styleOf,
  lineage,
  rgba,
  linesOf,
  scrolls,
  scrollerOf,
  quote,
}) {
  const SLACK = 1.5;
  const LEAST_SCROLLING_HEIGHT = 150;
  /** Longer ones, such as the names of packages, have to break somewhere. */
  const LONGEST_WORD = 16;
  const SIDES = { X: ['left', 'right'], Y: ['top', 'bottom'] };
  const faults = new Set();

  const boxOf = (element) => element.getBoundingClientRect();
  const shared = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const hasArea = (box) => box.right - box.left > SLACK && box.bottom - box.top > SLACK;
  const sticksOut = (box, frame, [from, to]) =>
    box[from] < frame[from] - SLACK || box[to] > frame[to] + SLACK;

  const words = texts.flatMap((node) => {
    const element = lineage(node.parentElement).find(
      (outer) => styleOf(outer).display !== 'inline',
    );
    const { textOverflow, webkitLineClamp } = styleOf(element);
    const shortened =
      (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + SLACK);
    // An ellipsis may shorten the user's own words, where a tap leads to the rest of them.
    const opens = controls.some((control) => control.contains(element));
    if (shortened && !opens && element.textContent.length < 40)
      faults.add(`${quote(element)} is shortened`);

    return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      const boxes = linesOf(node, index, index + word.length)
        .map((box) => (shortened ? shared(box, boxOf(element)) : box))
        .filter(hasArea);
      if (
        word.length <= LONGEST_WORD &&
        !/[–-]/.test(word) &&
        boxes.some(({ top }) => top >= boxes[0].bottom - SLACK)
      )
        faults.add(`“${word}” is broken across lines`);
      return boxes.map((box) => ({ element, box, name: quote(element) }));
    });
  });
  const whole = (element, name) => ({ element, box: boxOf(element), name });
  const icons = elements
    .filter((element) => element.matches('svg[viewBox]'))
    .map((icon) => whole(icon, 'An icon'));
  const charts = elements
    .filter((element) => element.matches('canvas'))
    .map((chart) => whole(chart, 'A chart'));

  for (const { element, box, name } of [
    ...words,
    ...icons,
    ...charts,
    ...controls.map((control) => whole(control, quote(control))),
  ]) {
    for (const [axis, sides] of Object.entries(SIDES)) {
      for (const outer of lineage(element)) {
        if (scrolls(outer, axis)) break;
        const confines =
          outer.id === 'root' ||
          controls.includes(outer) ||
          styleOf(outer)[`overflow${axis}`] !== 'visible';
        if (confines && sticksOut(box, boxOf(outer), sides)) faults.add(`${name} does not fit`);
      }
    }
  }

  const marks = [...words, ...icons].map((mark) => {
    const scroller = scrollerOf(mark.element);
    return { ...mark, scroller, inView: shared(mark.box, boxOf(scroller)) };
  });
  marks.forEach((a, index) => {
    for (const b of marks.slice(index + 1)) {
      const common = a.scroller === b.scroller ? shared(a.box, b.box) : shared(a.inView, b.inView);
      if (a.element !== b.element && hasArea(common)) faults.add(`${a.name} overlaps ${b.name}`);
    }
  });

  // A toast is the one opaque message, and borrows its room for only a moment.
  const toast = elements.find(
    (element) =>
      ['status', 'alert'].includes(element.role) && rgba(styleOf(element).backgroundColor)[3] === 1,
  );
  const borrowed = toast?.parentElement.offsetHeight ?? 0;
  for (const scroller of new Set(marks.map((mark) => mark.scroller))) {
    const { clientHeight, scrollHeight } = scroller;
    if (scrollHeight > clientHeight + SLACK && clientHeight + borrowed < LEAST_SCROLLING_HEIGHT)
      faults.add(`${quote(scroller)} scrolls in a height of only ${clientHeight}`);
  }
  return [...faults];
}

/** Runs in the page. */
export function smallTargets({ controls, quote }) {
  function leastWidth({ ariaLabel }) {
    // Entries that share an hour split their day's column. The month view lists them at full size.
    if (/\d:\d\d, .*day \d/.test(ariaLabel)) return 16;
    // Seven days cannot each be 44 wide on a small phone, so they keep WCAG's 24.
    return /(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day/.test(ariaLabel) ? 24 : 44;
  }
  return controls.flatMap((control) => {
    const { offsetWidth: width, offsetHeight: height } = control;

    return height >= 44 && width >= leastWidth(control)
      ? []
      : [`${quote(control)} is only ${width}×${height}`];
  });
}
