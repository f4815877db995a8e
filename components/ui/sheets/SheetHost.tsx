import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, tint } from '@/components/common/theme';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { SPACE } from '@/constants/sizes';
import { useOpenSheets } from './openSheet';

function dismissAll(): void {
  for (const sheet of useOpenSheets.getState().sheets) sheet.dismiss();
}

/** Sheets are plain views and not native modals, which would hide toasts and escape the app lock. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheets = useOpenSheets((state) => state.sheets);
  const top = sheets.at(-1);

  useEffect(() => dismissAll, []);
  useHardwareBack(top?.dismiss);

  return (
    <>
      <View aria-hidden={top !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          aria-hidden={sheet !== top}
          onAccessibilityEscape={sheet.dismiss}
          style={[StyleSheet.absoluteFill, styles.veil]}
        >
          <AboveKeyboard inset={insets.bottom} style={styles.app}>
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={sheet.dismiss}
              style={[styles.app, { minHeight: insets.top + SPACE.wide }]}
            />
            {sheet.content}
          </AboveKeyboard>
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  app: { flex: 1 },
  veil: { backgroundColor: tint(theme.page, 0.82) },
}));
