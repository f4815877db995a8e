import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useEffect, useState } from 'react';
import { ProgressScreen } from '@/app/jobs/ProgressScreen';
import { useJob } from '@/app/jobs/useJob';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Icon } from '@/components/icons/Icon';
import { Headline, type HeadlineProps } from '@/components/ui/Headline';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import {
  discardStaged,
  pickBackup,
  type StagedRestore,
  stageSnapshot,
} from '@/stores/backup/restore';
import { listSnapshots, type Snapshot } from '@/stores/backup/snapshots';
import { logError } from '@/stores/errors/report';
import type { Pace } from '@/stores/pace';
import { RestorePreview } from './RestorePreview';

const NOT_READ = 'The file could not be read or unpacked.';

interface RestoreFlowProps {
  title: string;
  eyebrow: string;
  headline: HeadlineProps;
  /** The dock's first control. */
  leave: ReactNode;
  onRestored?(): void;
  /** Further choices, under the snapshots. */
  children?: ReactNode;
}

/** From choosing a backup or a snapshot to restoring it. It needs no navigator, as recovery has none. */
export function RestoreFlow({
  title,
  eyebrow,
  headline,
  leave,
  onRestored,
  children,
}: RestoreFlowProps): ReactNode {
  const format = useFormat();
  const { fraction, error, run, cancel } = useJob('restoring', NOT_READ);
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);
  const [staged, setStaged] = useState<StagedRestore>();

  useEffect(
    () => void listSnapshots().then(setSnapshots, (error) => logError('restoring', error)),
    [],
  );
  useEffect(() => staged && (() => void discardStaged(staged)), [staged]);

  async function stage(task: (pace: Pace) => Promise<StagedRestore | undefined>): Promise<void> {
    const result = await run(task);
    if (result) setStaged(result);
  }
  function end(restored: boolean): void {
    setStaged(undefined);
    if (restored) onRestored?.();
  }

  if (staged) return <RestorePreview staged={staged} onEnd={end} />;
  if (fraction !== null) {
    return (
      <ProgressScreen
        title={title}
        activity="Checking the file"
        fraction={fraction}
        onCancel={cancel}
      />
    );
  }
  return (
    <Screen
      eyebrow={eyebrow}
      title={title}
      dock={
        <>
          {leave}
          <Button label="Choose a file" variant="solid" grow onPress={() => stage(pickBackup)} />
        </>
      }
    >
      {/* The key scrolls a new error into view. */}
      <ScrollArea key={error} tabIndex={0}>
        {error === null ? (
          <Headline {...headline} />
        ) : (
          <Headline icon={FileX} title="Nothing was changed" text={error} alarming />
        )}
        {snapshots.length > 0 && <SectionTitle title="Daily snapshots" note="Records only" />}
        {snapshots.map((snapshot, i) => (
          <Row
            key={snapshot.path}
            title={format.time(snapshot.taken.local)}
            badge={i === 0 ? { text: 'Newest' } : undefined}
            startIcon={<Icon glyph={RotateCcw} />}
            endIcon={<Icon glyph={ChevronRight} size={18} />}
            onPress={() => stage((pace) => stageSnapshot(snapshot, pace))}
          />
        ))}
        {children}
      </ScrollArea>
    </Screen>
  );
}
