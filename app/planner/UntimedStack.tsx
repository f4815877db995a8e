import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeSteps } from '@/app/agenda/describeEntry';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { type Theme, themedStyles, useTheme } from '@/components/common/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { inChunks } from '@/rules/chunks';
import { allDayEntries } from '@/rules/planner/timeline';
import type { Day } from '@/rules/time/days';
import { entryColors, spokenEntry } from './entryLook';
import { EntryTick } from './EntryTick';
import { STRIPE } from './timeline/measures';

const LINE_HEIGHT = TOUCH_TARGET + SPACE.hair;
/** What is always left for the hours. */
const ROOM_FOR_HOURS = 200;
const SHORT_NAME = 9;

interface Stack {
  /** An entry to a line, but habits side by side. */
  lines: AgendaEntry[][];
  /** How many there was no room for. */
  left: number;
  height: number;
}

export function stackUntimed(entries: AgendaEntry[], room: number, { largeText }: Theme): Stack {
  const untimed = allDayEntries(entries);
  const habits = untimed.filter(({ kind }) => kind === 'habit');
  const abreast = largeText ? 1 : habits.every(({ title }) => title.length <= SHORT_NAME) ? 3 : 2;
  const all = [
    ...inChunks(
      untimed.filter(({ kind }) => kind !== 'habit'),
      1,
    ),
    ...inChunks(habits, abreast),
  ];
  const most = Math.max(1, Math.floor((room - ROOM_FOR_HOURS) / LINE_HEIGHT));
  const lines = all.length > most ? all.slice(0, most - 1) : all;
  return {
    lines,
    left: untimed.length - lines.flat().length,
    height: Math.min(all.length, most) * LINE_HEIGHT,
  };
}

const Chip = memo(function Chip({ entry }: { entry: AgendaEntry }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenOccurrence();
  const { borderColor } = entryColors(useTheme(), entry);
  const { title, state, amountMinor, item } = entry;
  const note = amountMinor === undefined ? describeSteps(item) : format.money(amountMinor);
  return (
    <View style={[styles.chip, { borderColor }]}>
      <EntryTick entry={entry} />
      <Tappable
        label={spokenEntry(entry, format)}
        accessibilityHint={note}
        onPress={() => open(entry.occurrence)}
        style={styles.body}
      >
        <Text
          size="label"
          numberOfLines={1}
          struck={state === 'done'}
          tone={state === 'open' ? 'text' : 'muted'}
          style={styles.title}
        >
          {title}
        </Text>
        {!!note && (
          <Text size="small" tone="muted" numberOfLines={1} style={styles.note}>
            {note}
          </Text>
        )}
      </Tappable>
    </View>
  );
});

/** What a day holds that has no time, above its hours. */
export function UntimedStack({ day, lines, left }: Stack & { day: Day }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {lines.map((line, row) => (
        <View key={row} style={styles.line}>
          {line.map((entry, column) => (
            <Chip key={column} entry={entry} />
          ))}
        </View>
      ))}
      {left > 0 && (
        <Button
          label={`${left} ${lines.length > 0 ? 'more ' : ''}with no time`}
          small
          onPress={() => navigation.navigate('DayList', { day })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  stack: { gap: SPACE.hair },
  line: { flexDirection: 'row', gap: SPACE.hair },
  chip: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderLeftWidth: STRIPE,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingRight: SPACE.small,
  },
  title: { flex: 1 },
  note: { maxWidth: '45%' },
}));
