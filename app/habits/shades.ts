import { type Theme, tint } from '@/components/common/theme';
import { hexagonPath } from '@/components/icons/Hexagon';
import type { DayState } from '@/rules/habits/kinds';
import type { HabitDay } from '@/rules/habits/overview';

/** The five ways in which a day is drawn. Each has a shape of its own as well as a colour. */
export const SHADES = ['done', 'missed', 'skipped', 'unscheduled', 'future'] as const;
export type Shade = (typeof SHADES)[number];

export const SHADE_OF: Record<DayState, Shade> = {
  done: 'done',
  extra: 'done',
  missed: 'missed',
  skipped: 'skipped',
  open: 'future',
  spared: 'unscheduled',
  rest: 'unscheduled',
  unscheduled: 'unscheduled',
};

export const SIGN_STROKE = 1.2;

export const LEVEL_OPACITY = 0.16;

/** Whether a day has some of its target, but not all. */
export function isPartial({ amount, state, schedule: { goal } }: HabitDay): boolean {
  return amount > 0 && !!goal && !goal.atMost && state !== 'skipped' && SHADE_OF[state] !== 'done';
}

export function signColor(theme: Theme, shade: Shade): string {
  const { good, bad, warning, muted } = theme;
  return { done: good, missed: bad, skipped: warning, unscheduled: muted, future: muted }[shade];
}

export function tileColor(theme: Theme, shade: Shade): string {
  const opacity = { done: 0.16, missed: 0.1, skipped: 0.12, unscheduled: 0.04, future: 0.08 }[
    shade
  ];
  return tint(signColor(theme, shade), opacity);
}

/** An SVG path for a shade's sign around a point. Only `done` is filled. */
export function signPath(shade: Shade, x: number, y: number, radius: number): string {
  const arm = Math.max(radius / 2, 2);
  if (shade === 'missed')
    return `M${x - arm} ${y - arm}L${x + arm} ${y + arm}M${x + arm} ${y - arm}L${x - arm} ${y + arm}`;
  if (shade === 'unscheduled') return `M${x - radius / 2} ${y}h${radius}`;
  if (shade === 'skipped') {
    const chevron = `${y - arm}l${arm} ${arm}l${-arm} ${arm}`;
    return `M${x - arm * 1.1} ${chevron}M${x + arm * 0.2} ${chevron}`;
  }
  return hexagonPath(x, y, radius);
}
