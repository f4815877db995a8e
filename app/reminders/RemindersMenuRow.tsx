import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { MenuRow } from '@/components/ui/MenuRow';
import { reminderOverview } from '@/rules/reminders/overview';
import { joinDetails } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { describeNext } from './describeSchedule';

export function RemindersMenuRow(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const all = reminderOverview(useAllRecords(), useNow().local);
  const active = all.filter(({ status }) => status === 'active');
  const next = active[0]?.next;
  const idle = all.length > 0 ? 'None active' : 'No reminders yet';
  const detail = next ? joinDetails(`${active.length} active`, describeNext(next, format)) : idle;
  return (
    <MenuRow
      icon={Bell}
      title="Reminders"
      detail={detail}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
