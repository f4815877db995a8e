import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { isOverdue } from '@/rules/bills/dueDates';
import { billsByDueDate } from '@/rules/bills/overview';
import type { Bill } from '@/rules/bills/schema';
import type { Day } from '@/rules/time/days';
import { formatDayDistance } from '@/rules/time/wording';
import { useToday } from '@/stores/clock';
import { useRecords } from '@/stores/records';

function describeSoonest(bill: Bill | undefined, today: Day): string {
  if (!bill) return 'No bills yet';
  return bill.active ? `Next due ${formatDayDistance(bill.nextDue, today)}` : 'All paused';
}

export function BillsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const bills = useRecords((records) => billsByDueDate(records.bills));
  const overdue = bills.filter((bill) => isOverdue(bill, today)).length;
  return (
    <MenuRow
      icon={Receipt}
      title="Bills & Memberships"
      detail={overdue > 0 ? `${overdue} overdue` : describeSoonest(bills[0], today)}
      detailTone={overdue > 0 ? 'bad' : 'muted'}
      onPress={() => navigation.navigate('Bills')}
    />
  );
}
