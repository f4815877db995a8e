import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { chooseScope } from '@/app/planner/chooseScope';
import type { Format } from '@/components/common/format';
import { useFormat } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { draggedEntry, droppedDraft } from '@/rules/planner/drag';
import { editScopes, openOccurrence } from '@/rules/planner/scope';
import type { Period } from '@/rules/time/days';
import { clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { currentRegion } from '@/stores/clock';
import { editItem, moveReminder } from '@/stores/planner';
import { ports } from '@/stores/ports';
import { currentRecords } from '@/stores/records';

/** A finger held this near the top or the bottom scrolls the hours. */
const EDGE = 56;
const SCROLL_STEP = 10;
const SCROLL_EVERY_MS = 32;

export interface Dragging {
  /** `y` is where the finger is, from the top of the day. */
  lift(entry: AgendaEntry, y: number): void;
  move(dx: number, dy: number): void;
  release(dropped: boolean): void;
}

interface Hold {
  entry: AgendaEntry;
  y: number;
  scrolledAtLift: number;
  dx: number;
  dy: number;
}

interface DragArea {
  scroller: RefObject<ScrollView | null>;
  period: Period;
  dayWidth: number;
  perMinute: number;
  height: number;
}

interface Drag {
  /** The held entry, where it would land. */
  preview: AgendaEntry | null;
  dragging: Dragging;
  onScroll(y: number): void;
}

/** Saves a drag, asking first how much of a repeating item to move. */
async function dropEntry(entry: AgendaEntry, start: LocalTime, format: Format): Promise<void> {
  if (start === entry.start) return;
  const { source, id, slot } = entry.occurrence;
  const undoText = `Moved to ${format.day(dayOf(start))}, ${format.clock(clockOf(start))}`;
  if (source === 'reminder') {
    await moveReminder(id, start, undoText);
    return;
  }
  const item = currentRecords().plannerItems.get(id);
  if (!item) return;
  const opened = openOccurrence(currentRecords(), item, slot);
  const draft = droppedDraft(opened, start, currentRegion().zone);
  const scope = await chooseScope('Move', opened, editScopes(opened, draft));
  if (scope) await editItem({ id, slot, scope }, draft, undoText);
}

export function useDrag({ scroller, period, dayWidth, perMinute, height }: DragArea): Drag {
  const format = useFormat();
  const [preview, setPreview] = useState<AgendaEntry | null>(null);
  const hold = useRef<Hold | null>(null);
  const scrolled = useRef(0);

  const handlers = useMemo((): Omit<Drag, 'preview'> => {
    function landing({ entry, dx, dy, scrolledAtLift }: Hold): AgendaEntry {
      const minutes = (dy + scrolled.current - scrolledAtLift) / perMinute;
      return draggedEntry(entry, { days: dx / dayWidth, minutes }, period);
    }
    function follow(): void {
      if (!hold.current) return;
      const next = landing(hold.current);
      setPreview((shown) => (shown?.start === next.start ? shown : next));
    }
    return {
      onScroll(y) {
        scrolled.current = y;
        follow();
      },
      dragging: {
        lift(entry, y) {
          hold.current = { entry, y, scrolledAtLift: scrolled.current, dx: 0, dy: 0 };
          ports().system.tap();
          follow();
        },
        move(dx, dy) {
          hold.current &&= { ...hold.current, dx, dy };
          follow();
        },
        async release(dropped) {
          const held = hold.current;
          hold.current = null;
          if (held && dropped) await dropEntry(held.entry, landing(held).start, format);
          setPreview(null);
        },
      },
    };
  }, [period, dayWidth, perMinute, format]);

  const isDragging = preview !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => {
      if (!hold.current) return;
      const { y, dy, scrolledAtLift } = hold.current;
      const finger = y + dy - scrolledAtLift;
      const atEdge = dy < 0 ? finger < EDGE / 2 : finger > height - EDGE;
      // A press that begins at an edge is not yet a wish to scroll.
      if (atEdge && Math.abs(dy) > SCROLL_STEP)
        scroller.current?.scrollTo({
          y: scrolled.current + Math.sign(dy) * SCROLL_STEP,
          animated: false,
        });
    }, SCROLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [isDragging, height, scroller]);

  return { preview, ...handlers };
}
