import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text, typeStyle } from '@/components/common/Text';
import { themedStyles, tint, useTheme } from '@/components/common/theme';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { SPACE } from '@/constants/sizes';
import { inChunks } from '@/rules/chunks';
import { periodOf } from '@/rules/habits/kinds';
import { type HabitDay, HEATMAP_DAYS, shareOfGoal } from '@/rules/habits/overview';
import type { HabitSchedule } from '@/rules/habits/schema';
import { describeDay } from '@/rules/habits/wording';
import { addDays, dateOf, type Day } from '@/rules/time/days';
import { DaySign } from './DaySign';
import { ShadedDays } from './ShadedDays';
import { isPartial, type Shade, SHADE_OF, SHADES } from './shades';
import { Stepper } from './Stepper';
import { WeekdayLetters } from './WeekdayLetters';

const WEEK_HEIGHT = 54;
const SIGN_LINE = 36;
const TILE_GAP = 4;

function shadeNames(schedule: HabitSchedule): Record<Shade, string> {
  const names = {
    done: 'Done',
    missed: 'Missed',
    skipped: 'Skipped',
    unscheduled: 'Not scheduled',
    future: 'To come',
  };
  if (schedule.avoid) return { ...names, done: 'Kept', missed: 'Slipped' };
  if (schedule.goal?.atMost) return { ...names, done: 'Kept', missed: 'Over the limit' };
  const period = periodOf(schedule);
  return period ? { ...names, missed: `Short ${period}`, unscheduled: 'Rest' } : names;
}

function Key({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().key}>
      {children}
      <Text size="small" tone="muted">
        {name}
      </Text>
    </View>
  );
}

/** Explains only what these days show. */
function Legend({ days }: { days: HabitDay[] }): ReactNode {
  const styles = useStyles();
  const names = shadeNames(days.at(-1)!.schedule);
  return (
    <View aria-hidden style={styles.legend}>
      {SHADES.filter((shade) => days.some(({ state }) => SHADE_OF[state] === shade)).map(
        (shade) => (
          <Key key={shade} name={names[shade]}>
            <DaySign shade={shade} size={13} />
          </Key>
        ),
      )}
      {days.some(isPartial) && (
        <Key name="Part of the target">
          <View style={styles.partial} />
        </Key>
      )}
      {days.some(({ note }) => note) && (
        <Key name="Note">
          <View style={styles.dot} />
        </Key>
      )}
    </View>
  );
}

interface HeatmapProps {
  days: HabitDay[];
  onPress(day: HabitDay): void;
  onEndOn(day: Day): void;
}

/** Four weeks that end today, or on any earlier day. Each day is a button over the drawing. */
export function Heatmap({ days, onPress, onEndOn }: HeatmapProps): ReactNode {
  const format = useFormat();
  const theme = useTheme();
  const styles = useStyles();
  const pickDate = usePickDate();
  const weeks = inChunks(days, 7);
  const last = days.at(-1)!.day;
  const range = `${format.day(days[0]!.day, 'short')} – ${format.day(last, 'short')}`;
  const title = last < format.today ? 'Earlier days' : `Last ${HEATMAP_DAYS} days`;
  // A large date no longer fits in the corner, and takes a line of its own.
  const headroom = theme.largeText ? typeStyle(theme, 'small').lineHeight : 0;
  const height = Math.max(WEEK_HEIGHT, headroom + SIGN_LINE);

  async function goToDate(): Promise<void> {
    const day = await pickDate('date', 'Go to a date', last);
    if (day) onEndOn(day);
  }

  return (
    <>
      <SectionTitle title={title} note="Tap a day to change it" />
      <WeekdayLetters days={weeks.at(-1)!.map(({ day }) => day)} />
      <View role="group" aria-label={title}>
        <ShadedDays
          rows={weeks.map((week) => week.map(({ state }) => state))}
          levels={days.map((day) => (isPartial(day) ? shareOfGoal(day) : 0))}
          columns={7}
          rowHeight={height}
          headroom={headroom}
          tileGap={TILE_GAP}
        />
        {weeks.map((week) => (
          <View key={week[0]!.day} style={[styles.week, { height }]}>
            {week.map((day) => (
              <Tappable
                key={day.day}
                label={`${format.day(day.day, 'long')}, ${describeDay(day, format.decimalMark)}`}
                accessibilityHint={day.note}
                onPress={() => onPress(day)}
                style={styles.day}
              >
                <Text size="small" tone="muted" centered={theme.largeText}>
                  {dateOf(day.day)}
                </Text>
                {!!day.note && <View style={[styles.dot, styles.inCorner]} />}
              </Tappable>
            ))}
          </View>
        ))}
      </View>
      <Legend days={days} />
      <Stepper
        unit={`${HEATMAP_DAYS} days`}
        text={range}
        chooseLabel="go to a date"
        atEnd={last >= format.today}
        onStep={(step) => onEndOn(addDays(last, step * HEATMAP_DAYS))}
        onChoose={goToDate}
      />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  week: { flexDirection: 'row' },
  day: { flex: 1, paddingLeft: theme.largeText ? 0 : TILE_GAP + SPACE.hair, paddingTop: TILE_GAP },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: theme.text },
  inCorner: { position: 'absolute', right: TILE_GAP + SPACE.hair, bottom: TILE_GAP + SPACE.hair },
  partial: {
    width: 12,
    height: 12,
    borderRadius: 2,
    borderBottomWidth: 6,
    borderColor: tint(theme.good, 0.4),
    backgroundColor: theme.well,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.small,
    rowGap: SPACE.hair,
    paddingHorizontal: SPACE.tight,
    paddingBottom: SPACE.hair,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.hair + 1 },
}));
