import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useBusy } from '@/components/common/useBusy';
import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { clockOf } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { capitalize, countOf } from '@/rules/words';
import { applyRestore, type StagedRestore } from '@/stores/backup/restore';
import { useRecordsStore } from '@/stores/records';
import { catchUp } from '@/stores/session';
import { CountTable } from './CountTable';

const WARNINGS = {
  backup: 'All records and documents now on this phone will be replaced by those in the backup.',
  snapshot: 'Whatever was changed after this snapshot will be lost. Your documents stay.',
};

interface RestorePreviewProps {
  staged: StagedRestore;
  onEnd(restored: boolean): void;
}

export function RestorePreview({ staged, onEnd }: RestorePreviewProps): ReactNode {
  const format = useFormat();
  const { status, records: current } = useRecordsStore();
  const [busy, whileBusy] = useBusy();
  const { kind, made, records, files } = staged;
  const withoutFile = files ? records.documents.size - files.names.length : 0;
  const columns = [
    ...(status === 'ready' ? [{ title: 'Now', records: current }] : []),
    { title: capitalize(kind), records },
  ];

  async function restore(): Promise<void> {
    const restored = await applyRestore(staged);
    onEnd(restored);
    if (restored) await catchUp();
  }

  return (
    <Screen
      eyebrow={`Made ${formatDay(made.today, 'medium')} at ${format.clock(clockOf(made.local))}`}
      title={`Restore this ${kind}?`}
      dock={
        <>
          <Button label="Cancel" grow disabled={busy} onPress={() => onEnd(false)} />
          <Button
            label={busy ? 'Restoring…' : files ? 'Replace all' : 'Restore records'}
            variant={status === 'ready' ? 'danger' : 'solid'}
            grow
            disabled={busy}
            onPress={() => whileBusy(restore)}
          />
        </>
      }
    >
      <ScrollArea tabIndex={0}>
        <Banner icon={TriangleAlert} text={WARNINGS[kind]} />
        <CountTable columns={columns} />
        {withoutFile > 0 && (
          <Hint>The backup has no file for {countOf(withoutFile, 'document')}.</Hint>
        )}
      </ScrollArea>
    </Screen>
  );
}
