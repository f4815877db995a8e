import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentsOf } from '@/app/attachments/AttachedRows';
import { MedicineCard, TakeButton } from '@/app/medicines/MedicineCard';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { History } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/lists/List';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import { isMedicine } from '@/rules/medicines/dose';
import { describeSchedule } from '@/rules/medicines/wording';
import { nextOpenSlots, reminderHistory } from '@/rules/reminders/history';
import type { Reminder } from '@/rules/reminders/schema';
import { slotsUpTo } from '@/rules/reminders/slots';
import { FIRST_DAY } from '@/rules/time/days';
import { addMinutes, clockOf, dayOf, FIRST_TIME } from '@/rules/time/localTime';
import { capitalize } from '@/rules/words';
import { setOccurrenceState } from '@/stores/agenda';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { setReminderActive } from '@/stores/reminders';
import { describeNext } from './describeSchedule';
import { HistoryRow } from './HistoryRow';

const PAGE_ROWS = 120;

function restingStatus({ active, asNeeded, dose }: Reminder): string | undefined {
  if (!active) return dose ? 'Stopped' : 'Paused';
  return asNeeded ? undefined : 'Finished';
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
  const status = next ? capitalize(describeNext(next, format)) : restingStatus(reminder);
  const medicine = isMedicine(reminder) && reminder;
  const empty = (
    <EmptyState
      icon={History}
      title="No history yet"
      text={
        reminder.asNeeded
          ? 'Each dose that you record will show here.'
          : `${status}. Each time it is due will show here, with what you recorded.`
      }
    />
  );
  return (
    <Screen
      eyebrow={describeSchedule(records, reminder, format)}
      title={reminder.title}
      aside={
        medicine &&
        status !== 'Finished' && (
          <Button
            label={medicine.active ? 'Stop' : 'Resume'}
            small
            onPress={() => setReminderActive(id, !medicine.active)}
          />
        )
      }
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
          {medicine && medicine.active && medicine.asNeeded && (
            <TakeButton medicine={medicine} variant="solid" grow />
          )}
          <Button
            label="Edit"
            grow
            onPress={() => navigation.navigate('ReminderEditor', { id }, { pop: true })}
          />
        </>
      }
    >
      {rows.length === 0 && !medicine ? (
        empty
      ) : (
        <List
          data={rows}
          ListHeaderComponent={
            <View style={styles.header}>
              {medicine && <MedicineCard medicine={medicine} />}
              {reminder.note !== '' && <Hint>{reminder.note}</Hint>}
              <AttachmentsOf kind="reminders" id={reminder.id} />
              {rows.length > 0 && <SectionTitle title="History" note={status} />}
            </View>
          }
          ListEmptyComponent={empty}
          keyExtractor={(row) => row.slot}
          renderItem={({ item }) => <HistoryRow reminder={reminder} row={item} />}
          onEndReached={() => rows.length >= limit && setLimit(limit * 2)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.tight, paddingBottom: SPACE.tight } });
