import { type ReactNode, useState } from 'react';
import { Keyboard, type KeyboardEvent, View, type ViewProps } from 'react-native';
import { create, createStore, useStore } from 'zustand';

const HIDDEN = Infinity;

const useKeyboardTop = create<number>(() => HIDDEN);

function moveKeyboard(top: number, event: KeyboardEvent): void {
  if (top === useKeyboardTop.getState()) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboardTop.setState(top);
}

// Only iOS tells beforehand. With its cross-fade transitions on, it may give a false top of 0.
for (const name of ['keyboardWillShow', 'keyboardDidShow'] as const)
  Keyboard.addListener(name, (event) =>
    moveKeyboard(event.endCoordinates.screenY || HIDDEN, event),
  );
for (const name of ['keyboardWillHide', 'keyboardDidHide'] as const)
  Keyboard.addListener(name, (event) => moveKeyboard(HIDDEN, event));

interface AboveKeyboardProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The empty end of the content, which the keyboard may cover. */
  inset: number;
}

/**
 * For a view that starts at the top of the window. React Native's KeyboardAvoidingView misses a
 * keyboard that was up before the view appeared.
 */
export function AboveKeyboard({ inset, style, children }: AboveKeyboardProps): ReactNode {
  // A store, so that learning the height redraws nothing while the keyboard is down.
  const [height] = useState(() => createStore(() => 0));
  const top = useKeyboardTop();
  const paddingBottom = useStore(height, (whole) => Math.max(whole - inset - top, 0));
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && height.setState(layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
