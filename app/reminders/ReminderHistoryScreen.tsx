import History from 'lucide-react-native/icons/history';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { Button } from '@/components/common/Button';
import { Check } from '@/components/common/Check';
import { type Format, useFormat } from '@/components/common/format';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import type { OccurrenceState } from '@/rules/agenda/schema';
import { type HistoryRow, nextOpenSlots, reminderHistory } from '@/rules/reminders/history';
import type { Reminder } from '@/rules/reminders/schema';
import { slotsUpTo } from '@/rules/reminders/slots';
import { titleAt } from '@/rules/reminders/titles';
import { FIRST_DAY } from '@/rules/time/days';
import { addMinutes, clockOf, dayOf, FIRST_TIME } from '@/rules/time/localTime';
import { capitalize, joinDetails } from '@/rules/words';
import { setOccurrenceState } from '@/stores/agenda';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { describeNext, describeSchedule } from './describeSchedule';

const PAGE_ROWS = 120;

function describeMark({ slot, mark }: HistoryRow, format: Format): string {
  if (!mark) return 'Not recorded';
  if (mark.state === 'skipped') return 'Skipped';
  const day = dayOf(mark.at) === dayOf(slot) ? '' : `${format.day(dayOf(mark.at))} `;
  return `Done ${day}at ${format.clock(clockOf(mark.at))}`;
}

function DoseRow({ reminder, row }: { reminder: Reminder; row: HistoryRow }): ReactNode {
  const format = useFormat();
  const title = format.time(row.slot);
  const state = row.mark?.state ?? 'open';
  const mark = (next: OccurrenceState): Promise<boolean> =>
    setOccurrenceState({ source: 'reminder', id: reminder.id, slot: row.slot }, next);
  const titleThen = titleAt(reminder, row.slot);
  const skipLabel = state === 'open' ? 'Skip' : 'Clear';
  return (
    <Row
      title={title}
      detail={joinDetails(describeMark(row, format), titleThen !== reminder.title && titleThen)}
      detailTone={state === 'done' ? 'good' : 'muted'}
      check={
        <Check
          label={title}
          checked={state === 'done'}
          skipped={state === 'skipped'}
          onChange={(checked) => mark(checked ? 'done' : 'open')}
        />
      }
      actions={
        state !== 'done' && (
          <Button
            label={skipLabel}
            spokenLabel={`${skipLabel} ${title}`}
            small
            onPress={() => mark(state === 'open' ? 'skipped' : 'open')}
          />
        )
      }
    />
  );
}

/** Answers "did I take it?". */
export function ReminderHistoryScreen({
  route,
  navigation,
}: RouteProps<'ReminderHistory'>): ReactNode {
  const { id, slot = FIRST_TIME } = route.params;
  const format = useFormat();
  const records = useAllRecords();
  const { local } = useNow();
  const [limit, setLimit] = useState(PAGE_ROWS);
  const reminder = records.reminders.get(id);
  const rows = useMemo(() => {
    if (!reminder) return [];
    const oldest = slotsUpTo(records, reminder, local, limit)[limit - 1];
    return reminderHistory(records, reminder, oldest ? dayOf(oldest) : FIRST_DAY, local);
  }, [records, reminder, local, limit]);
  useLeaveWhenGone(reminder);
  if (!reminder) return null;

  const [next] = nextOpenSlots(records, reminder, addMinutes(local, 1), 1);
  const canSkipAhead = slot > local && nextOpenSlots(records, reminder, slot, 1)[0] === slot;
  const status = next
    ? capitalize(describeNext(next, format))
    : reminder.active
      ? 'Finished'
      : 'Paused';
  return (
    <Screen
      eyebrow={describeSchedule(records, reminder, format)}
      title={reminder.title}
      dock={
        <>
          <BackButton />
          {canSkipAhead && (
            <Button
              label={`Skip ${format.clock(clockOf(slot))}`}
              grow
              onPress={() => setOccurrenceState({ source: 'reminder', id, slot }, 'skipped')}
            />
          )}
          <Button
            label="Edit"
            grow
            onPress={() => navigation.navigate('ReminderEditor', { id }, { pop: true })}
          />
        </>
      }
    >
      {rows.length === 0 ? (
        <EmptyState
          icon={History}
          title="No history yet"
          text={`${status}. Each time it is due will show here, with what you recorded.`}
        />
      ) : (
        <List
          data={rows}
          ListHeaderComponent={
            <View style={styles.header}>
              {reminder.note !== '' && <Hint>{reminder.note}</Hint>}
              <SectionTitle title="History" note={status} />
            </View>
          }
          keyExtractor={(row) => row.slot}
          renderItem={({ item }) => <DoseRow reminder={reminder} row={item} />}
          onEndReached={() => rows.length >= limit && setLimit(limit * 2)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.tight, paddingBottom: SPACE.tight } });
