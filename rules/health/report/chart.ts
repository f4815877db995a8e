import { type Line, type Marker, plotLines } from '@/rules/charts/linePlot';
import { type DecimalMark, formatNumber } from '@/rules/decimals';
import { daysAcross, lengthOf } from '@/rules/health/periods';
import type { Measure } from '@/rules/health/trend';
import type { Period } from '@/rules/time/days';
import { formatDay } from '@/rules/time/wording';
import { type Html, markup } from './html';

const GUTTER = 34;
const WIDTH = 646;
const HEIGHT = 160;
const AXIS_HEIGHT = 18;

const SIGNS: Record<Marker, string> = {
  circle: '●',
  square: '■',
  diamond: '◆',
  up: '▲',
  down: '▼',
};

export function legendOf({ color, marker }: Measure): Html {
  return markup`<span style="color: ${color}">${SIGNS[marker]}</span>`;
}

/** The screen's chart as inline SVG, since a printed page can load nothing. */
export function chartOf(
  name: string,
  period: Period,
  series: (Line & { color: string })[],
  mark: DecimalMark,
): Html {
  const plot = plotLines(series, WIDTH, HEIGHT);
  const levels = plot.levels.map(
    ({ value, y }) =>
      markup`<text x="${-GUTTER}" y="${y}" dy="4">${formatNumber(value, mark)}</text>`,
  );
  const days = daysAcross(period, Math.min(5, Math.max(2, lengthOf(period)))).map(
    (day, i, { length }) => {
      const anchor = i === 0 ? 'start' : i === length - 1 ? 'end' : 'middle';
      return markup`<text x="${plot.toX(i / (length - 1))}" y="${HEIGHT}" dy="12" text-anchor="${anchor}">${formatDay(day, 'short')}</text>`;
    },
  );
  const lines = plot.lines.map(
    ({ color, band, stroke, markers }) => markup`
      <path d="${band}" fill="${color}" fill-opacity="0.15"/>
      <path d="${stroke}" fill="none" stroke="${color}" stroke-width="1.5" stroke-linejoin="round"/>
      <path d="${markers}" fill="${color}"/>`,
  );
  return markup`
    <svg role="img" aria-label="${name} chart"
      viewBox="${-GUTTER} 0 ${GUTTER + WIDTH} ${HEIGHT + AXIS_HEIGHT}">
      <path d="${plot.grid}" stroke="#ddd"/>${levels}${days}${lines}
    </svg>`;
}
