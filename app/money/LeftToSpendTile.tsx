import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE } from '@/constants/sizes';
import type { LeftToSpend } from '@/rules/money/budget';

function describeLeft({ leftMinor, billsMinor, budgetMinor }: LeftToSpend): string {
  if (billsMinor > 0) return leftMinor < 0 ? 'short after bills' : 'left after bills';
  if (leftMinor >= 0) return 'left';
  return budgetMinor ? 'over budget' : 'over your income';
}

/** Answers "how much can I still spend?", and opens the budget. */
export function LeftToSpendTile({ left }: { left: LeftToSpend }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { bad } = useTheme();
  const { money, decimalMark } = useFormat();
  const { budgetMinor, incomeMinor, incomeToComeMinor, billsMinor, leftMinor, perDayMinor } = left;
  const briefly = (minor: number): string => money(minor).replace(`${decimalMark}00`, '');
  const whole = budgetMinor ?? incomeMinor;
  const [amount, words] = [money(Math.abs(leftMinor)), describeLeft(left)];
  const perDay = perDayMinor !== undefined && `${money(perDayMinor)} a day`;
  const parts = [
    budgetMinor && `Budget ${briefly(budgetMinor)}`,
    billsMinor && `Bills to pay ${briefly(billsMinor)}`,
    incomeMinor && `${incomeToComeMinor ? 'Expected' : 'In'} ${briefly(incomeMinor)}`,
  ].filter(Boolean);
  return (
    <Tappable
      label={[`${amount} ${words}`, perDay, ...parts].filter(Boolean).join(', ')}
      accessibilityHint="Opens the budget"
      onPress={() => navigation.navigate('Budget')}
      style={styles.tile}
    >
      <View style={styles.line}>
        <Text size="large" strong tone={leftMinor < 0 ? 'bad' : 'text'}>
          {amount}
        </Text>
        <Text size="label" style={styles.words}>
          {words}
        </Text>
        {perDay && (
          <Text size="label" tone="muted">
            {perDay}
          </Text>
        )}
      </View>
      <View aria-hidden>
        <ProgressBar
          label="Spent"
          fraction={left.spentMinor / whole}
          pending={billsMinor / whole}
          color={leftMinor < 0 ? bad : undefined}
        />
      </View>
      <View style={styles.line}>
        {parts.map((part) => (
          <Text key={part} size="secondary" tone="muted">
            {part}
          </Text>
        ))}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    gap: SPACE.small,
    marginBottom: SPACE.tight,
    padding: SPACE.medium,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.tight,
  },
  words: { flexGrow: 1 },
}));
