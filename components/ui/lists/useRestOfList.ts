import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { SPACE } from '@/constants/sizes';

/** The last row must reach past the edge, so that a screen reader scrolls on coming to it. */
const OVERHANG = SPACE.small;

interface RestOfList {
  isNeeded: boolean;
  onScroller: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
  /** For the layout of the view that ends what is drawn first. */
  onEndOfFirst(event: LayoutChangeEvent): void;
}

/** What follows the first screenful is needed once it is scrolled, or if that leaves room. */
export function useRestOfList(hasRest: boolean): RestOfList {
  // A store, so that a list without a rest is not drawn again for nothing.
  const [need] = useState(() => createStore(() => false));
  const isNeeded = useStore(need, (needed) => needed && hasRest);
  const heights = useRef({ scroller: 0, drawn: Infinity });
  function measured(found: Partial<typeof heights.current>): void {
    const { scroller, drawn } = Object.assign(heights.current, found);
    if (scroller > 0 && drawn < scroller + OVERHANG) need.setState(true);
  }
  return {
    isNeeded,
    onScroller: {
      onLayout: ({ nativeEvent }) => measured({ scroller: nativeEvent.layout.height }),
      onScroll: () => need.setState(true),
    },
    onEndOfFirst: ({ nativeEvent: { layout } }) => measured({ drawn: layout.y + layout.height }),
  };
}
