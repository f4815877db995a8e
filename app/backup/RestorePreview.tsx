import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useBusy } from '@/components/common/useBusy';
import { FileX, TriangleAlert, Wrench } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { describeGaps, listNames } from '@/rules/backup/gaps';
import { describeInvalidRows } from '@/rules/backup/invalidRows';
import { WAY_BACK_DAYS } from '@/rules/backup/retention';
import { isBlank } from '@/rules/backup/status';
import { clockOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { formatDay } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { applyRestore, type StagedRestore } from '@/stores/backup/restore';
import { useRecordsStore } from '@/stores/records';
import { catchUp } from '@/stores/session';
import { CountTable } from './CountTable';

const WAY_BACK = `What is here now is kept under Restore for ${WAY_BACK_DAYS} days.`;

const WORDING = {
  backup: {
    title: 'Restore this backup?',
    column: 'Backup',
    action: 'Replace all',
    warning: 'All records and documents now on this phone will be replaced by those in the backup.',
  },
  snapshot: {
    title: 'Restore this snapshot?',
    column: 'Snapshot',
    action: 'Restore records',
    warning: 'Whatever was changed after this snapshot will be taken back. Your documents stay.',
  },
  wayBack: {
    title: 'Undo the restore?',
    column: 'Before',
    action: 'Undo the restore',
    warning: 'All records and documents will be as they were just before that restore.',
  },
  repair: {
    title: 'Repair your records?',
    column: 'Repaired',
    action: 'Repair records',
    warning: '',
  },
};

interface RestorePreviewProps {
  staged: StagedRestore;
  onEnd(restored: boolean): void;
}

export function RestorePreview({ staged, onEnd }: RestorePreviewProps): ReactNode {
  const format = useFormat();
  const { status, records: current } = useRecordsStore();
  const [busy, whileBusy] = useBusy();
  const { kind, made, records, files, damagedFiles = [], patches = [], invalid = [] } = staged;
  const { title, column, action, warning } = WORDING[kind];
  const withoutFile = files ? records.documents.size - files.names.length - damagedFiles.length : 0;
  const columns = [
    ...(status === 'ready' ? [{ title: 'Now', records: current }] : []),
    { title: column, records },
  ];
  const when = ({ today, local }: Moment): string =>
    `${formatDay(today, 'medium')} at ${format.clock(clockOf(local))}`;

  async function restore(): Promise<void> {
    const restored = await applyRestore(staged);
    onEnd(restored);
    if (restored) await catchUp();
  }

  return (
    <Screen
      eyebrow={made ? `Made ${when(made)}` : 'Keeps all that can be read'}
      title={title}
      dock={
        <>
          <Button label="Cancel" grow disabled={busy} onPress={() => onEnd(false)} />
          <Button
            label={busy ? 'Restoring…' : damagedFiles.length > 0 ? 'Replace anyway' : action}
            variant={status === 'ready' ? 'danger' : 'solid'}
            grow
            disabled={busy}
            onPress={() => whileBusy(restore)}
          />
        </>
      }
    >
      <ScrollArea tabIndex={0}>
        {damagedFiles.length > 0 && (
          <Banner
            icon={FileX}
            tone="bad"
            text={`This backup has ${countOf(damagedFiles.length, 'damaged document')}, which would show as unavailable: ${listNames(damagedFiles.map((name) => `“${name}”`))}. Try another copy first, if you have one.`}
          />
        )}
        {patches.map(({ gaps, from }, i) => (
          <Banner
            key={i}
            icon={from ? Wrench : FileX}
            tone={from ? 'warning' : 'bad'}
            text={
              from
                ? `Damaged, and filled in as on ${when(from)}: ${describeGaps(gaps)}. Any later change there is lost.`
                : `Damaged, with no snapshot to fill it in: ${describeGaps(gaps)}. What cannot be read there is lost.`
            }
          />
        ))}
        {!!warning && (
          <Banner
            icon={TriangleAlert}
            text={isBlank(current) ? warning : `${warning} ${WAY_BACK}`}
          />
        )}
        <CountTable columns={columns} />
        {invalid.length > 0 && <Hint>This leaves out {describeInvalidRows(invalid)}.</Hint>}
        {withoutFile > 0 && (
          <Hint>The backup has no file for {countOf(withoutFile, 'document')}.</Hint>
        )}
      </ScrollArea>
    </Screen>
  );
}
