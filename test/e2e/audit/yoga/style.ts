// Turns the CSS that React Native for Web wrote back into the styles that a phone is given.
import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const SIDES = ['left', 'top', 'right', 'bottom'];
const SIZES = ['width', 'height', 'min-width', 'min-height', 'max-width', 'max-height'];
const KEYWORDS = {
  'flex-direction': FlexDirection,
  'flex-wrap': Wrap,
  'justify-content': Justify,
  'align-items': Align,
  'align-self': Align,
  'align-content': Align,
};
const PROPERTIES = [
  ...Object.keys(KEYWORDS),
  ...SIZES,
  ...SIDES.flatMap((side) => [side, `margin-${side}`, `padding-${side}`]),
  ...['flex-grow', 'flex-shrink', 'flex-basis', 'row-gap', 'column-gap', 'aspect-ratio'],
  ...['position', 'overflow-x', 'overflow-y', 'text-overflow'],
];

/** Yoga's name for a CSS one: "flex-start" is FlexStart. */
const yogaName = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

/** Points or a percentage; undefined for "auto", "none" and "normal". */
function length(value) {
  if (value.endsWith('%')) return value;
  return value.endsWith('px') ? parseFloat(value) : undefined;
}

/** Each element's styles as they were declared, with percentages and "auto" unresolved. */
export function readStyles(elements) {
  // On a phone nothing shrinks unless it is told to.
  const phoneDefaults = new CSSStyleSheet();
  phoneDefaults.replaceSync(':where([dir="auto"], input, textarea, svg) { flex-shrink: 0 }');
  document.adoptedStyleSheets.push(phoneDefaults);
  const styles = new Map(
    elements.map((element) => {
      const declared = element.computedStyleMap();
      const entries = PROPERTIES.map((name) => [name, String(declared.get(name))]);
      return [element, Object.fromEntries(entries)];
    }),
  );
  document.adoptedStyleSheets.pop();
  return styles;
}

function overflowOf({ kind, style }) {
  if (kind !== 'view' || style['overflow-y'] === 'visible') return Overflow.Visible;
  const scrolls = /auto|scroll/.test(style['overflow-x'] + style['overflow-y']);
  return scrolls ? Overflow.Scroll : Overflow.Hidden;
}

function applyFlex(node, view) {
  const { 'flex-grow': grow, 'flex-shrink': shrink, 'flex-basis': basis } = view.style;
  // This is `flex: n`. On a phone it does not make a view shrink, but a ScrollView always does.
  if (basis === '0%') {
    node.setFlex(Number(grow));
    if (overflowOf(view) === Overflow.Scroll) node.setFlexShrink(1);
    return;
  }
  node.setFlexGrow(Number(grow));
  node.setFlexShrink(Number(shrink));
  node.setFlexBasis(length(basis) ?? 'auto');
}

function applySizes(node, { kind, style }) {
  for (const name of SIZES) {
    const value = length(style[name]);
    // The browser is given these two so that it behaves like a phone, which is given neither.
    const browserOnly = name.startsWith('min')
      ? value === 0
      : name === 'max-width' && value === '100%' && style['text-overflow'] === 'ellipsis';
    if (value !== undefined && !browserOnly) node[`set${yogaName(name)}`](value);
  }
  const [width, height] = style['aspect-ratio'].split('/');
  if (kind === 'view' && height) node.setAspectRatio(width / height);
}

function applySpacing(node, { element, style }) {
  const drawn = getComputedStyle(element);
  for (const side of SIDES) {
    const edge = Edge[yogaName(side)];
    node.setPosition(edge, length(style[side]));
    node.setMargin(edge, length(style[`margin-${side}`]) ?? 'auto');
    node.setPadding(edge, length(style[`padding-${side}`]));
    node.setBorder(edge, length(drawn[`border-${side}-width`]));
  }
  node.setGap(Gutter.Row, length(style['row-gap']));
  node.setGap(Gutter.Column, length(style['column-gap']));
}

export function applyStyle(node, view) {
  for (const [name, choices] of Object.entries(KEYWORDS)) {
    const choice = choices[yogaName(view.style[name])];
    if (choice !== undefined) node[`set${yogaName(name)}`](choice);
  }
  if (view.style.position === 'absolute') node.setPositionType(PositionType.Absolute);
  node.setOverflow(overflowOf(view));
  applyFlex(node, view);
  applySizes(node, view);
  applySpacing(node, view);
}
