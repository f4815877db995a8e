import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Agenda } from '@/app/planner/useAgenda';
import { useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { SPACE } from '@/constants/sizes';
import { openingMinute } from '@/rules/planner/timeline';
import { type Day, eachDay, type Period } from '@/rules/time/days';
import { currentMoment } from '@/stores/clock';
import { DayColumn } from './DayColumn';
import { DropPreview } from './DropPreview';
import { HourLines } from './HourLines';
import { gutterWidth, minuteHeight } from './measures';
import { useDrag } from './useDrag';

interface TimelineProps {
  period: Period;
  agenda: Agenda;
}

/** The hours of one day, or of seven side by side. */
export function Timeline({ period, agenda }: TimelineProps): ReactNode {
  const theme = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [{ width, height }, onLayout] = useSize();
  const days = eachDay(period.from, period.to);
  const isWeek = days.length > 1;
  const gutter = gutterWidth(theme, isWeek);
  const dayWidth = (width - gutter) / days.length;
  const perMinute = minuteHeight(theme);
  const { preview, dragging, onScroll } = useDrag({
    scroller,
    period,
    dayWidth,
    perMinute,
    height,
  });

  const scrollToOpening = useEffectEvent(() => {
    const { today, local } = currentMoment();
    const now = days.includes(today) ? local : undefined;
    const minute = openingMinute([...agenda.values()].flat(), height / perMinute, now);
    scroller.current?.scrollTo({ y: minute * perMinute, animated: false });
  });
  const isMeasured = height > 0;
  const opened = useRef<Day>(undefined);
  useLayoutEffect(() => {
    // A phone runs a hidden tab's layout effects again when it returns.
    if (!isMeasured || opened.current === period.from) return;
    opened.current = period.from;
    scrollToOpening();
  }, [isMeasured, period.from]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      style={[styles.scroller, !isMeasured && styles.unplaced]}
      contentContainerStyle={styles.content}
    >
      <View>
        <HourLines brief={isWeek} />
        <View style={[styles.days, { left: gutter }]}>
          {isMeasured &&
            days.map((day) => (
              <DayColumn
                key={day}
                day={day}
                entries={agenda.get(day)}
                width={dayWidth}
                dragging={dragging}
              />
            ))}
          {preview && (
            <DropPreview entry={preview} column={days.indexOf(preview.day)} columns={days.length} />
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginTop: SPACE.tight },
  unplaced: { opacity: 0 },
  content: { paddingVertical: SPACE.large },
  days: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});
