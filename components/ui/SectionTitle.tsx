import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { BORDER, SPACE } from '@/constants/sizes';

export interface SectionTitleProps {
  title: string;
  /** A count, a sum or a hint at the end of the line. */
  note?: string;
  tone?: Tone;
}

/** A hairline and a small title: how sections are set apart, in place of cards. */
export const SectionTitle = memo(function SectionTitle({
  title,
  note,
  tone = 'muted',
}: SectionTitleProps): ReactNode {
  return (
    <View style={useStyles().line}>
      <Text role="heading" aria-level={2} size="secondary" tone={tone}>
        {title}
      </Text>
      {note !== undefined && (
        <Text size="secondary" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.medium,
    marginTop: SPACE.hair,
    paddingTop: SPACE.small,
    paddingBottom: SPACE.hair,
    paddingHorizontal: SPACE.tight,
    borderTopWidth: BORDER,
    borderColor: theme.rule,
  },
}));
