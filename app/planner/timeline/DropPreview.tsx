import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { describeWhen } from '@/app/agenda/describeEntry';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import { yAt } from '@/rules/planner/hourScale';
import { SLOT_MINUTES, spanOf } from '@/rules/planner/timeline';
import type { TimelineLayout } from './measures';
import type { Held } from './useDrag';

/** A held entry where it would land, with its new time clear of the finger. */
export function DropPreview({ held, layout }: { held: Held; layout: TimelineLayout }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const entry = useStore(held, ({ landing }) => landing);
  if (!entry) return null;
  const { from, to } = spanOf(entry);
  const top = yAt(layout.scale, from);
  const column = layout.columns.findIndex(({ day }) => day === entry.day);
  const columns = layout.columns.length;
  const share = (count: number): `${number}%` => `${(100 * count) / columns}%`;
  return (
    <View style={[styles.band, { top, height: yAt(layout.scale, to) - top }]}>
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
          {describeWhen(entry, format)}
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
