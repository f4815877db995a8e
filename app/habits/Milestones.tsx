import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import { periodOf } from '@/rules/habits/kinds';
import { daysToNextMilestone, MILESTONES } from '@/rules/habits/milestones';
import { periodsIn } from '@/rules/habits/periods';
import type { HabitSchedule } from '@/rules/habits/schema';
import { countOf } from '@/rules/words';

interface MilestonesProps {
  reached: number[];
  streak: number;
  schedule: HabitSchedule;
}

export function Milestones({ reached, streak, schedule }: MilestonesProps): ReactNode {
  const { largeText } = useTheme();
  const styles = useStyles();
  const toGo = daysToNextMilestone(reached, streak);
  const period = periodOf(schedule);
  const describe = (days: number): string =>
    period ? countOf(Math.ceil(periodsIn(days, period)), period) : countOf(days, 'day');
  return (
    <>
      <SectionTitle
        title="Milestones"
        note={toGo === null ? 'All reached' : `${describe(toGo)} to the next`}
      />
      <View style={styles.badges}>
        {MILESTONES.map((days) => {
          const won = reached.includes(days);
          return (
            <View
              key={days}
              accessible
              role="img"
              aria-label={`${days} days, ${won ? 'reached' : 'not reached'}`}
              style={styles.badge}
            >
              <Hexagon size={largeText ? 72 : 48} filled={won}>
                <Text size="label" tone={won ? 'page' : 'muted'}>
                  {days}
                </Text>
              </Hexagon>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.tight },
  badge: { flexGrow: 1, width: theme.largeText ? '30%' : '16%', alignItems: 'center' },
}));
