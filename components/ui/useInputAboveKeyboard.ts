import { type RefObject, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';
import { SPACE } from '@/constants/sizes';

function revealInput(scroller: ScrollView): void {
  const area = scroller.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !area?.contains(input)) return;
  const [inner, outer] = [input.getBoundingClientRect(), area.getBoundingClientRect()];
  // An input taller than the area keeps its top in view.
  const distance = Math.min(inner.bottom + SPACE.small - outer.bottom, inner.top - outer.top);
  if (distance > 0) scroller.scrollTo({ y: area.scrollTop + distance });
}

/** The keyboard shortens a scrolling area, and iOS leaves the focused input below its new end. */
export function useInputAboveKeyboard(scroller: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (scroller.current) revealInput(scroller.current);
    });
    return () => listener.remove();
  }, [scroller]);
}
