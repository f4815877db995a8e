import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FADE_MS } from '@/constants/durations';
import type { CalendarView } from '@/rules/planner/periods';
import { turnPage } from '@/stores/viewState/planner';

const SWIPE_DISTANCE = 28;
const SCROLL_DISTANCE = 20;
/** The page follows the finger by this share of its travel. */
const GIVE = 0.3;

export function SwipeToPage({
  view,
  children,
}: {
  view: CalendarView;
  children: ReactNode;
}): ReactNode {
  const pull = useSharedValue(0);
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateX: pull.get() }] }));
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onUpdate(({ translationX }) => pull.set(translationX * GIVE))
        .onEnd(({ translationX }, finished) => {
          pull.set(withTiming(0, { duration: FADE_MS }));
          if (finished && Math.abs(translationX) > SWIPE_DISTANCE / 2)
            scheduleOnRN(turnPage, view, translationX < 0 ? 1 : -1);
        }),
    [pull, view],
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.page, pulled]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, page: { flex: 1 } });
