import type { LucideIconData, LucideIconNode } from 'lucide-react-native';

function roundedBox(x: number, y: number, width: number, height: number, radius: number): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const turn = (dx: number, dy: number): string =>
    radius > 0 ? `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}` : '';
  return `M${x + radius} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

function shapePath([tag, shape]: LucideIconNode): string {
  const { d, cx, cy, r, x, y, width, height, rx = 0, x1, y1, x2, y2, fill } = shape;
  // A path may begin with a relative move.
  if (tag === 'path') return `M0 0${d}`;
  if (tag === 'line') return `M${x1} ${y1}L${x2} ${y2}`;
  if (tag === 'rect') return roundedBox(+x, +y, +width, +height, +rx);
  // Only dots are filled, and a stroke across one covers it.
  if (tag === 'circle')
    return roundedBox(cx - r, cy - r, 2 * r, 2 * r, +r) + (fill ? `M${cx - r} ${cy}h${2 * r}` : '');
  throw new Error(`An icon cannot have a ${tag}.`);
}

/** All of an icon's shapes as one SVG path, since a phone makes a native view for each. */
export function glyphPath({ node }: LucideIconData): string {
  return node.map(shapePath).join('');
}
