import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ComponentProps, ReactNode } from 'react';
import { describeOutcome, describeWhen } from '@/app/agenda/describeEntry';
import { EntryRow } from '@/app/agenda/EntryRow';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { BORDER, SPACE, TOUCH_TARGET } from '@/constants/sizes';
import type { AgendaEntry } from '@/rules/agenda/entry';
import type { Occurrence } from '@/rules/agenda/schema';
import { type Urgency, urgencyOf } from '@/rules/agenda/urgency';
import { clockOf } from '@/rules/time/localTime';
import { formatMinutes } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { moveOccurrencesToToday, setOccurrenceState } from '@/stores/agenda';
import { useNow } from '@/stores/clock';
import { useRecords } from '@/stores/records';

function describeUrgency(urgency: Urgency, format: Format): string {
  if (urgency.is === 'snoozed') return `snoozed until ${format.clock(clockOf(urgency.until))}`;
  return urgency.is === 'soon' ? `in ${formatMinutes(urgency.minutes)}` : urgency.is;
}

/** A repeating reminder opens on its history, which answers "did I take it?" and can skip it. */
function TodayRow(row: ComponentProps<typeof EntryRow>): ReactNode {
  const navigation = useNavigation();
  const { kind, repeats } = row.entry;
  const { occurrence, start } = row.entry;
  const openHistory = (): void =>
    navigation.navigate('ReminderHistory', { id: occurrence.id, slot: start });
  return <EntryRow {...row} {...(kind === 'reminder' && repeats && { onPress: openHistory })} />;
}

export function ScheduleRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const snoozes = useRecords((records) => records.snoozes);
  const note = useRecords(
    ({ reminders }) =>
      entry.kind === 'reminder' &&
      entry.state === 'open' &&
      reminders.get(entry.occurrence.id)?.note.split('\n')[0],
  );
  const urgency = entry.state === 'open' ? urgencyOf(entry, snoozes, now) : null;
  const status = urgency ? describeUrgency(urgency, format) : describeOutcome(entry, format);
  return (
    <TodayRow
      entry={entry}
      detail={joinDetails(describeWhen(entry, format), status, note)}
      detailTone={urgency?.is === 'due' ? 'warning' : 'muted'}
    />
  );
}

export function OverdueRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const format = useFormat();
  const { occurrence, title, allDay, day, start, state, repeats } = entry;
  const when = allDay ? format.nearDay(day) : format.time(start);
  if (state !== 'open') return <TodayRow entry={entry} detail={joinDetails(when, state)} />;
  const action = repeats ? (
    <Button
      label="Skip"
      spokenLabel={`Skip ${title}`}
      small
      onPress={() =>
        setOccurrenceState(occurrence, 'skipped', joinDetails(`Skipped ${title}`, when))
      }
    />
  ) : (
    <Button
      label="Move"
      spokenLabel={`Move ${title} to today`}
      small
      onPress={() => moveOccurrencesToToday([occurrence])}
    />
  );
  return <TodayRow entry={entry} detail={when} detailTone="bad" actions={action} />;
}

export function MoveAllButton({ occurrences }: { occurrences: Occurrence[] }): ReactNode {
  return (
    <Button
      label={`Move ${occurrences.length} to today`}
      small
      onPress={() => moveOccurrencesToToday(occurrences)}
    />
  );
}

export function UndatedFold({
  count,
  open,
  onPress,
}: {
  count: number;
  open: boolean;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      label={`No date, ${count}`}
      aria-expanded={open}
      onPress={onPress}
      style={styles.fold}
    >
      <Text size="secondary" tone="muted" style={styles.title}>
        No date
      </Text>
      <Text size="secondary" tone="muted">
        {count}
      </Text>
      <Icon glyph={open ? ChevronUp : ChevronDown} tone="muted" size={18} />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: TOUCH_TARGET,
    marginTop: SPACE.hair,
    paddingHorizontal: SPACE.tight,
    borderTopWidth: BORDER,
    borderColor: theme.rule,
  },
  title: { flex: 1 },
}));
