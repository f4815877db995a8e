import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { latestReading } from '@/rules/health/readings';
import type { Records } from '@/rules/records/records';
import { type Day, daysBetween } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { formatDay, formatDayDistance } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

/** Beyond this, a date says more than a count of days. */
const RECENT_DAYS = 30;

function describeHealth({ vitals, labSummaries }: Records, today: Day): string {
  const latest = latestReading(vitals);
  if (!latest)
    return labSummaries.size > 0
      ? countOf(labSummaries.size, 'lab summary', 'lab summaries')
      : 'No readings yet';
  const day = dayOf(latest.at);
  const days = daysBetween(day, today);
  const recent = days >= 0 && days <= RECENT_DAYS;
  return `Last reading ${recent ? formatDayDistance(day, today) : formatDay(day, 'short', today)}`;
}

export function HealthMenuRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={HeartPulse}
      title="Health"
      detail={describeHealth(useAllRecords(), useToday())}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
