import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Hexagon } from '@/components/icons/Hexagon';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { SPACE } from '@/constants/sizes';

export interface HeadlineProps {
  icon: Glyph;
  title: string;
  text: string;
  /** Drawn as a problem, and announced. */
  alarming?: boolean;
  children?: ReactNode;
}

/** Fills the room above a screen's choices, and scrolls with them. */
export function Headline({ icon, title, text, alarming, children }: HeadlineProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const tone = alarming ? 'bad' : 'ink';
  useAnnouncement(alarming ? `${title}. ${text}` : null);
  return (
    <View role={alarming ? 'alert' : undefined} style={styles.headline}>
      {!theme.largeText && (
        <Hexagon size={104} color={theme[tone]}>
          <Icon glyph={icon} tone={tone} size={40} />
        </Hexagon>
      )}
      <View style={styles.words}>
        <Text size="large" strong centered>
          {title}
        </Text>
        <Text size="label" tone={alarming ? 'text' : 'muted'} centered>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  headline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.large + SPACE.tight,
    paddingHorizontal: SPACE.tight,
    paddingVertical: SPACE.large,
  },
  words: { gap: SPACE.small, width: '100%', maxWidth: 300 * theme.textScale },
}));
