import { type ReactNode, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { useTheme } from '@/components/common/theme';
import { useSteady } from '@/components/common/useSteady';
import { openingY } from '@/rules/planner/hourScale';
import type { PlannerDay } from '@/rules/planner/plannerDays';
import { minuteOfDay } from '@/rules/planner/timeline';
import { dayOf } from '@/rules/time/localTime';
import { currentMoment } from '@/stores/clock';
import { DayColumn } from './DayColumn';
import { DropPreview } from './DropPreview';
import { HourLines } from './HourLines';
import { gutterWidth, layOutTimeline, MARGIN, reachesInto, type TimelineLayout } from './measures';
import { OutOfView, stripHeight, type Viewport } from './OutOfView';
import { useDrag } from './useDrag';

const SLACK = 2 * MARGIN;

/** Today opens near the present hour. A week has six other days, so it opens on its plans. */
function openingOf({ scale, columns }: TimelineLayout, height: number): number {
  const { calendarDay, local } = currentMoment();
  const starts = columns.flatMap(({ day, blocks }) =>
    blocks.filter(({ entries }) => dayOf(entries[0].start) === day).map(({ from }) => from),
  );
  const isToday = columns.every(({ day }) => day === calendarDay);
  const y = openingY(scale, starts, height, isToday ? minuteOfDay(local) : undefined);
  return Math.max(0, Math.min(y, scale.at(-1)! + 2 * MARGIN - height));
}

function showsABlock({ columns }: TimelineLayout, seen: { top: number; height: number }): boolean {
  const top = seen.top - MARGIN;
  return columns.some(({ blocks }) =>
    blocks.some((block) => reachesInto(block, top, top + seen.height)),
  );
}

interface TimelineProps {
  days: PlannerDay[];
  width: number;
  /** Roughly. */
  height: number;
}

/** The hours of one day, or of seven side by side. */
export function Timeline({ days, width, height }: TimelineProps): ReactNode {
  const theme = useTheme();
  const scroller = useRef<ScrollView>(null);
  const layout = useSteady(
    useMemo(() => layOutTimeline(days, width, height, theme), [days, width, height, theme]),
  );
  const { scale, columns, dayWidth } = layout;
  const gutter = gutterWidth(theme, days.length > 1);
  const [offset] = useState(() => ({ x: 0, y: openingOf(layout, height) }));
  // Scrolling changes only this, so that it redraws no hours.
  const [viewport] = useState<Viewport>(() =>
    createStore(() => ({ top: offset.y, height: height - 2 * stripHeight(theme) })),
  );
  const { gesture, held } = useDrag(layout, scroller, viewport);

  const { day } = columns[0]!;
  const isEmpty = columns.every(({ blocks }) => blocks.length === 0);
  const [opening, setOpening] = useState({ day, isEmpty, y: offset.y });
  if (opening.day !== day) setOpening({ day, isEmpty, y: openingOf(layout, height) });
  else if (opening.isEmpty && !isEmpty) {
    // A page must not go on looking empty once it has its first plan.
    const seen = viewport.getState();
    setOpening({
      day,
      isEmpty,
      y: showsABlock(layout, seen) ? seen.top : openingOf(layout, height),
    });
  }
  useLayoutEffect(() => {
    viewport.setState({ top: opening.y });
    scroller.current?.scrollTo({ y: opening.y, animated: false });
  }, [opening, viewport]);

  // A page is drawn whole only once more than its opening has come into view.
  const [scrolledFrom, setScrolledFrom] = useState<typeof opening>();
  const isScrolled = scrolledFrom === opening;
  const slack = isScrolled ? Infinity : SLACK;
  const drawn = { top: opening.y - slack, bottom: opening.y + height + slack };
  function see(change: Partial<ReturnType<Viewport['getState']>>): void {
    viewport.setState(change);
    const seen = viewport.getState();
    if (Math.abs(seen.top - opening.y) > SLACK / 2 || seen.top + seen.height > drawn.bottom)
      setScrolledFrom(opening);
  }

  const edges = { columns, gutter, viewport, opensAt: isScrolled ? undefined : opening.y };
  return (
    <View style={styles.frame}>
      <OutOfView side="above" {...edges} />
      <ScrollView
        ref={scroller}
        contentOffset={offset}
        onLayout={({ nativeEvent }) => see({ height: nativeEvent.layout.height })}
        onScroll={({ nativeEvent }) => see({ top: nativeEvent.contentOffset.y })}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <View>
          <HourLines scale={scale} brief={days.length > 1} {...drawn} />
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={[styles.days, { left: gutter }]}>
              {columns.map((column, index) => (
                <DayColumn key={index} {...column} scale={scale} width={dayWidth} {...drawn} />
              ))}
              <DropPreview held={held} layout={layout} />
            </View>
          </GestureDetector>
        </View>
      </ScrollView>
      <OutOfView side="below" {...edges} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingVertical: MARGIN },
  days: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});
