import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { FileCheck } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { confirm } from '@/components/ui/sheets/confirm';
import { describeAdded } from '@/rules/transfer/summary';
import { type FinishedImport, undoImport, useUndoableImport } from '@/stores/transfer/importing';

async function askAndUndo(finished: FinishedImport, added: string): Promise<void> {
  const agreed = await confirm({
    title: 'Undo this import?',
    text: `This removes ${added}, with any changes that you have made to them since.${finished.replaced.plannerItems?.length ? ' Events that it updated go back to how they were.' : ''}`,
    confirmLabel: 'Remove',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (agreed) await undoImport(finished);
}

export function LastImport(): ReactNode {
  const last = useUndoableImport();
  const { largeText } = useTheme();
  const added = describeAdded(last?.rows ?? {}, useFormat().decimalMark);
  useAnnouncement(last && `Imported ${added}`);
  return (
    last && (
      <>
        <SectionTitle title="Imported" tone="good" note="Undo stays until you close Daykeep" />
        <Row
          title={added}
          detail={last.name}
          startIcon={!largeText && <Icon glyph={FileCheck} tone="good" size={22} />}
          actions={
            <Button
              label="Undo"
              spokenLabel="Undo the import"
              small
              onPress={() => askAndUndo(last, added)}
            />
          }
        />
      </>
    )
  );
}
