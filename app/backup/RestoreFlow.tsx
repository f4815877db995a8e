import { type ReactNode, useEffect, useState } from 'react';
import { ProgressScreen } from '@/app/jobs/ProgressScreen';
import { useJob } from '@/app/jobs/useJob';
import { Button } from '@/components/common/Button';
import { ArchiveRestore, FileX, Wrench } from '@/components/icons/glyphs';
import { Headline, type HeadlineProps } from '@/components/ui/Headline';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { KeyTest } from '@/stores/backup/protectedFile';
import type { Repair } from '@/stores/backup/repair';
import {
  type AskForKey,
  discardStaged,
  pickBackup,
  type StagedRestore,
  stageRepair,
  stageSnapshot,
} from '@/stores/backup/restore';
import type { Pace } from '@/stores/pace';
import { FooterButton } from './FooterButton';
import { TypeKey } from './KeyScreens';
import { RestorePreview } from './RestorePreview';
import { SnapshotList } from './SnapshotList';

const NOT_READ = 'The file could not be read or unpacked.';

const INVITATION: HeadlineProps = {
  icon: ArchiveRestore,
  title: 'Bring back a backup',
  text: 'Choose a Daykeep backup file. You will see what it holds before anything is replaced.',
};

interface RestoreFlowProps {
  title?: string;
  eyebrow?: string;
  headline?: HeadlineProps;
  /** The dock's first control. */
  leave: ReactNode;
  /** Offered before all else. */
  repair?: Repair | null;
  onRestored?(): void;
  /** Further choices, under the snapshots. */
  children?: ReactNode;
}

/** From choosing a backup or a snapshot to restoring it. It needs no navigator, as recovery has none. */
export function RestoreFlow({
  title = 'Restore',
  eyebrow = 'From any phone',
  headline = INVITATION,
  leave,
  repair,
  onRestored,
  children,
}: RestoreFlowProps): ReactNode {
  const { fraction, error, run, cancel } = useJob('restoring', NOT_READ);
  const [staged, setStaged] = useState<StagedRestore>();
  const [question, setQuestion] = useState<{ fits: KeyTest; answer(key?: string): void }>();

  useEffect(() => staged && (() => void discardStaged(staged)), [staged]);
  useEffect(() => question && (() => question.answer()), [question]);

  const askForKey: AskForKey = (fits) =>
    new Promise<string | undefined>((answer) => setQuestion({ fits, answer })).finally(() =>
      setQuestion(undefined),
    );
  async function stage(task: (pace: Pace) => Promise<StagedRestore | undefined>): Promise<void> {
    const result = await run(task);
    if (result) setStaged(result);
  }
  function end(restored: boolean): void {
    setStaged(undefined);
    if (restored) onRestored?.();
  }

  if (staged) return <RestorePreview staged={staged} onEnd={end} />;
  if (question) {
    return (
      <TypeKey
        eyebrow={title}
        title="This backup is protected"
        text="Type the recovery key that you kept when you turned protection on."
        fits={question.fits}
        misfit="This is not the key of this backup. Check each character."
        confirmLabel="Open"
        onKey={question.answer}
        onLeave={() => question.answer()}
      />
    );
  }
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
      footer={
        repair && (
          <FooterButton
            label="Repair"
            icon={Wrench}
            variant="solid"
            onPress={() => stage(() => stageRepair(repair))}
          />
        )
      }
      dock={
        <>
          {leave}
          <Button
            label="Choose a file"
            variant={repair ? 'bracket' : 'solid'}
            grow
            onPress={() => stage((pace) => pickBackup(pace, askForKey))}
          />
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
        <SnapshotList onChoose={(snapshot) => stage((pace) => stageSnapshot(snapshot, pace))} />
        {children}
      </ScrollArea>
    </Screen>
  );
}
