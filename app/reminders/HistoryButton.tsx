import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { History } from '@/components/icons/glyphs';

/** Leads from a form's heading to a reminder's history. */
export function HistoryButton({ onPress }: { onPress(): void }): ReactNode {
  const { largeText } = useTheme();
  return <Button label="History" icon={History} iconOnly={largeText} small onPress={onPress} />;
}
