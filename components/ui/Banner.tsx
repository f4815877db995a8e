import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { tint, useTheme } from '@/components/common/theme';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';

interface BannerProps {
  icon: Glyph;
  text: string;
  /** A muted banner is quiet: a screen reader does not announce it. */
  tone?: 'warning' | 'bad' | 'muted';
  /** Small buttons. */
  children?: ReactNode;
}

export function Banner({ icon, text, tone = 'warning', children }: BannerProps): ReactNode {
  const theme = useTheme();
  const quiet = tone === 'muted';
  useAnnouncement(quiet ? null : text);
  return (
    <View
      role={quiet ? undefined : 'alert'}
      style={[
        styles.banner,
        { borderColor: quiet ? theme.rule : theme[tone], backgroundColor: tint(theme[tone], 0.06) },
      ]}
    >
      <View style={[styles.message, theme.largeText && styles.wholeLine]}>
        {!theme.largeText && <Icon glyph={icon} tone={tone} />}
        <Text size="secondary" style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: SPACE.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.small,
    padding: SPACE.small,
    paddingLeft: SPACE.medium,
    borderRadius: RADIUS,
    borderWidth: BORDER,
  },
  message: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.page,
  },
  wholeLine: { flexBasis: 'auto', width: '100%' },
  text: { flex: 1 },
});
