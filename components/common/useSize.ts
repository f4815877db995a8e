import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { PAGE_MAX_WIDTH, SPACE } from '@/constants/sizes';

/** A view's size, zero at first. It is kept while the screen is hidden and measures as nothing. */
export function useSize(): [{ width: number; height: number }, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }
  return [{ width, height }, onLayout];
}

/** The width of a screen's content, before any safe area. It spares measuring and drawing twice. */
export function usePageWidth(): number {
  return Math.min(useWindowDimensions().width, PAGE_MAX_WIDTH) - 2 * SPACE.page;
}
