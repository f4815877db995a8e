/** Runs in the page: what the screen in front draws, for the checks to judge. */
function survey() {
  const root = document.getElementById('root');
  const styles = new Map();
  const styleOf = (element) =>
    styles.get(element) ?? styles.set(element, getComputedStyle(element)).get(element);

  /** In the order in which they are painted. A covered screen is hidden along with its heading. */
  const elements = [];
  (function collect(element) {
    const covered = element.ariaHidden === 'true' && element.querySelector('[role="heading"]');
    if (covered || styleOf(element).display === 'none') return;
    elements.push(element);
    for (const child of element.children) collect(child);
  })(root);

  /** The element and whatever it lies in, from the inside out. */
  const lineage = (element) =>
    element === root ? [root] : [element, ...lineage(element.parentElement)];

  function rgba(color) {
    const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g)?.map(Number) ?? [0, 0, 0, 0];
    return [red, green, blue, alpha];
  }

  function linesOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  const texts = elements
    .filter((element) => element.tagName !== 'TEXTAREA')
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text && node.data.trim() !== '')
    .filter((node) => rgba(styleOf(node.parentElement).color)[3] > 0);

  const scrolls = (element, axis) =>
    ['auto', 'scroll'].includes(styleOf(element)[`overflow${axis}`]);
  const scrollerOf = (element) =>
    lineage(element).find(
      (outer) => outer !== element && (scrolls(outer, 'X') || scrolls(outer, 'Y')),
    ) ?? root;

  const roles = ['button', 'checkbox', 'radio', 'switch', 'tab'];
  const inputs = elements.filter((element) => element.matches('input, textarea'));
  const controls = [...inputs, ...elements.filter(({ role }) => roles.includes(role))];
  const quote = (node) => `“${(node.ariaLabel ?? node.textContent).slice(0, 40)}”`;

  return {
    elements,
    texts,
    inputs,
    controls,
    styleOf,
    lineage,
    rgba,
    linesOf,
    scrolls,
    scrollerOf,
    quote,
  };
}

/** Gives the faults that these checks find on the screen in front. */
export async function inspect(page, ...checks) {
  // In one turn of the page, or a list could drop a surveyed row before a check gets to it.
  const run = `(screen) => Promise.all([${checks}].map((check) => check(screen)))`;
  return (await page.evaluate(`(${run})((${survey})())`)).flat();
}
