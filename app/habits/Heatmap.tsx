import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/components/common/theme';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { SPACE } from '@/constants/sizes';
import { HEATMAP_DAYS, heatmapWeeks } from '@/rules/habits/overview';
import type { Habit } from '@/rules/habits/schema';
import { DAY_WORDS } from '@/rules/habits/wording';
import { addDays, dateOf, type Day } from '@/rules/time/days';
import { useAllRecords } from '@/stores/records';
import { changeDay } from './changeDay';
import { DaySign } from './DaySign';
import { ShadedDays } from './ShadedDays';
import { type Shade, SHADES } from './shades';
import { Stepper } from './Stepper';
import { WeekdayLetters } from './WeekdayLetters';

const WEEK_HEIGHT = 54;
const TILE_GAP = 4;

const SHADE_NAMES: Record<Shade, string> = {
  done: 'Done',
  missed: 'Missed',
  skipped: 'Skipped',
  unscheduled: 'Not scheduled',
  future: 'To come',
};

function Legend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {SHADES.map((shade) => (
        <View key={shade} style={styles.key}>
          <DaySign shade={shade} size={13} />
          <Text size="small" tone="muted">
            {SHADE_NAMES[shade]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Four weeks that end today, or on any earlier day. Each day is a button over the drawing. */
export function Heatmap({ habit }: { habit: Habit }): ReactNode {
  const format = useFormat();
  const { largeText } = useTheme();
  const pickDate = usePickDate();
  const [earlierEnd, setEarlierEnd] = useState<Day>();
  const last = earlierEnd ?? format.today;
  const weeks = heatmapWeeks(useAllRecords(), habit, last, format.today);
  const range = `${format.day(weeks[0]!.days[0]!, 'short')} – ${format.day(last, 'short')}`;
  const title = earlierEnd ? 'Earlier days' : `Last ${HEATMAP_DAYS} days`;

  function endOn(day: Day | undefined): void {
    if (day) setEarlierEnd(day < format.today ? day : undefined);
  }

  return (
    <>
      <SectionTitle title={title} note="Tap a day to change it" />
      <WeekdayLetters days={weeks.at(-1)!.days} />
      <View role="group" aria-label={title}>
        <ShadedDays
          rows={weeks.map(({ states }) => states)}
          columns={7}
          rowHeight={WEEK_HEIGHT}
          tileGap={TILE_GAP}
        />
        {weeks.map(({ days, states }) => (
          <View key={days[0]} style={styles.week}>
            {days.map((day, index) => {
              const [name, state] = [format.day(day, 'long'), states[index]!];
              return (
                <Tappable
                  key={day}
                  label={`${name}, ${DAY_WORDS[state]}`}
                  onPress={() => changeDay(name, habit.id, day, state)}
                  style={styles.day}
                >
                  {!largeText && (
                    <Text size="small" tone="muted">
                      {dateOf(day)}
                    </Text>
                  )}
                </Tappable>
              );
            })}
          </View>
        ))}
      </View>
      <Legend />
      <Stepper
        unit={`${HEATMAP_DAYS} days`}
        text={range}
        chooseLabel="go to a date"
        atEnd={!earlierEnd}
        onStep={(step) => endOn(addDays(last, step * HEATMAP_DAYS))}
        onChoose={async () => endOn(await pickDate('date', 'Go to a date', last))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', height: WEEK_HEIGHT },
  day: { flex: 1, paddingLeft: TILE_GAP + SPACE.hair, paddingTop: TILE_GAP },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.small,
    rowGap: SPACE.hair,
    paddingHorizontal: SPACE.tight,
    paddingBottom: SPACE.hair,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.hair + 1 },
});
