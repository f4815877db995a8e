import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { allDayEntries } from '@/rules/planner/timeline';
import type { Day } from '@/rules/time/days';
import { countOf } from '@/rules/words';
import { entryColors, spokenEntry } from './entryLook';
import { EntryTick } from './EntryTick';
import { NothingPlanned } from './NothingPlanned';
import { gutterWidth, STRIPE } from './timeline/measures';

const CHIP_TITLE_WIDTH = 180;

function Chip({ entry }: { entry: AgendaEntry }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const open = useOpenOccurrence();
  return (
    <View
      style={[styles.chip, entry.kind !== 'habit' && [styles.striped, entryColors(theme, entry)]]}
    >
      <EntryTick entry={entry} />
      <Tappable
        label={spokenEntry(entry, useFormat())}
        onPress={() => open(entry.occurrence)}
        style={styles.title}
      >
        <Text size="label" numberOfLines={1}>
          {entry.title}
        </Text>
      </Tappable>
    </View>
  );
}

/** One row, however many there are, so that the hours keep their room. Its label opens the list. */
export function AllDayStrip({ day, entries }: { day: Day; entries?: AgendaEntry[] }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  if (!entries) return <NothingPlanned day={day} />;
  const allDay = allDayEntries(entries);
  if (allDay.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Tappable
        label={`All day, ${countOf(allDay.length, 'item')}`}
        accessibilityHint="Shows them as a list"
        onPress={() => navigation.navigate('DayList', { day })}
        style={styles.label}
      >
        <Text size="small" tone="muted">
          All day
        </Text>
      </Tappable>
      {allDay.map((entry) => (
        <Chip key={occurrenceKey(entry.occurrence)} entry={entry} />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  label: {
    minWidth: gutterWidth(theme, false),
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
  },
  chip: {
    flexDirection: 'row',
    marginRight: SPACE.tight,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  striped: { borderLeftWidth: STRIPE },
  title: {
    minWidth: TOUCH_TARGET,
    maxWidth: CHIP_TITLE_WIDTH * theme.textScale,
    justifyContent: 'center',
    paddingRight: SPACE.medium,
  },
}));
