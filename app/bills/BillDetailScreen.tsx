import { type ReactNode, useMemo } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Hexagon } from '@/components/icons/Hexagon';
import { BackButton } from '@/components/ui/Dock';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { paymentHistory } from '@/rules/bills/payments';
import type { BillPayment } from '@/rules/bills/schema';
import { capitalize, joinDetails } from '@/rules/words';
import { setBillActive, unpayBill } from '@/stores/bills';
import { useRecords } from '@/stores/records';
import { BillSummary } from './BillSummary';
import { askToMarkPaid } from './PaymentSheet';

function PaymentRow({ payment, latest }: { payment: BillPayment; latest: boolean }): ReactNode {
  const format = useFormat();
  return (
    <Row
      title={format.money(payment.amountMinor)}
      detail={joinDetails(
        `Paid ${format.day(payment.paidOn, 'short')}`,
        payment.due !== payment.paidOn && `due ${format.day(payment.due, 'short')}`,
      )}
      startIcon={<Hexagon filled size={20} color={useTheme().good} />}
      actions={
        latest && (
          <Button
            label="Undo"
            spokenLabel="Undo the last payment"
            small
            onPress={() => unpayBill(payment)}
          />
        )
      }
    />
  );
}

export function BillDetailScreen({ route, navigation }: RouteProps<'BillDetail'>): ReactNode {
  const { id } = route.params;
  const bill = useRecords((records) => records.bills.get(id));
  const payments = useRecords((records) => records.billPayments);
  const history = useMemo(() => paymentHistory(payments, id), [payments, id]);
  useLeaveWhenGone(bill);
  if (!bill) return null;
  return (
    <Screen
      eyebrow={capitalize(bill.kind)}
      title={bill.name}
      dock={
        <>
          <BackButton />
          <Button label="Edit" grow onPress={() => navigation.navigate('BillForm', { id })} />
          <Button
            label={bill.active ? 'Mark paid' : 'Resume'}
            variant="solid"
            grow
            onPress={() => (bill.active ? askToMarkPaid(bill) : setBillActive(id, true))}
          />
        </>
      }
    >
      <List
        data={history}
        ListHeaderComponent={<BillSummary bill={bill} history={history} />}
        ListEmptyComponent={<Hint>Each payment will be listed here.</Hint>}
        keyExtractor={(payment) => payment.id}
        renderItem={({ item, index }) => <PaymentRow payment={item} latest={index === 0} />}
      />
    </Screen>
  );
}
