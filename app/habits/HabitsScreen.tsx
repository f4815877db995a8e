import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function HabitsScreen(): ReactNode {
  return <Screen title="Habits" />;
}
