import { type ComponentProps, memo, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { canMove } from '@/rules/agenda/move';
import { hasPassed, isFromEarlier } from '@/rules/agenda/today';
import { type Urgency, urgencyOf } from '@/rules/agenda/urgency';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { userDayOf } from '@/rules/time/moment';
import { formatMinutes } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { setOccurrenceState } from '@/stores/agenda';
import { useNow } from '@/stores/clock';
import { useRecords } from '@/stores/records';
import { describeEntry, describeOutcome, describeSteps } from './describeEntry';
import { EntryRow } from './EntryRow';

function describeUrgency(urgency: Urgency, format: Format): string {
  if (urgency.is === 'snoozed') return `snoozed until ${format.clock(clockOf(urgency.until))}`;
  return urgency.is === 'soon' ? `in ${formatMinutes(urgency.minutes)}` : urgency.is;
}

interface DueRowProps extends ComponentProps<typeof EntryRow> {
  /** Follows the time in the row's detail. */
  note?: string | false;
}

/** An `EntryRow` that says how it stands against the clock: soon, due, over or overdue. */
export const DueRow = memo(function DueRow({ note, ...row }: DueRowProps): ReactNode {
  const format = useFormat();
  const now = useNow();
  const snoozes = useRecords((records) => records.snoozes);
  const { entry } = row;
  const { occurrence, title, allDay, day, start, state } = entry;

  if (isFromEarlier(entry, now)) {
    const when = allDay ? format.nearDay(day) : format.time(start);
    if (state !== 'open') return <EntryRow detail={joinDetails(when, state, note)} {...row} />;
    const skip = (
      <Button
        label="Skip"
        spokenLabel={`Skip ${title}`}
        small
        onPress={() =>
          setOccurrenceState(occurrence, 'skipped', joinDetails(`Skipped ${title}`, when))
        }
      />
    );
    return (
      <EntryRow
        detail={joinDetails(when, describeSteps(entry.item), note)}
        detailTone="bad"
        {...(!canMove(entry) && { actions: skip })}
        {...row}
      />
    );
  }

  const urgency = state === 'open' ? urgencyOf(entry, snoozes, now) : null;
  const status = urgency ? describeUrgency(urgency, format) : describeOutcome(entry, format);
  const over = state === 'open' && hasPassed(entry, now.local);
  const detail = joinDetails(describeEntry(entry, format, over ? 'over' : status), note);
  // By day, a bare "03:00" reads as the dose that has gone by.
  const isTonight =
    !allDay && dayOf(start) > now.calendarDay && userDayOf(start, now) === now.today;
  return (
    <EntryRow
      detail={isTonight ? `Tonight ${detail}` : detail}
      detailTone={urgency?.is === 'due' ? 'warning' : 'muted'}
      dimmed={over}
      {...row}
    />
  );
});
