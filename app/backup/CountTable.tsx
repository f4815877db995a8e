import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';
import { REQUIRED_COLLECTIONS } from '@/rules/backup/format';
import { groupThousands } from '@/rules/decimals';
import { COLLECTIONS } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';

/** How many records of each kind one or two states hold, side by side. */
export function CountTable({
  columns,
}: {
  columns: { title: string; records: Records }[];
}): ReactNode {
  const styles = useStyles();
  const { decimalMark } = useFormat();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {columns.map(({ title }) => (
          <Text key={title} size="secondary" tone="muted" style={styles.count}>
            {title}
          </Text>
        ))}
      </View>
      {REQUIRED_COLLECTIONS.map((name, i) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${COLLECTIONS[name].label}: ${columns.map(({ title, records }) => `${title} ${records[name].size}`).join(', ')}`}
          style={[styles.row, i % 2 === 0 && styles.shaded]}
        >
          <Text size="label" style={styles.label}>
            {COLLECTIONS[name].label}
          </Text>
          {columns.map(({ title, records }) => (
            <Text key={title} size="label" style={styles.count}>
              {groupThousands(records[name].size, decimalMark)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.page,
    borderRadius: RADIUS,
  },
  shaded: { backgroundColor: theme.surface },
  label: theme.largeText ? { width: '100%' } : { flex: 1 },
  count: { width: theme.largeText ? '50%' : '28%', textAlign: 'right' },
}));
