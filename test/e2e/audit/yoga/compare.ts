// Bundled into the page. Chromium measures the text, and there is no safe area or keyboard.
import { Errata, loadYoga } from 'yoga-layout/load';
import { applyStyle, readStyles } from './style';
import { textMeasurer } from './text';

/** The browser rounds each box to whole pixels. */
const SLACK = 2.5;

let loading;

function kindOf(element) {
  if (element.matches('svg, canvas, img, .date-input')) return 'picture';
  // React Native for Web gives each outermost Text a direction.
  return element.matches('input, textarea, [dir="auto"]') ? 'text' : 'view';
}

/** The screen in front as a tree of the views that a phone would have. */
function viewTree({ elements, styleOf }) {
  const styles = readStyles(elements);
  const childrenOf = (element) =>
    [...element.children]
      .filter((child) => styles.has(child))
      .flatMap((child) => (styleOf(child).display === 'contents' ? childrenOf(child) : [child]));
  function viewOf(element) {
    const kind = kindOf(element);
    const children = kind === 'view' ? childrenOf(element).map(viewOf) : [];
    return { element, kind, style: styles.get(element), children };
  }
  return viewOf(elements[0]);
}

function fixSize(node, element) {
  const { width, height } = element.getBoundingClientRect();
  node.setWidth(element.offsetWidth ?? width);
  node.setHeight(element.offsetHeight ?? height);
}

/** Gives each view its `phoneBox`. */
function layOut(Yoga, root) {
  const config = Yoga.Config.create();
  // As in React Native, which keeps all of Yoga's departures from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  function build(view) {
    const node = Yoga.Node.create(config);
    applyStyle(node, view);
    if (view.kind === 'picture' || view === root) fixSize(node, view.element);
    if (view.kind === 'text') node.setMeasureFunc(textMeasurer(view.element));
    view.children.forEach((child, index) => node.insertChild(build(child), index));
    return node;
  }
  function read(view, node) {
    view.phoneBox = node.getComputedLayout();
    view.children.forEach((child, index) => read(child, node.getChild(index)));
  }

  const tree = build(root);
  tree.calculateLayout();
  read(root, tree);
  tree.freeRecursive();
  config.free();
}

/** Within its parent, and before scrolling and transforms, as Yoga gives it. */
function browserBox({ offsetLeft, offsetTop, offsetWidth, offsetHeight, offsetParent }) {
  return {
    left: offsetLeft + offsetParent.clientLeft,
    top: offsetTop + offsetParent.clientTop,
    width: offsetWidth,
    height: offsetHeight,
  };
}

const inside = ({ children }) => children.flatMap((child) => [child, ...inside(child)]);

/**
 * Tiles that grow from a least share of their row. Yoga divides the spare width between them more
 * evenly than CSS does. That is harmless unless it wraps them differently, which the heights show.
 */
const isTile = ({ style }) => style['flex-grow'] > 0 && /^\d\d%$/.test(style['min-width']);

/** Yoga resolves such a basis once and keeps it, so a fresh layout would not show the fault. */
const goesStale = ({ style }) => /^[1-9].*%$/.test(style['flex-basis']);

window.compareWithYoga = async (screen) => {
  const Yoga = await (loading ??= loadYoga());
  const root = viewTree(screen);
  layOut(Yoga, root);

  const views = inside(root).filter(({ element }) => element.offsetParent);
  const inTiles = new Set(views.filter(isTile).flatMap((tile) => [tile, ...inside(tile)]));
  const differences = (verb, measures, joint) =>
    views.flatMap((view) => {
      const { element, phoneBox } = view;
      const box = browserBox(element);
      const agrees = (measure) =>
        Math.abs(phoneBox[measure] - box[measure]) <= SLACK ||
        (inTiles.has(view) && ['left', 'width'].includes(measure));
      if (measures.every(agrees)) return [];
      const write = (which) => measures.map((each) => Math.round(which[each])).join(joint);
      return `${screen.quote(element)} ${verb} ${write(phoneBox)} on a phone, not ${write(box)}`;
    });

  // One wrong size moves everything after it, so places are compared only once the sizes agree.
  const sizes = differences('is', ['width', 'height'], '×');
  const places = sizes.length > 0 ? [] : differences('lies at', ['left', 'top'], ',');
  const stale = views
    .filter(goesStale)
    .map(
      ({ element }) => `${screen.quote(element)} has a flexBasis in %, which a resize leaves stale`,
    );
  return [...new Set([...sizes, ...places, ...stale])];
};
