import type { ReactNode } from 'react';
import { View } from 'react-native';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text, type Tone } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { ChevronRight } from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';

interface MenuRowProps {
  icon: Glyph;
  title: string;
  detail: string;
  detailTone?: Tone;
  onPress(): void;
}

/** An outlined link to another screen, with a live line under its name. */
export const MenuRow = memoControl(function MenuRow({
  icon,
  title,
  detail,
  detailTone = 'muted',
  onPress,
}: MenuRowProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Tappable label={`${title}, ${detail}`} onPress={onPress} style={styles.row}>
      {!largeText && <Icon glyph={icon} size={28} />}
      <View style={styles.texts}>
        <Text size="large">{title}</Text>
        <Text size="secondary" tone={detailTone}>
          {detail}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} />
    </Tappable>
  );
});

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.large,
    minHeight: 78,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
  },
  texts: { flex: 1, gap: SPACE.hair },
}));
