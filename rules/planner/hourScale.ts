import { DAY_MINUTES } from '@/constants/durations';
import { SLOT_MINUTES, type Span } from './timeline';

const SLOTS = DAY_MINUTES / SLOT_MINUTES;
const USUAL_FIRST_MINUTE = 8 * 60;

/** Where each half hour begins on a timeline, and last where the day ends. */
export type HourScale = number[];

interface Heights {
  /** The least that a block needs to be read and tapped. */
  block: number;
  /** The least and the most for a half hour that no block stretches. */
  least: number;
  most: number;
  /** What the hours in use should fit into. */
  room: number;
}

/** Stretches the half hours that hold something short, and squeezes the rest until the day fits. */
export function fitHours(spans: Span[], { block, least, most, room }: Heights): HourScale {
  const needs = new Array<number>(SLOTS).fill(0);
  for (const { from, to } of spans)
    for (let slot = Math.floor(from / SLOT_MINUTES); slot * SLOT_MINUTES < to; slot++)
      needs[slot] = Math.max(needs[slot]!, Math.ceil((block * SLOT_MINUTES) / (to - from)));
  const inUse = needs.slice(needs.findIndex(Boolean), needs.findLastIndex(Boolean) + 1);
  const heightWith = (free: number): number =>
    inUse.reduce((sum, need) => sum + Math.max(need, free), 0);
  let free = most;
  while (free > least && heightWith(free) > room) free--;
  const scale = [0];
  for (const need of needs) scale.push(scale.at(-1)! + Math.max(need, free));
  return scale;
}

export function yAt(scale: HourScale, minute: number): number {
  const slot = Math.min(Math.floor(minute / SLOT_MINUTES), SLOTS - 1);
  return scale[slot]! + (scale[slot + 1]! - scale[slot]!) * (minute / SLOT_MINUTES - slot);
}

/** It runs on past both ends of the day. */
export function minuteAt(scale: HourScale, y: number): number {
  const slot = Math.min(
    Math.max(
      scale.findLastIndex((top) => top <= y),
      0,
    ),
    SLOTS - 1,
  );
  return (slot + (y - scale[slot]!) / (scale[slot + 1]! - scale[slot]!)) * SLOT_MINUTES;
}

/** Where a timeline opens: at its first start, or near `now`, but never below all that is planned. */
export function openingY(scale: HourScale, starts: number[], room: number, now?: number): number {
  const first = starts.length > 0 ? Math.min(...starts) : USUAL_FIRST_MINUTE;
  const top = yAt(scale, first - (first % 60));
  if (now === undefined) return top;
  const line = yAt(scale, now);
  const nearNow = Math.max(0, line - room / 3, Math.min(top, line - room / 6));
  if (starts.length === 0) return nearNow;
  return Math.min(nearNow, Math.max(top, yAt(scale, Math.max(...starts)) - room / 3));
}
