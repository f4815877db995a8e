import { createContext, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { swatchColor, themedStyles, useTheme } from '@/components/common/theme';
import { ChevronDown, ChevronUp } from '@/components/icons/glyphs';
import { Hexagon } from '@/components/icons/Hexagon';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { LimitLeft } from '@/rules/money/budget';
import { totalOf } from '@/rules/money/ledger';
import { type CategorySpending, describeShare } from '@/rules/money/spending';

const KEY_SIZE = 14;
/** Of one character of an amount, at the usual text size. */
const DIGIT_WIDTH = 8;
/** As many rows as stand beside the donut. */
const FOLDED_ROWS = 4;

export function describeLimitLeft({ leftMinor }: LimitLeft, { money }: Format): string {
  return `${money(Math.abs(leftMinor))} ${leftMinor < 0 ? 'over' : 'left'}`;
}

/** Money that came back has a plus, so that no spending reads as below zero. */
export function describeSpent(minor: number, { money }: Format): string {
  return minor < 0 ? `+${money(-minor)}` : money(minor);
}

interface LegendLineProps extends Omit<CategorySpending, 'category'> {
  mark: ReactNode;
  name: string;
}

/** The length of the longest amount, so that the shares stand in a column. */
const AmountLength = createContext(0);

function LegendLine({ mark, name, ...figures }: LegendLineProps): ReactNode {
  const styles = useStyles();
  const minWidth = useContext(AmountLength) * DIGIT_WIDTH * useTheme().textScale;
  const { amountMinor } = figures;
  return (
    <View style={styles.line}>
      <View style={styles.category}>
        {mark}
        <Text size="label" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
      </View>
      <View style={styles.pair}>
        <Text size="secondary" tone="muted">
          {amountMinor >= 0 && describeShare(figures)}
        </Text>
        <Text
          size="label"
          tone={amountMinor < 0 ? 'good' : 'text'}
          style={[styles.amount, { minWidth }]}
        >
          {describeSpent(amountMinor, useFormat())}
        </Text>
      </View>
    </View>
  );
}

interface LegendRowProps {
  spending: CategorySpending;
  limit?: LimitLeft;
  chosen: boolean;
  onPress(): void;
}

function LegendRow({ spending, limit, chosen, onPress }: LegendRowProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { category, ...figures } = spending;
  const color = swatchColor(useTheme(), category.color);
  const limitText =
    limit &&
    `${describeLimitLeft(limit, format)} ${limit.leftMinor < 0 ? 'its limit' : `of ${format.money(limit.limitMinor)}`}`;
  const spoken = [
    category.name,
    describeShare(figures),
    describeSpent(figures.amountMinor, format),
    limitText,
  ];
  return (
    <Tappable
      role="checkbox"
      label={spoken.filter(Boolean).join(', ')}
      accessibilityHint="Shows only this category"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <LegendLine
        {...figures}
        name={category.name}
        mark={
          chosen ? (
            <Hexagon filled size={KEY_SIZE} color={color} />
          ) : (
            <View style={[styles.key, { backgroundColor: color }]} />
          )
        }
      />
      {limit && (
        <Text size="small" tone={limit.leftMinor < 0 ? 'bad' : 'muted'} style={styles.limit}>
          {limitText}
        </Text>
      )}
    </Tappable>
  );
}

interface FoldRowProps {
  /** None while the legend is unfolded. */
  hidden: CategorySpending[];
  onPress(): void;
}

function FoldRow({ hidden, onPress }: FoldRowProps): ReactNode {
  const styles = useStyles();
  const open = hidden.length === 0;
  const name = open ? 'Fewer' : `${hidden.length} more`;
  const mark = <Icon glyph={open ? ChevronUp : ChevronDown} size={KEY_SIZE} />;
  const percent = hidden.reduce((sum, row) => sum + row.percent, 0);
  return (
    <Tappable
      label={`${name} categories`}
      aria-expanded={open}
      onPress={onPress}
      style={styles.row}
    >
      {open ? (
        <View style={styles.pair}>
          {mark}
          <Text size="label">{name}</Text>
        </View>
      ) : (
        <LegendLine mark={mark} name={name} amountMinor={totalOf(hidden)} percent={percent} />
      )}
    </Tappable>
  );
}

interface LegendProps {
  spending: CategorySpending[];
  limitOf?(categoryId: string): LimitLeft | undefined;
  /** Keeps the smaller categories behind one row until they are asked for. */
  folding?: boolean;
  chosenId?: string;
  onChoose(categoryId: string | null): void;
}

/** Choosing a category folds the others away, which brings what it filters into view. */
export function Legend({ spending, limitOf, folding, chosenId, onChoose }: LegendProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(false);
  const narrowed = chosenId !== undefined;
  const rows = spending.filter(({ category }) => !narrowed || category.id === chosenId);
  // A limit that has been passed is never out of sight.
  const minor = rows
    .slice(FOLDED_ROWS - 1)
    .filter(({ category }) => (limitOf?.(category.id)?.leftMinor ?? 0) >= 0);
  const folds = folding && minor.length > 1;
  const hidden = folds && !unfolded ? minor : [];
  const shown = rows.filter((row) => !hidden.includes(row));
  const amounts = [...shown.map(({ amountMinor }) => amountMinor), totalOf(hidden)];
  return (
    <View style={narrowed && styles.narrowed}>
      <AmountLength
        value={Math.max(...amounts.map((minor) => describeSpent(minor, format).length))}
      >
        {shown.map((row) => (
          <LegendRow
            key={row.category.id}
            spending={row}
            limit={limitOf?.(row.category.id)}
            chosen={narrowed}
            onPress={() => onChoose(narrowed ? null : row.category.id)}
          />
        ))}
        {folds && <FoldRow hidden={hidden} onPress={() => setUnfolded(!unfolded)} />}
      </AmountLength>
      {narrowed && <Button label="Show all categories" small onPress={() => onChoose(null)} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  narrowed: { gap: SPACE.tight, paddingBottom: SPACE.tight },
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACE.tight,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: theme.surface },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.tight,
  },
  category: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  key: {
    width: KEY_SIZE - SPACE.hair,
    height: KEY_SIZE - SPACE.hair,
    margin: SPACE.hair / 2,
    borderRadius: RADIUS - 2,
  },
  name: { flexShrink: 1 },
  amount: { textAlign: 'right' },
  limit: { paddingLeft: KEY_SIZE + SPACE.tight },
}));
