import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { themedStyles } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

interface ImagePreviewProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function ImagePreview({ uri, label, onError }: ImagePreviewProps): ReactNode {
  const styles = useStyles();
  const centre = useSharedValue({ x: 0, y: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function show(zoom: number, x: number, y: number): void {
    'worklet';
    const [roomX, roomY] = [centre.get().x * (zoom - 1), centre.get().y * (zoom - 1)];
    view.set({ zoom, x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY) });
  }

  function zoomAt(wanted: number, pointX: number, pointY: number): void {
    'worklet';
    const { zoom, x, y } = view.get();
    const next = clamp(wanted, 1, MAX_ZOOM);
    const [fromX, fromY] = [pointX - centre.get().x, pointY - centre.get().y];
    show(next, fromX - ((fromX - x) * next) / zoom, fromY - ((fromY - y) * next) / zoom);
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomAt(view.get().zoom * scaleChange, focalX, focalY),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = view.get();
      show(zoom, x + changeX, y + changeY);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SPACE.wide)
      .onStart(({ x, y }) => zoomAt(view.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y)),
  );
  const placed = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom / 2 }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          centre.set({ x: layout.width / 2, y: layout.height / 2 })
        }
        style={styles.frame}
      >
        <Animated.View style={[styles.doubled, placed]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    flex: 1,
    marginBottom: SPACE.small,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  // An image is decoded at the size of its view. Twice the frame keeps small print sharp in a zoom.
  doubled: { position: 'absolute', top: '-50%', left: '-50%', width: '200%', height: '200%' },
}));
