import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function MoneyScreen(): ReactNode {
  return <Screen title="Money" />;
}
