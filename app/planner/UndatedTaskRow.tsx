import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import type { PlannerItem } from '@/rules/planner/schema';

export function UndatedTaskRow({ task }: { task: PlannerItem }): ReactNode {
  return <Row title={task.title} />;
}
