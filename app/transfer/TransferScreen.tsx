import { type ReactNode, useState } from 'react';
import { ProgressScreen } from '@/app/jobs/ProgressScreen';
import { useJob } from '@/app/jobs/useJob';
import type { Answers } from '@/rules/transfer/questions';
import type { Corrections } from '@/rules/transfer/review';
import type { Pace } from '@/stores/pace';
import { shareExport } from '@/stores/transfer/exporting';
import {
  confirmImport,
  openImport,
  type PendingImport,
  pickImport,
  reviewImport,
} from '@/stores/transfer/importing';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { TransferMenu } from './TransferMenu';

const FAILED = 'The file could not be read or written. Nothing was changed.';
const READING = 'Reading the file';

export function TransferScreen(): ReactNode {
  const { fraction, error, run, cancel } = useJob('importing or exporting', FAILED);
  const [activity, setActivity] = useState(READING);
  const [pending, setPending] = useState<PendingImport>();
  const [editingColumns, setEditingColumns] = useState(false);

  /** The task gives the import to go on with, if there is one. */
  async function work(
    name: string,
    task: (pace: Pace) => Promise<PendingImport | void>,
    staysOnColumns = false,
  ): Promise<void> {
    await run(async (pace) => {
      setActivity(name);
      let next: PendingImport | undefined;
      try {
        next = (await task(pace)) ?? undefined;
      } finally {
        setPending(next);
        setEditingColumns(staysOnColumns && !!next);
      }
    });
  }

  if (fraction !== null) {
    return (
      <ProgressScreen
        title="Import and export"
        activity={activity}
        fraction={fraction}
        onCancel={cancel}
      />
    );
  }
  if (!pending) {
    return (
      <TransferMenu
        error={error}
        onPick={() => work(READING, pickImport)}
        onExport={(kind) => work('Writing the file', (pace) => shareExport(kind, pace))}
      />
    );
  }

  const { name, source, corrections, review } = pending;
  const giveUp = (): void => setPending(undefined);
  const correct = (changes: Corrections): Promise<void> =>
    work(READING, (pace) => reviewImport(pending, { ...corrections, ...changes }, pace));
  const reply = (answers: Answers): Promise<void> =>
    correct({ answers: { ...corrections.answers, ...answers } });
  const onColumns = source.format === 'table' ? () => setEditingColumns(true) : undefined;

  if (review.next === 'columns' || editingColumns) {
    return (
      source.format === 'table' && (
        <ColumnsStep
          pending={pending}
          key={source.encoding}
          source={source}
          onEncoding={(encoding) =>
            work(READING, (pace) => openImport(name, source.bytes, pace, encoding), true)
          }
          onCancel={review.next === 'columns' ? giveUp : () => setEditingColumns(false)}
          onDone={correct}
        />
      )
    );
  }
  if (review.next === 'question') {
    return (
      <QuestionStep
        name={name}
        question={review.question}
        onCancel={giveUp}
        onColumns={onColumns}
        onAnswer={(answer) => reply({ [review.question.topic]: answer })}
      />
    );
  }
  const skipsDeleted = review.settled.some(
    ({ topic, answer }) => topic === 'deleted' && answer === 'out',
  );
  return (
    <PreviewStep
      pending={pending}
      plan={review.plan}
      figures={review.figures}
      onCancel={giveUp}
      onColumns={onColumns}
      onBringBack={skipsDeleted ? () => reply({ deleted: 'in' }) : undefined}
      onConfirm={() =>
        work('Importing', async (pace) =>
          (await confirmImport(pending, review.plan, pace)) ? undefined : pending,
        )
      }
    />
  );
}
