import { type RefObject, useEffect, useLayoutEffect, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { createStore, type StoreApi } from 'zustand';
import { describeWhen } from '@/app/agenda/describeEntry';
import { chooseScope } from '@/app/planner/chooseScope';
import { type Format, useFormat } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import {
  canDrag,
  canResize,
  draggedEntry,
  droppedDraft,
  type Edge,
  resizedDraft,
  resizedEntry,
} from '@/rules/planner/drag';
import { minuteAt, yAt } from '@/rules/planner/hourScale';
import { editScopes, openOccurrence } from '@/rules/planner/scope';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { currentRegion } from '@/stores/clock';
import { notify } from '@/stores/notices';
import { editItem, moveReminder } from '@/stores/planner';
import { ports } from '@/stores/ports';
import { currentRecords } from '@/stores/records';
import type { PlacedBlock, TimelineLayout } from './measures';
import type { Viewport } from './OutOfView';

export const HOLD_MS = 400;
/** A block held this near its top or its bottom is resized, as long as half of it is left to move by. */
const GRIP = 14;
/** A finger held this near the top or the bottom scrolls the hours. */
const SCROLL_ZONE = 56;
const SCROLL_STEP = 10;
const SCROLL_EVERY_MS = 32;

/** The held entry, where it would land. */
export type Held = StoreApi<{ landing?: AgendaEntry }>;

interface Hold {
  block: PlacedBlock;
  /** Without one, the whole block moves. */
  edge?: Edge;
  /** Where the finger came down, from the top of the day. */
  y: number;
  scrolledAtLift: number;
  dx: number;
  dy: number;
}

function edgeAt(
  { entries: [entry], frame: { top, height } }: PlacedBlock,
  y: number,
): Edge | undefined {
  const edge = y < top + height / 2 ? 'start' : 'end';
  const distance = edge === 'start' ? y - top : top + height - y;
  return distance <= Math.min(GRIP, height / 4) && canResize(entry, edge) ? edge : undefined;
}

function hasSameTimes(a: AgendaEntry, b?: AgendaEntry): boolean {
  return a.start === b?.start && a.end === b.end;
}

/** Saves a drag, asking first how much of a repeating item it is meant for. */
async function drop(landing: AgendaEntry, resized: boolean, format: Format): Promise<void> {
  const {
    occurrence: { source, id, slot },
    title,
    start,
  } = landing;
  const undoText = resized
    ? `${title} is now ${describeWhen(landing, format)}`
    : `${title} moved to ${format.day(dayOf(start))}, ${format.clock(clockOf(start))}`;
  if (source === 'reminder') {
    await moveReminder(id, start, undoText);
    return;
  }
  const item = currentRecords().plannerItems.get(id);
  if (!item) return;
  const opened = openOccurrence(currentRecords(), item, slot);
  const { zone } = currentRegion();
  const draft = resized ? resizedDraft(opened, landing, zone) : droppedDraft(opened, start, zone);
  const scope = await chooseScope(resized ? 'Change' : 'Move', opened, editScopes(opened, draft));
  if (scope) await editItem({ id, slot, scope }, draft, undoText);
}

/** The one gesture of a timeline. It finds the held block by where the finger is. */
class Drag {
  readonly held: Held = createStore(() => ({}));
  readonly gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(this.lift.bind(this))
    .onUpdate(this.move.bind(this))
    .onEnd(this.release.bind(this));
  private hold?: Hold;
  private timer?: ReturnType<typeof setInterval>;

  constructor(
    private layout: TimelineLayout,
    private format: Format,
    private readonly scroller: RefObject<ScrollView | null>,
    private readonly viewport: Viewport,
  ) {}

  update(layout: TimelineLayout, format: Format): void {
    this.layout = layout;
    this.format = format;
  }

  stop(): void {
    clearInterval(this.timer);
    this.hold = undefined;
  }

  private lift({ x, y }: { x: number; y: number }): void {
    const { columns, dayWidth } = this.layout;
    const block = columns[Math.floor(x / dayWidth)]?.blocks.findLast(
      ({ frame: { top, left, width, height } }) =>
        y >= top && y <= top + height && x % dayWidth >= left && x % dayWidth <= left + width,
    );
    if (!block) return;
    if (block.entries.length > 1 || !canDrag(block.entries[0]))
      return notify({ text: 'This cannot be dragged. Tap it to change its time.' });
    this.hold = {
      block,
      edge: edgeAt(block, y),
      y,
      scrolledAtLift: this.viewport.getState().top,
      dx: 0,
      dy: 0,
    };
    this.timer = setInterval(() => this.scrollAtEdge(), SCROLL_EVERY_MS);
    ports().system.tap();
    this.follow();
  }

  private move({
    translationX,
    translationY,
  }: {
    translationX: number;
    translationY: number;
  }): void {
    this.hold &&= { ...this.hold, dx: translationX, dy: translationY };
    this.follow();
  }

  private async release(_: unknown, dropped: boolean): Promise<void> {
    this.follow();
    const [hold, { landing }] = [this.hold, this.held.getState()];
    this.stop();
    if (dropped && hold && landing && !hasSameTimes(landing, hold.block.entries[0]))
      await drop(landing, !!hold.edge, this.format);
    this.held.setState({ landing: undefined });
  }

  private follow(): void {
    if (!this.hold) return;
    const { block, edge, dx, dy, scrolledAtLift } = this.hold;
    const { scale, columns, dayWidth } = this.layout;
    const from = edge === 'end' ? block.to : block.from;
    const distance = dy + this.viewport.getState().top - scrolledAtLift;
    const minutes = minuteAt(scale, yAt(scale, from) + distance) - from;
    const period = { from: columns[0]!.day, to: columns.at(-1)!.day };
    const landing = edge
      ? resizedEntry(block.entries[0], edge, minutes)
      : draggedEntry(block.entries[0], { days: dx / dayWidth, minutes }, period);
    if (!hasSameTimes(landing, this.held.getState().landing)) this.held.setState({ landing });
  }

  private scrollAtEdge(): void {
    if (!this.hold) return;
    const { y, dy, scrolledAtLift } = this.hold;
    const { top, height } = this.viewport.getState();
    const finger = y + dy - scrolledAtLift;
    const atEdge = dy < 0 ? finger < SCROLL_ZONE / 2 : finger > height - SCROLL_ZONE;
    // A press that begins at an edge is not yet a wish to scroll.
    if (atEdge && Math.abs(dy) > SCROLL_STEP)
      this.scroller.current?.scrollTo({ y: top + Math.sign(dy) * SCROLL_STEP, animated: false });
    this.follow();
  }
}

/** Moves and resizes a timeline's blocks, and redraws nothing but the preview while it does. */
export function useDrag(
  layout: TimelineLayout,
  scroller: RefObject<ScrollView | null>,
  viewport: Viewport,
): Pick<Drag, 'gesture' | 'held'> {
  const format = useFormat();
  const [drag] = useState(() => new Drag(layout, format, scroller, viewport));
  useLayoutEffect(() => drag.update(layout, format), [drag, layout, format]);
  useEffect(() => () => drag.stop(), [drag]);
  return drag;
}
