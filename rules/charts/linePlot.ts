export const MARKERS = ['circle', 'square', 'diamond', 'up', 'down'] as const;
export type Marker = (typeof MARKERS)[number];

/** `x` runs from 0 to 1 across the chart. A point that stands for several values spans them. */
interface LinePoint {
  x: number;
  average: number;
  lowest: number;
  highest: number;
}

export interface Line {
  marker: Marker;
  points: LinePoint[];
}

/** A line as SVG paths, which both the screen and the printed page can draw. */
interface LinePaths {
  stroke: string;
  band: string;
  markers: string;
}

export interface LinePlot<Drawn extends Line> {
  lines: (Drawn & LinePaths)[];
  levels: { value: number; y: number }[];
  grid: string;
  toX(x: number): number;
  toY(value: number): number;
}

/** Room for a marker at the edge. */
const INSET = 7;
const MARKER_RADIUS = 3;
const MARKER_SPACING = 8;
const MOST_STEPS = 4;

/** Evenly spaced round values that enclose a range. */
export function roundLevels(lowest: number, highest: number): number[] {
  // A tiny difference must not fill the chart and look like a swing.
  const slack = Math.max(0, Math.max(1, highest * 0.03) - (highest - lowest)) / 2;
  const [low, high] = [Math.max(Math.min(0, lowest), lowest - slack), highest + slack];
  const least = (high - low) / MOST_STEPS;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find((size) => size * power >= least) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, i) => (first + i) * step);
}

export function markerPath(marker: Marker, at: string): string {
  const r = MARKER_RADIUS;
  const d = r + 1;
  return {
    circle: `M${at}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
    square: `M${at}m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}z`,
    diamond: `M${at}m0 ${-d}l${d} ${d}l${-d} ${d}l${-d} ${-d}z`,
    up: `M${at}m0 ${-d}l${d} ${d + r}h${-2 * d}z`,
    down: `M${at}m0 ${d}l${-d} ${-d - r}h${2 * d}z`,
  }[marker];
}

/** Lays out lines, each with at least one point, in a box. */
export function plotLines<Drawn extends Line>(
  lines: Drawn[],
  width: number,
  height: number,
): LinePlot<Drawn> {
  const all = lines.flatMap(({ points }) => points);
  const values = roundLevels(
    Math.min(...all.map(({ lowest }) => lowest)),
    Math.max(...all.map(({ highest }) => highest)),
  );
  const [bottom, top] = [values[0]!, values.at(-1)!];
  const toX = (x: number): number => INSET + x * (width - 2 * INSET);
  const toY = (value: number): number =>
    INSET + ((top - value) / (top - bottom)) * (height - 2 * INSET);
  const place = (x: number, value: number): string =>
    `${toX(x).toFixed(1)} ${toY(value).toFixed(1)}`;

  function pathsOf({ marker, points }: Line): LinePaths {
    const places = points.map(({ x, average }) => place(x, average));
    const outline = [
      ...points.map(({ x, highest }) => place(x, highest)),
      ...points.map(({ x, lowest }) => place(x, lowest)).reverse(),
    ];
    const marked = places.length * MARKER_SPACING <= width ? places : places.slice(-1);
    return {
      stroke: `M${places.join('L')}`,
      band: `M${outline.join('L')}z`,
      markers: marked.map((at) => markerPath(marker, at)).join(''),
    };
  }

  const levels = values.map((value) => ({ value, y: toY(value) }));
  return {
    lines: lines.map((line) => ({ ...line, ...pathsOf(line) })),
    levels,
    grid: levels.map(({ y }) => `M0 ${y.toFixed(1)}H${width}`).join(''),
    toX,
    toY,
  };
}
