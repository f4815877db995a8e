import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PlannerScreen(): ReactNode {
  return <Screen title="Planner" />;
}
