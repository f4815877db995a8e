import { marksSummary } from '@/rules/agenda/marks';
import { paymentsSummary } from '@/rules/bills/payments';
import { checkedBeforeCreation } from '@/rules/habits/checks';
import { lastPayday } from '@/rules/money/income';
import { hasListOnToday } from '@/rules/notes/checklist';
import { tasksSettledOn } from '@/rules/planner/missed';
import { remindersSettledOn } from '@/rules/reminders/missed';
import type { CollectionName } from './collections';
import type { Summary } from './summary';

type AnySummary = Pick<Summary<CollectionName, unknown>, 'name' | 'of' | 'remember'> & {
  restsOn?: { name: CollectionName };
};

/** Those that are saved, one for a collection at most. Each is declared beside the rule that uses it. */
export const SUMMARIES: AnySummary[] = [
  tasksSettledOn,
  remindersSettledOn,
  marksSummary,
  checkedBeforeCreation,
  paymentsSummary,
  lastPayday,
  hasListOnToday,
];

export function summaryFor(name: CollectionName): AnySummary | undefined {
  return SUMMARIES.find((summary) => summary.name === name);
}
