import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { themedStyles } from '@/components/common/theme';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { NextButton, PreviousButton } from '@/components/ui/StepButtons';
import { SPACE } from '@/constants/sizes';
import { monthLedger, totalSpent } from '@/rules/money/ledger';
import { type Month, monthOf, monthsOfYear, yearOf } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { useAllRecords } from '@/stores/records';

interface MonthSheetProps {
  current: Month;
  close(month?: Month): void;
}

/** A year's months with what was spent in each. */
export function MonthSheet({ current, close }: MonthSheetProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const records = useAllRecords();
  const [year, setYear] = useState(yearOf(current));
  return (
    <Sheet
      title={String(year)}
      dock={
        <>
          <Button label="Cancel" grow onPress={close} />
          <PreviousButton label="Previous year" onPress={() => setYear(year - 1)} />
          <NextButton label="Next year" onPress={() => setYear(year + 1)} />
          <Button label="This month" grow onPress={() => close(monthOf(format.today))} />
        </>
      }
    >
      <View role="radiogroup" aria-label="Month" style={styles.months}>
        {monthsOfYear(year).map((month) => (
          <View key={month} style={styles.month}>
            <OptionRow
              label={formatMonth(month, 'MMMM')}
              detail={format.money(totalSpent(monthLedger(records, month)))}
              chosen={month === current}
              onPress={() => close(month)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.tight,
  },
  month: { minWidth: theme.largeText ? '100%' : '49%' },
}));
