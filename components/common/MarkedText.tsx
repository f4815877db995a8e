import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { RADIUS, SPACE } from '@/constants/sizes';
import { cutAt, type TextRange } from '@/rules/textRanges';
import { themedStyles, tint } from './theme';

/** Goes inside a `Text`, whose size it takes, and lays a tint behind some of its characters. */
export function MarkedText({
  text,
  ranges,
}: {
  text: string;
  ranges: readonly TextRange[];
}): ReactNode {
  const styles = useStyles();
  return cutAt(text, ranges).map((piece, index) =>
    index % 2 === 0 ? (
      piece
    ) : (
      <NativeText key={index} style={styles.mark}>
        {piece}
      </NativeText>
    ),
  );
}

const useStyles = themedStyles((theme) => ({
  mark: {
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS - 2,
    backgroundColor: tint(theme.ink, theme.scheme === 'dark' ? 0.36 : 0.2),
  },
}));
