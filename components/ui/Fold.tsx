import type { ReactNode } from 'react';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { ChevronDown, ChevronUp } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { BORDER, SPACE, TOUCH_TARGET } from '@/constants/sizes';

interface FoldProps {
  title: string;
  /** How many rows it hides: 4, or "4 routines". */
  count: number | string;
  open: boolean;
  /** Holds the rest of the section above it, so it has no hairline. */
  continues?: boolean;
  onChange(open: boolean): void;
}

/** The title of a section that opens and closes. The list draws the rows. */
export const Fold = memoControl(function Fold({
  title,
  count,
  open,
  continues,
  onChange,
}: FoldProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      label={`${title}, ${count}`}
      aria-expanded={open}
      onPress={() => onChange(!open)}
      style={[styles.fold, !continues && styles.apart]}
    >
      <Text size="secondary" tone="muted" style={styles.title}>
        {title}
      </Text>
      <Text size="secondary" tone="muted" style={styles.count}>
        {count}
      </Text>
      <Icon glyph={open ? ChevronUp : ChevronDown} tone="muted" size={18} />
    </Tappable>
  );
});

const useStyles = themedStyles((theme) => ({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.tight,
  },
  apart: { marginTop: SPACE.hair, borderTopWidth: BORDER, borderColor: theme.rule },
  title: { flex: 1 },
  count: { flexShrink: 0, maxWidth: '38%' },
}));
