import { setOccurrenceState } from '@/rules/agenda/agenda';
import { markOf } from '@/rules/agenda/marks';
import type { Occurrence, ReminderOccurrence } from '@/rules/agenda/schema';
import * as changes from '@/rules/medicines/changes';
import type { Medicine } from '@/rules/medicines/dose';
import type { StockChange } from '@/rules/medicines/schema';
import * as stock from '@/rules/medicines/stock';
import type { ReminderDraft } from '@/rules/reminders/draft';
import { tickWarning } from '@/rules/reminders/tickWarning';
import { countOf } from '@/rules/words';
import { describeWarning } from './agenda';
import { type Attached, commitAttaching } from './attachments';
import { currentMoment } from './clock';
import { ports } from './ports';
import { commit, currentRecords } from './records';

export function addStartedMedicine(
  draft: ReminderDraft,
  start: changes.EarlyStart,
  attached?: Attached,
): Promise<boolean> {
  return commitAttaching({ kind: 'reminders' }, attached, (records, context) =>
    changes.addStartedMedicine(records, draft, start, context),
  );
}

/** Ticks those of one minute's doses that are still open. */
export function takeDoses(doses: Occurrence[]): Promise<boolean> {
  ports().system.tap();
  const title = countOf(doses.length, 'medicine');
  return commit(
    (records, context) =>
      doses
        .filter(({ id, slot }) => !markOf(records, id, slot))
        .reduce((next, dose) => setOccurrenceState(next, dose, 'done', context), records),
    (before) => {
      const warning = doses[0] && tickWarning(before, doses[0], 'done', currentMoment());
      return warning ? describeWarning({ ...warning, title }) : `Took ${title}`;
    },
  );
}

export function takeAsNeeded({ id, title }: Medicine): Promise<boolean> {
  ports().system.tap();
  return commit((records, { now }) => changes.takeAsNeeded(records, id, now), `Took ${title}`);
}

function titleOf(id: string): string | undefined {
  return currentRecords().reminders.get(id)?.title;
}

export function correctMark(
  occurrence: ReminderOccurrence,
  correction: changes.Correction,
): Promise<boolean> {
  return commit(
    (records, { now }) => changes.correctMark(records, occurrence, correction, now),
    () => `${titleOf(occurrence.id)} corrected`,
  );
}

export function changeStock(
  id: string,
  change: Pick<StockChange, 'kind' | 'quantity'>,
): Promise<boolean> {
  return commit(
    (records, { now }) => stock.changeStock(records, id, change, now),
    () =>
      change.kind === 'refill' ? `${titleOf(id)} refilled` : `Stock of ${titleOf(id)} corrected`,
  );
}
