import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShieldedPress } from '@/components/common/TapShield';
import { themedStyles, tint } from '@/components/common/theme';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { TakesToasts, ToastSlot } from '@/components/ui/Toasts';
import { PAGE_MAX_WIDTH, SPACE } from '@/constants/sizes';
import { dismissAllSheets, useOpenSheets } from './openSheet';

const MIST = '#2C2C36';

function AboveSheet({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  const minHeight = useSafeAreaInsets().top + SPACE.wide;
  const press = useShieldedPress('Close', { onPress });
  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        {...press}
        style={[styles.app, { minHeight }]}
      />
      <View style={styles.toast}>
        <ToastSlot />
      </View>
    </>
  );
}

/** Sheets are plain views and not native modals, which would hide toasts and escape the app lock. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheets = useOpenSheets((state) => state.sheets);
  const top = sheets.at(-1);

  useEffect(() => dismissAllSheets, []);
  useHardwareBack(top?.dismiss);

  return (
    <>
      <View aria-hidden={top !== undefined} collapsable={false} style={styles.app}>
        <TakesToasts value={!top}>{children}</TakesToasts>
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          aria-hidden={sheet !== top}
          onAccessibilityEscape={sheet.dismiss}
          style={[StyleSheet.absoluteFill, styles.veil]}
        >
          <AboveKeyboard inset={insets.bottom} style={styles.app}>
            <TakesToasts value={sheet === top}>
              <AboveSheet onPress={sheet.dismiss} />
            </TakesToasts>
            {sheet.content}
          </AboveKeyboard>
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  app: { flex: 1 },
  toast: {
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
  },
  // A dark page cannot be darkened enough to set a sheet off, so it is misted over instead.
  veil: { backgroundColor: theme.scheme === 'dark' ? tint(MIST, 0.86) : tint(theme.ink, 0.55) },
}));
