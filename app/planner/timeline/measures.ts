import type { Theme } from '@/components/common/theme';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { fitHours, type HourScale, yAt } from '@/rules/planner/hourScale';
import type { PlannerDay } from '@/rules/planner/plannerDays';
import { type Block, headOf, layOutDay, stackDay } from '@/rules/planner/timeline';
import type { Day } from '@/rules/time/days';

export const STRIPE = 3;
/** Above the first hour and below the last. */
export const MARGIN = SPACE.medium;

/** These are at the usual text size. */
const READABLE_WIDTH = 76;
const HALF_HOUR = 30;
const SQUEEZED_HALF_HOUR = 11;

export interface PlacedBlock extends Block {
  frame: { top: number; left: number; width: number; height: number };
  /** The height of the part that no other block lies over. */
  room: number;
}

/** The part of the hours that is drawn. */
export interface Stretch {
  top: number;
  bottom: number;
}

/** Whether any of a block lies between two heights. */
export function reachesInto({ frame }: PlacedBlock, top: number, bottom: number): boolean {
  return frame.top < bottom && frame.top + frame.height > top;
}

export interface TimelineLayout {
  scale: HourScale;
  dayWidth: number;
  columns: { day: Day; blocks: PlacedBlock[] }[];
}

/** The room for the hours' labels; a week's are `brief`. */
export function gutterWidth({ textScale }: Theme, brief: boolean): number {
  return Math.round(brief ? 2 + 22 * textScale : 14 + 38 * textScale);
}

export function layOutTimeline(
  days: PlannerDay[],
  width: number,
  height: number,
  theme: Theme,
): TimelineLayout {
  const { textScale } = theme;
  const isWeek = days.length > 1;
  const dayWidth = (width - gutterWidth(theme, isWeek)) / days.length;
  const abreast = Math.floor(dayWidth / (READABLE_WIDTH * textScale));
  const laid = days.map(({ day, entries, notable }) => {
    const blocks = isWeek ? stackDay(entries) : layOutDay(entries, Math.max(2, abreast));
    const ids = new Set(notable.map(({ occurrence }) => occurrence.id));
    const isNotable = ({ occurrence }: AgendaEntry): boolean => ids.has(occurrence.id);
    // A block of several is named after what is not routine.
    for (const block of blocks) block.entries.sort((a, b) => +isNotable(b) - +isNotable(a));
    return { day, blocks };
  });
  const zoom = (1 + textScale) / 2;
  const scale = fitHours(
    laid.flatMap(({ blocks }) => blocks.map(headOf)),
    {
      block: (TOUCH_TARGET + SPACE.hair) * zoom,
      least: Math.round(isWeek ? SQUEEZED_HALF_HOUR * textScale : HALF_HOUR * zoom),
      most: Math.round(HALF_HOUR * zoom),
      room: height - 3 * MARGIN,
    },
  );
  function place(block: Block): PlacedBlock {
    const top = yAt(scale, block.from);
    const downTo = (minute: number): number => yAt(scale, minute) - top - SPACE.hair;
    const frame = {
      top,
      height: downTo(block.to),
      left: block.left * dayWidth,
      width: block.width * dayWidth - SPACE.hair,
    };
    return { ...block, frame, room: downTo(headOf(block).to) };
  }
  return {
    scale,
    dayWidth,
    columns: laid.map(({ day, blocks }) => ({ day, blocks: blocks.map(place) })),
  };
}
