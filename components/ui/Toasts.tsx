import { createContext, memo, type ReactNode, useContext, useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { Arrive } from '@/components/common/Arrive';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { TriangleAlert } from '@/components/icons/glyphs';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { LONG_TOAST_MS, TOAST_MS } from '@/constants/durations';
import { BORDER, RADIUS, ROW_HEIGHT, SPACE } from '@/constants/sizes';

/** Beyond 80 characters a toast loses its middle, which is the end of a long title. */
const OVERLONG = /^(?=[^]{81})([^]{32})[^]{16,}?\s([^]{1,36})$/u;

// Sliding in across the dock, a toast would take taps that were meant for it.
const NO_SLIDE = { type: 'timing', duration: 0 } as const;

interface ToastContent {
  text: string;
  tone?: 'plain' | 'good' | 'bad';
  undo?(): unknown;
}

type ShownToast = ToastContent & { until: number };

const useShownToast = create<{ toast?: ShownToast }>(() => ({}));

/** Of the last toast since the screen or the sheet came to the front. */
const useToastHeight = create(() => 0);

/** True for the screen or the sheet in front, and never for the lock. */
export const TakesToasts = createContext(false);

function hideToast(): void {
  useShownToast.setState({ toast: undefined });
}

export function hideUndoToast(): void {
  if (useShownToast.getState().toast?.undo) hideToast();
}

export function showToast(content: ToastContent): void {
  const { text, tone, undo } = content;
  AccessibilityInfo.announceForAccessibility(undo ? `${text}. Undo is available.` : text);
  const until = performance.now() + (undo || tone === 'bad' ? LONG_TOAST_MS : TOAST_MS);
  useShownToast.setState({ toast: { ...content, until } });
}

type ToastCardProps = ToastContent & Pick<ViewProps, 'onLayout'>;

function ToastCard({ text, tone = 'plain', undo, onLayout }: ToastCardProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const color = tone === 'plain' ? theme.ink : theme[tone];
  const isError = tone === 'bad';
  function takeBack(): void {
    hideToast();
    undo?.();
  }
  return (
    <Arrive from="below" onLayout={onLayout} style={styles.frame}>
      <View role={isError ? 'alert' : 'status'} style={[styles.card, { borderColor: color }]}>
        {isError && !theme.largeText && <Icon glyph={TriangleAlert} tone="bad" />}
        {!isError && !theme.largeText && <Hexagon filled color={color} />}
        <Text size="label" numberOfLines={isError ? undefined : 3} style={styles.text}>
          {isError ? text : text.replace(OVERLONG, '$1… $2')}
        </Text>
        {/* The toast takes a finger that slips by two points for a swipe. */}
        {undo && <Button label="Undo" small cancelable={false} onPress={takeBack} />}
      </View>
    </Arrive>
  );
}

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastCardProps)} />,
};

function SlotInFront(): ReactNode {
  const { toast } = useShownToast();
  const height = useToastHeight();
  useLayoutEffect(() => () => useToastHeight.setState(0), []);

  useEffect(() => {
    if (!toast) return;
    const props: ToastCardProps = {
      ...toast,
      onLayout: ({ nativeEvent }) => useToastHeight.setState(nativeEvent.layout.height),
    };
    Toast.show({ props, visibilityTime: Math.max(toast.until - performance.now(), 0) });
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={{ height }}>
      <Toast
        type="notice"
        config={CONFIG}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={NO_SLIDE}
        onHide={hideToast}
      />
    </View>
  );
}

/** A toast has room of its own, so it covers nothing. It follows the user from screen to screen. */
export const ToastSlot = memo(function ToastSlot(): ReactNode {
  return useContext(TakesToasts) && <SlotInFront />;
});

/** Follows rows that sit at the bottom, which would otherwise drop from under a finger when a toast goes. */
export const RoomLeftByToast = memo(function RoomLeftByToast(): ReactNode {
  const inFront = useContext(TakesToasts);
  const { toast } = useShownToast();
  const height = useToastHeight();
  return inFront && !toast && height > 0 && <View style={{ height: height - SPACE.tight }} />;
});

const useStyles = themedStyles((theme) => ({
  frame: { width: '100%', paddingTop: SPACE.tight, paddingBottom: SPACE.small },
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
