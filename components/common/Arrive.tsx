import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { FADE_MS } from '@/constants/durations';

function fadeFrom(translateY: number): ReturnType<typeof css.keyframes> {
  return css.keyframes({
    // From nothing, the first frame would be spent on showing nothing.
    from: { opacity: 0.3, transform: [{ translateY }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  });
}

const motions = css.create({
  above: { animationName: fadeFrom(-8), animationDuration: FADE_MS },
  below: { animationName: fadeFrom(8), animationDuration: FADE_MS },
});

/** Fades in: content from above, controls from below. */
export function Arrive({
  from,
  style,
  ...props
}: ViewProps & { from: keyof typeof motions }): ReactNode {
  return <Animated.View style={[style, !useReducedMotion() && motions[from]]} {...props} />;
}
