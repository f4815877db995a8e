import { NavigationContext } from '@react-navigation/native';
import {
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  StyleSheet,
  View,
} from 'react-native';
import { create } from 'zustand';
import { useOpenSheets } from '@/components/ui/sheets/openSheet';
import { DOUBLE_TAP_MS } from '@/constants/durations';

type Frame = Pick<DOMRect, 'left' | 'top' | 'width' | 'height'>;

interface Tap {
  control: RefObject<View | null>;
  frame: Frame;
  /** Acts only if the control is still the same one, in the same place and in front. */
  repeat(event: GestureResponderEvent): void;
}

const useLastTap = create<{ tap?: Tap; recent: boolean }>(() => ({ recent: false }));

function holdsMiddleOf({ left, top, width, height }: Frame, other: Frame): boolean {
  const [x, y] = [other.left + other.width / 2, other.top + other.height / 2];
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

type PressHandlers = Pick<PressableProps, 'onPress' | 'onPressIn'>;

/** Props for a `Pressable`, so that a double tap on it reaches nothing that takes its place. */
export function useShieldedPress(
  label: string,
  { onPress, onPressIn }: PressHandlers,
): PressHandlers & { ref: RefObject<View | null> } {
  const navigation = useContext(NavigationContext);
  const control = useRef<View>(null);
  const touched = useRef<Frame>(undefined);
  const latest = useRef({ label, onPress });
  useLayoutEffect(() => {
    latest.current = { label, onPress };
  });

  function act(event: GestureResponderEvent, frame?: Frame): void {
    const { sheets } = useOpenSheets.getState();
    function repeat(next: GestureResponderEvent): void {
      const now = control.current?.getBoundingClientRect();
      const inFront =
        navigation?.isFocused() !== false && useOpenSheets.getState().sheets === sheets;
      if (now && frame && inFront && latest.current.label === label && holdsMiddleOf(now, frame))
        act(next, now);
    }
    // A screen reader presses without touching anything.
    if (frame) useLastTap.setState({ tap: { control, frame, repeat }, recent: true });
    latest.current.onPress?.(event);
  }

  return {
    ref: control,
    onPressIn(event) {
      touched.current = control.current?.getBoundingClientRect();
      onPressIn?.(event);
    },
    onPress(event) {
      const { tap, recent } = useLastTap.getState();
      const frame = touched.current;
      // On a busy phone, the second tap can land before the shield has been drawn.
      if (recent && frame && tap?.control === control && holdsMiddleOf(tap.frame, frame))
        tap.repeat(event);
      else act(event, frame);
    },
  };
}

/** It stays when its time is up, so that a tap which began on it is not lost. */
function LastSpot(): ReactNode {
  const { tap, recent } = useLastTap();
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useLastTap.setState({ recent: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  const { left, top, width, height } = tap.frame;
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={tap.repeat}
      style={({ pressed }) => [
        styles.shield,
        { left, top, width, height, pointerEvents: recent || pressed ? 'auto' : 'none' },
      ]}
    />
  );
}

/** Lies over the whole app, and for a moment takes the taps on the spot that was last pressed. */
export function TapShield(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <LastSpot />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute' },
});
