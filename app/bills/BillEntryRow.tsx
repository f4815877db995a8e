import { memo, type ReactNode } from 'react';
import { EntryRow } from '@/app/agenda/EntryRow';
import { useFormat } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { owedFor } from '@/rules/bills/dueSoon';
import { describeArrears } from '@/rules/bills/overview';
import { formatDayDistance } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { useRecords } from '@/stores/records';

/** A bill's row on Today. */
export const BillEntryRow = memo(function BillEntryRow({
  entry,
}: {
  entry: AgendaEntry;
}): ReactNode {
  const format = useFormat();
  const { day, state, occurrence } = entry;
  const automatic = useRecords((records) => records.bills.get(occurrence.id)?.autoPay);
  const paid = state === 'done';
  const overdue = !paid && day < format.today;
  const arrears = useRecords((records) => {
    const bill = overdue ? records.bills.get(occurrence.id) : undefined;
    const behind = bill && describeArrears(records, bill, format.today);
    return behind && `${behind}, ${format.money(owedFor(records, [entry], format.today))} in all`;
  });
  return (
    <EntryRow
      entry={entry}
      badge={overdue ? { text: 'Overdue', tone: 'bad' } : undefined}
      detail={joinDetails(
        format.day(day),
        paid ? 'paid' : (arrears ?? formatDayDistance(day, format.today)),
        automatic && !overdue && 'automatic',
      )}
    />
  );
});
