import { create } from 'zustand';
import { changedCollections, checkWritten, type Records } from '@/rules/records/records';
import { finish, type Steps } from '@/rules/steps';
import {
  addImported,
  holdsImported,
  removeImported,
  type Replaced,
} from '@/rules/transfer/changes';
import { heldVersions } from '@/rules/transfer/ics/replace';
import type { ImportPlan } from '@/rules/transfer/importPlan';
import { checkFileSize } from '@/rules/transfer/limits';
import { type Corrections, type Review, reviewSource } from '@/rules/transfer/review';
import { openSource, type Source } from '@/rules/transfer/source';
import { currentMoment } from '@/stores/clock';
import { readWholeFile } from '@/stores/files/wholeFiles';
import { notify } from '@/stores/notices';
import { createPace, type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { commit, currentRecords, useRecords, withdrawOffer } from '@/stores/records';
import { yieldToUi } from '@/stores/yieldToUi';

/** A file on its way in. Nothing has been changed yet. */
export interface PendingImport {
  name: string;
  source: Source;
  corrections: Corrections;
  review: Review;
  /** The records that it was reviewed against. */
  records: Records;
}

export interface FinishedImport {
  name: string;
  rows: ImportPlan['rows'];
  replaced: Replaced;
}

/** Opening a file is about this much of the work up to its preview. */
const OPENING_SHARE = 0.3;

/** Kept until the app is closed, so that the user can look around before deciding to undo it. */
export const useImports = create<{ last?: FinishedImport }>(() => ({}));

export function useUndoableImport(): FinishedImport | undefined {
  const { last } = useImports();
  return useRecords((records) => (last && holdsImported(records, last.rows) ? last : undefined));
}

export async function reviewImport(
  { name, source }: Pick<PendingImport, 'name' | 'source'>,
  corrections: Corrections,
  pace: Pace,
): Promise<PendingImport> {
  const records = currentRecords();
  const context = { now: currentMoment(), newId: ports().system.newId };
  const review = await runSteps(reviewSource(source, corrections, records, context), pace);
  return { name, source, corrections, review, records };
}

/** Another `encoding` gives other headers, so columns and answers start afresh. */
export async function openImport(
  name: string,
  bytes: Uint8Array,
  pace: Pace,
  encoding?: string,
): Promise<PendingImport> {
  const opening = openSource(bytes, encoding);
  const source = await runSteps(opening, (fraction) => pace(fraction * OPENING_SHARE));
  return reviewImport({ name, source }, { answers: {} }, (fraction) =>
    pace(OPENING_SHARE + fraction * (1 - OPENING_SHARE)),
  );
}

/** Gives nothing when the user cancels. */
export async function pickImport(pace: Pace): Promise<PendingImport | undefined> {
  const picked = await ports().exchange.pick(checkFileSize);
  if (!picked) return undefined;
  try {
    return await openImport(picked.name, await readWholeFile(picked.path), pace);
  } finally {
    await ports().files.remove(picked.path);
  }
}

/** Works a large change out ahead, with pauses. Only if something is recorded meanwhile is that done again. */
async function commitInSteps(
  change: (records: Records) => Steps<Records>,
  pace: Pace,
): Promise<boolean> {
  const before = currentRecords();
  const after = await runSteps(change(before), () => pace(0));
  await runSteps(checkWritten(before, after), pace);
  await yieldToUi();
  // Its toast is long gone, and weighing an earlier Undo against this change would take long.
  withdrawOffer();
  return commit((records) =>
    records.settings === before.settings && changedCollections(before, records).length === 0
      ? { ...after, device: records.device }
      : finish(change(records)),
  );
}

/** Adds everything in one change. Gives false if that could not be saved. */
export async function confirmImport(
  { name, records: planned }: PendingImport,
  { rows }: ImportPlan,
  pace: Pace,
): Promise<boolean> {
  const { today } = currentMoment();
  let replaced: Replaced = {};
  const saved = await commitInSteps(function* (records) {
    const plannerItems = heldVersions(records, rows.plannerItems);
    yield;
    const after = yield* addImported(records, rows, planned, today);
    const deletedImports = records.deletedImports.rowsNotIn(after.deletedImports);
    replaced = { plannerItems, deletedImports };
    return after;
  }, pace);
  if (saved) useImports.setState({ last: { name, rows, replaced } });
  return saved;
}

export async function undoImport({ rows, replaced }: FinishedImport): Promise<void> {
  const undoing = commitInSteps((records) => removeImported(records, rows, replaced), createPace());
  if (!(await undoing)) return;
  useImports.setState({ last: undefined });
  notify({ text: 'Import undone' });
}
