import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { swatchColor, useTheme } from '@/components/common/theme';

/** The upright stroke of a habit's colour beside its name. */
export function ColorMark({ color }: { color: string }): ReactNode {
  return <View style={[styles.mark, { backgroundColor: swatchColor(useTheme(), color) }]} />;
}

const styles = StyleSheet.create({ mark: { width: 4, height: 34, borderRadius: 2 } });
