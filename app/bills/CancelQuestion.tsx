import type { ReactElement, ReactNode } from 'react';
import { useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { membershipsToDecide, type Undecided } from '@/rules/bills/cancelBy';
import { chargesSinceDeadline } from '@/rules/bills/payments';
import { totalOf } from '@/rules/money/ledger';
import type { Records } from '@/rules/records/records';
import type { Moment } from '@/rules/time/moment';
import { joinDetails } from '@/rules/words';
import { cancelMembership, keepMembership } from '@/stores/bills';
import { readRecords } from '@/stores/records';

/** "Free trial ends 15 Jan". */
export function describeDeadline(
  { cancelBy: { day, freeTrial } }: Undecided,
  format: Format,
): string {
  const [coming, passed] = freeTrial
    ? ['Free trial ends', 'Free trial ended']
    : ['Cancel by', 'Was to cancel by'];
  return `${day < format.today ? passed : coming} ${format.day(day, 'short')}`;
}

/** A late answer finds payments that the app has logged, which only the user can vouch for. */
async function cancel(bill: Undecided, { money }: Format): Promise<void> {
  const logged = totalOf(await readRecords((records) => chargesSinceDeadline(records, bill)));
  const inTime =
    logged === 0 ||
    (await chooseOption(`Did ${bill.name} charge you ${money(logged)}?`, [
      { value: true, label: 'No, I cancelled in time', detail: 'Takes it out of your expenses' },
      { value: false, label: 'Yes, I was charged' },
    ]));
  if (inTime !== undefined) await cancelMembership(bill, inTime);
}

export function CancelOrKeep({ bill }: { bill: Undecided }): ReactNode {
  const format = useFormat();
  return (
    <>
      <Button
        label="Cancelled"
        spokenLabel={`Cancelled ${bill.name}`}
        small
        onPress={() => cancel(bill, format)}
      />
      <Button
        label="Keep"
        spokenLabel={`Keep ${bill.name}`}
        small
        onPress={() => keepMembership(bill)}
      />
    </>
  );
}

function QuestionRow({ bill }: { bill: Undecided }): ReactNode {
  const format = useFormat();
  const open = useOpenOccurrence();
  return (
    <Row
      title={bill.name}
      detail={joinDetails(describeDeadline(bill, format), format.money(bill.amountMinor))}
      detailTone="warning"
      onPress={() => open({ source: 'cancelBy', id: bill.id, slot: bill.cancelBy.day })}
      actions={<CancelOrKeep bill={bill} />}
    />
  );
}

/** Today's section of the memberships that wait for an answer. */
export function cancelQuestionRows(records: Records, { today }: Moment): ReactElement[] {
  const rows = membershipsToDecide(records, today).map((bill) => (
    <QuestionRow key={`cancelBy ${bill.id}`} bill={bill} />
  ));
  return rows.length > 0
    ? [<SectionTitle key="cancelBy" title="Cancelled, or keep?" />, ...rows]
    : [];
}
