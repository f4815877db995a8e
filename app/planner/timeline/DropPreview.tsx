import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeWhen } from '@/app/agenda/describeEntry';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { SLOT_MINUTES, spanOf } from '@/rules/planner/timeline';
import { minuteHeight } from './measures';

interface DropPreviewProps {
  entry: AgendaEntry;
  column: number;
  columns: number;
}

/** A held entry where it would land, with its new time clear of the finger. */
export function DropPreview({ entry, column, columns }: DropPreviewProps): ReactNode {
  const styles = useStyles();
  const perMinute = minuteHeight(useTheme());
  const { from, to } = spanOf(entry);
  const share = (count: number): `${number}%` => `${(100 * count) / columns}%`;
  return (
    <View style={[styles.band, { top: from * perMinute, height: (to - from) * perMinute }]}>
      <View style={[styles.block, { left: share(column), width: share(1) }]}>
        <Text size={columns > 1 ? 'small' : 'label'} tone="page" numberOfLines={1}>
          {entry.title}
        </Text>
      </View>
      <View
        style={[
          styles.time,
          from < SLOT_MINUTES ? styles.below : styles.above,
          column < columns / 2 ? { left: share(column) } : { right: share(columns - column - 1) },
        ]}
      >
        <Text size="secondary" strong>
          {describeWhen(entry, useFormat())}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  band: { position: 'absolute', left: 0, right: 0, zIndex: 3, pointerEvents: 'none' },
  block: { flex: 1, padding: SPACE.tight, borderRadius: RADIUS, backgroundColor: theme.ink },
  time: {
    position: 'absolute',
    marginVertical: SPACE.hair,
    paddingHorizontal: SPACE.tight,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.page,
  },
  above: { bottom: '100%' },
  below: { top: '100%' },
}));
