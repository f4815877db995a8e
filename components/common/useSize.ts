import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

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
