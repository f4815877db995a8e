import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { swatchColor, themedStyles, useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { type CategorySpending, describeShare } from '@/rules/money/spending';

const KEY_SIZE = 16;
const AMOUNT_WIDTH = 84;
/** A large amount takes the next line rather than squeeze the name further. */
const NAME_WIDTH = 110;

interface LegendRowProps {
  spending: CategorySpending;
  limit?: number;
  chosen: boolean;
  onPress(): void;
}

function describeLimit(spent: number, limit: number, { money }: Format): string {
  return spent > limit
    ? `${money(spent - limit)} over the ${money(limit)} limit`
    : `${money(limit - spent)} left of ${money(limit)}`;
}

function LegendRow({ spending, limit, chosen, onPress }: LegendRowProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const { category, amountMinor } = spending;
  const { name } = category;
  const color = swatchColor(theme, category.color);
  const [share, amount] = [describeShare(spending), format.money(amountMinor)];
  const limitText = limit !== undefined && describeLimit(amountMinor, limit, format);
  return (
    <Tappable
      role="checkbox"
      label={[name, share, amount, limitText].filter(Boolean).join(', ')}
      accessibilityHint="Shows only this category"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <View style={styles.line}>
        <View style={styles.category}>
          {chosen ? (
            <Hexagon filled size={KEY_SIZE} color={color} />
          ) : (
            <View style={[styles.key, { backgroundColor: color }]} />
          )}
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
        </View>
        <Text size="secondary" tone="muted">
          {share}
        </Text>
        <Text style={styles.amount}>{amount}</Text>
      </View>
      {limit !== undefined && (
        <View aria-hidden style={styles.limit}>
          <ProgressBar
            label={`${name} limit`}
            fraction={amountMinor / limit}
            color={amountMinor > limit ? theme.bad : color}
          />
          <Text size="secondary" tone={amountMinor > limit ? 'bad' : 'muted'}>
            {limitText}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

interface LegendProps {
  spending: CategorySpending[];
  withLimits?: boolean;
  chosenId?: string;
  onChoose(categoryId: string | null): void;
}

/** Choosing a category folds the others away, which brings what it filters into view. */
export function Legend({ spending, withLimits, chosenId, onChoose }: LegendProps): ReactNode {
  const styles = useStyles();
  const narrowed = chosenId !== undefined;
  return (
    <View style={narrowed && styles.narrowed}>
      {spending
        .filter(({ category }) => !narrowed || category.id === chosenId)
        .map((row) => (
          <LegendRow
            key={row.category.id}
            spending={row}
            limit={withLimits ? row.category.monthlyLimitMinor : undefined}
            chosen={narrowed}
            onPress={() => onChoose(narrowed ? null : row.category.id)}
          />
        ))}
      {narrowed && <Button label="Show all categories" small onPress={() => onChoose(null)} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  narrowed: { gap: SPACE.tight, paddingBottom: SPACE.tight },
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.tight,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: theme.surface },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.page,
  },
  category: {
    // Not a basis of 100%, which phones ignore in a row's only flexible child.
    ...(theme.largeText ? { width: '100%' } : { flex: 1, minWidth: NAME_WIDTH * theme.textScale }),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
  key: {
    width: KEY_SIZE - 2 * SPACE.hair,
    aspectRatio: 1,
    margin: SPACE.hair,
    borderRadius: RADIUS - 2,
  },
  name: { flex: 1 },
  amount: { minWidth: AMOUNT_WIDTH, marginLeft: 'auto', textAlign: 'right' },
  limit: { gap: SPACE.tight, paddingLeft: theme.largeText ? 0 : KEY_SIZE + SPACE.small },
}));
