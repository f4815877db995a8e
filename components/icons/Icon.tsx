import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';

/** One deep import from `lucide-react-native/icons/`. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** For a record's own colour; overrides `tone`. */
  color?: string;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  tone = 'text',
  color,
}: IconProps): ReactNode {
  const theme = useTheme();
  return <Drawing size={size} color={color ?? theme[tone]} strokeWidth={1.5} style={styles.icon} />;
});

// A phone's defaults, which a browser gives to views but not to drawings.
const styles = StyleSheet.create({ icon: { position: 'relative', flexShrink: 0 } });
