import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { describeOutcome } from '@/app/agenda/describeEntry';
import { DueRow } from '@/app/agenda/DueRow';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { isFromEarlier } from '@/rules/agenda/today';
import { urgencyOf } from '@/rules/agenda/urgency';
import { formatReading } from '@/rules/health/wording';
import { amountAt } from '@/rules/medicines/dose';
import { describeAmount } from '@/rules/medicines/wording';
import { hasLapsed } from '@/rules/reminders/missed';
import { readingAt, readingWanted } from '@/rules/reminders/readings';
import { clockOf } from '@/rules/time/localTime';
import { joinDetails } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { useRecords } from '@/stores/records';

interface ReminderEntryRowProps {
  entry: AgendaEntry;
  /** Its group tells the time. */
  grouped?: boolean;
}

/** A reminder's row on Today. A repeat opens on its history, which answers "did I take it?". */
export const ReminderEntryRow = memo(function ReminderEntryRow({
  entry,
  grouped,
}: ReminderEntryRowProps): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const {
    occurrence: { id },
    title,
    start: slot,
    state,
    repeats,
  } = entry;
  const note = useRecords(
    ({ reminders }) => state === 'open' && reminders.get(id)?.note.split('\n')[0],
  );
  const dose = useRecords((records) => {
    const reminder = records.reminders.get(id);
    const amount = reminder && amountAt(records, reminder, slot);
    return amount && describeAmount(amount, format.decimalMark);
  });
  const asNeeded = useRecords(({ reminders }) => reminders.get(id)?.asNeeded);
  const reading = useRecords((records) => readingAt(records, id, slot));
  const type = useRecords((records) => readingWanted(records, id, slot));
  const isSnoozed = useRecords(
    ({ snoozes }) => state === 'open' && urgencyOf(entry, snoozes, now)?.is === 'snoozed',
  );
  const isLapsed = useRecords((records) => hasLapsed(records, entry, now.local));
  const openHistory = (): void => navigation.navigate('ReminderHistory', { id, slot });
  const enter = (): void =>
    navigation.navigate('VitalForm', {
      prefill: { type },
      asked: { source: 'reminder', id, slot },
    });
  const isEarlier = isFromEarlier(entry, now);
  // Its day leads its title, so that it is not ticked in mistake for today's.
  const isEarlierDose = isEarlier && !!dose;
  const isAsNeeded = asNeeded && entry.recordedAt === slot;
  const clock = !grouped && !isAsNeeded && format.clock(clockOf(slot));
  const outcome = isEarlier ? state !== 'open' && state : describeOutcome(entry, format);
  return (
    <DueRow
      entry={entry}
      note={joinDetails(dose, note)}
      figure={reading && formatReading(reading, format.decimalMark)}
      {...(isEarlierDose && { title: `${format.nearDayOf(slot)}: ${title}` })}
      {...((isEarlierDose || ((grouped || isLapsed || isAsNeeded) && !isSnoozed)) && {
        detail: joinDetails(clock, dose, isLapsed ? 'not recorded' : note, outcome),
        detailTone: isEarlier && state === 'open' && !grouped && !isLapsed ? 'bad' : 'muted',
      })}
      {...((repeats || !!dose) && { onPress: openHistory })}
      {...(type && { onPress: enter })}
      {...(type &&
        !isEarlier && {
          actions: <Button label="Enter" spokenLabel={`Enter ${title}`} small onPress={enter} />,
        })}
    />
  );
});
