import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Arrive } from '@/components/common/Arrive';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { LONG_TOAST_MS, TOAST_MS } from '@/constants/durations';
import { BORDER, PAGE_MAX_WIDTH, RADIUS, ROW_HEIGHT, SPACE } from '@/constants/sizes';

/** The height of a dock and the tab bar. */
const CONTROLS_HEIGHT = 132;

// Sliding in across the dock, a toast would take taps that were meant for it.
const NO_SLIDE = { type: 'timing', duration: 0 } as const;

interface ToastContent {
  text: string;
  tone?: 'plain' | 'good' | 'bad';
  undo?(): unknown;
}

let offersUndo = false;

/** Clears the bottom of the screen for a sheet or a form that opens there. */
export function hideUndoToast(): void {
  if (offersUndo) Toast.hide();
  offersUndo = false;
}

export function showToast(content: ToastContent): void {
  const { text, tone, undo } = content;
  offersUndo = undo !== undefined;
  AccessibilityInfo.announceForAccessibility(undo ? `${text}. Undo is available.` : text);
  Toast.show({
    type: 'notice',
    props: content,
    // Undo belongs by the thumb, unless the keyboard would cover it. The rest stays clear of forms.
    position: undo && !Keyboard.isVisible() ? 'bottom' : 'top',
    visibilityTime: undo || tone === 'bad' ? LONG_TOAST_MS : TOAST_MS,
  });
}

function ToastCard({ text, tone = 'plain', undo }: ToastContent): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const color = tone === 'plain' ? theme.ink : theme[tone];
  const [used] = useState(() => new WeakSet<object>());
  function undoOnce(): void {
    if (!undo || used.has(undo)) return;
    used.add(undo);
    Toast.hide();
    undo();
  }
  return (
    <Arrive from={undo ? 'below' : 'above'} style={styles.frame}>
      <View
        role={tone === 'bad' ? 'alert' : 'status'}
        style={[styles.card, { borderColor: color }]}
      >
        {tone === 'bad' ? (
          <Icon glyph={TriangleAlert} tone="bad" />
        ) : (
          <Hexagon filled color={color} />
        )}
        <Text size="label" style={styles.text}>
          {text}
        </Text>
        {/* The toast takes a finger that slips by two points for a swipe. */}
        {undo && <Button label="Undo" small cancelable={false} onPress={undoOnce} />}
      </View>
    </Arrive>
  );
}

const CONFIG: ToastConfig = {
  // A hidden toast is only moved off screen, where a screen reader would still find its Undo.
  notice: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

export function Toasts(): ReactNode {
  const { largeText } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      animationConfig={NO_SLIDE}
      topOffset={Math.max(insets.top, SPACE.medium) + SPACE.medium}
      bottomOffset={insets.bottom + CONTROLS_HEIGHT + (largeText ? SPACE.wide : 0)}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { width: '100%', maxWidth: PAGE_MAX_WIDTH, paddingHorizontal: SPACE.page },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.page,
    minHeight: ROW_HEIGHT,
    paddingLeft: SPACE.medium,
    paddingRight: SPACE.small,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    backgroundColor: theme.page,
  },
  text: { flex: 1 },
}));
