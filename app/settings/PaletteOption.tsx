import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/components/common/theme';
import { OptionRow } from '@/components/ui/OptionRow';
import { type PaletteColors, type PaletteId, PALETTES } from '@/constants/palettes';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';

const STRIP_TONES = ['ink', 'text', 'muted', 'good', 'bad'] as const;

function SwatchStrip({ colors }: { colors: PaletteColors }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.strip, { backgroundColor: colors.page }]}>
      {STRIP_TONES.map((tone) => (
        <View
          key={tone}
          style={[styles.swatch, tone === 'ink' && styles.wide, { backgroundColor: colors[tone] }]}
        />
      ))}
    </View>
  );
}

interface PaletteOptionProps {
  palette: PaletteId;
  chosen: boolean;
  onPress(): void;
}

export function PaletteOption({ palette, ...option }: PaletteOptionProps): ReactNode {
  const styles = useStyles();
  const { name, light, dark } = PALETTES[palette];
  return (
    <OptionRow
      {...option}
      label={name}
      picture={
        <View style={styles.strips}>
          <SwatchStrip colors={light} />
          <SwatchStrip colors={dark} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((theme) => ({
  strips: {
    width: theme.largeText ? 112 : 168,
    marginVertical: SPACE.hair * 2,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.rule,
    overflow: 'hidden',
  },
  strip: { flexDirection: 'row', gap: SPACE.tight, padding: SPACE.small },
  swatch: { flex: 1, height: 22, borderRadius: RADIUS - 2 },
  wide: { flex: 3 },
}));
