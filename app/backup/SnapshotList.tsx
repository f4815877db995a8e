import { type ReactNode, useEffect, useState } from 'react';
import { useFormat } from '@/components/common/format';
import { ChevronRight, RotateCcw, Undo2 } from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { ErrorLine } from '@/components/ui/Hint';
import { Row, type RowProps } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { WAY_BACK_DAYS } from '@/rules/backup/retention';
import { groupThousands } from '@/rules/decimals';
import { joinDetails } from '@/rules/words';
import { isDaily, listSnapshots, type Snapshot } from '@/stores/backup/snapshots';
import { useSnapshotStatus } from '@/stores/backup/upkeep';
import { listWaysBack, type WayBack } from '@/stores/backup/wayBack';
import { logError } from '@/stores/errors/report';

/** The earlier states that this phone keeps. */
export function SnapshotList({ onChoose }: { onChoose(snapshot: Snapshot): void }): ReactNode {
  const format = useFormat();
  // Each snapshot sets a new status, and replaces today's file.
  const status = useSnapshotStatus();
  const [[waysBack, snapshots], setLists] = useState<[WayBack[], Snapshot[]]>([[], []]);
  useEffect(() => {
    Promise.all([listWaysBack(), listSnapshots()]).then(setLists, (error) =>
      logError('restoring', error),
    );
  }, [status]);

  function row(snapshot: Snapshot, glyph: Glyph, texts: RowProps): ReactNode {
    return (
      <Row
        key={isDaily(snapshot) ? `${snapshot.serial || snapshot.path}` : snapshot.path}
        {...texts}
        startIcon={<Icon glyph={glyph} />}
        endIcon={<Icon glyph={ChevronRight} size={18} />}
        onPress={() => onChoose(snapshot)}
      />
    );
  }
  const counted = (count: number): string =>
    `${groupThousands(count, format.decimalMark)} ${count === 1 ? 'record' : 'records'}`;
  const daily = snapshots.filter(isDaily);
  return (
    <>
      {waysBack.length > 0 && (
        <SectionTitle title="Undo a restore" note={`Kept for ${WAY_BACK_DAYS} days`} />
      )}
      {waysBack.map((kept) =>
        row(kept, Undo2, {
          title: kept.kind === 'tried' ? 'What you tried last' : 'Before the restore',
          detail: joinDetails(
            format.time(kept.taken.local),
            kept.holds && counted(kept.holds.records),
          ),
        }),
      )}
      {daily.length > 0 && <SectionTitle title="Snapshots" note="Records only" />}
      <ErrorLine error={status.problem} />
      {daily.map((snapshot, i) =>
        row(snapshot, RotateCcw, {
          title: format.time(snapshot.taken.local),
          badge: i === 0 ? { text: 'Newest' } : undefined,
        }),
      )}
    </>
  );
}
