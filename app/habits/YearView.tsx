import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, typeStyle } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { RADIUS, SPACE } from '@/constants/sizes';
import { yearHistory, yearsOf } from '@/rules/habits/overview';
import type { Habit } from '@/rules/habits/schema';
import { describeMonth } from '@/rules/habits/wording';
import { formatMonth } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { ShadedDays } from './ShadedDays';
import { Stepper } from './Stepper';

/** One calendar year of a habit, a month to a row. */
export function YearView({ habit }: { habit: Habit }): ReactNode {
  const styles = useStyles();
  const rowHeight = typeStyle(useTheme(), 'small').lineHeight + SPACE.hair;
  const records = useAllRecords();
  const today = useToday();
  const [chosen, setChosen] = useState<number>();
  const years = yearsOf(records, habit, today);
  const year = years.find((other) => other === chosen) ?? years[0]!;
  const months = yearHistory(records, habit, year, today);
  const done = months.reduce((sum, month) => sum + month.done, 0);

  async function choose(): Promise<void> {
    const options = years.map((value) => ({ value, label: `${value}` }));
    setChosen((await chooseOption('Year', options, year)) ?? year);
  }

  return (
    <>
      <SectionTitle title={`Year ${year}`} note={`${countOf(done, 'day')} done`} />
      <View style={styles.panel}>
        <View>
          <View style={[StyleSheet.absoluteFill, styles.days]}>
            <ShadedDays
              rows={months.map(({ states }) => states)}
              columns={31}
              rowHeight={rowHeight}
            />
          </View>
          {months.map((history) => (
            <View
              key={history.month}
              accessible
              role="img"
              aria-label={describeMonth(history)}
              style={[styles.month, { height: rowHeight }]}
            >
              <Text size="small" tone="muted">
                {formatMonth(history.month, 'MMM')}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {years.length > 1 && (
        <Stepper
          unit="year"
          text={`${year}`}
          chooseLabel="choose a year"
          atStart={year === years.at(-1)}
          atEnd={year === years[0]}
          onStep={(step) => setChosen(year + step)}
          onChoose={choose}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  panel: { padding: SPACE.tight, borderRadius: RADIUS, backgroundColor: theme.surface },
  days: { left: 28 * theme.textScale },
  month: { justifyContent: 'center' },
}));
