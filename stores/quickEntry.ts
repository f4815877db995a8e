import { formatReading } from '@/rules/health/wording';
import { categoryOf } from '@/rules/money/categories';
import type { TransactionDetails } from '@/rules/money/transactionDraft';
import { blankNote, writeNote } from '@/rules/notes/changes';
import * as entries from '@/rules/quickEntry/addEntry';
import type { CheckedEntry } from '@/rules/quickEntry/check';
import type { EntryDraft } from '@/rules/quickEntry/draft';
import type { EntryContext } from '@/rules/quickEntry/log';
import { joinDetails } from '@/rules/words';
import { alertWording } from './alerts/wording';
import type { Attached } from './attachments';
import { currentMoment, currentRegion } from './clock';
import { saveVital } from './health';
import { describeLimitAfter, saveExpense, saveIncome, saveRefund } from './money';
import { ports } from './ports';
import { commit, currentRecords } from './records';

export interface Added {
  /** Says where it went. */
  text: string;
  /** Today shows it. */
  inSight?: boolean;
}

async function addPlan(draft: EntryDraft): Promise<Added | null> {
  const id = ports().system.newId();
  if (!(await commit((records, { now }) => entries.addEntry(records, draft, id, now)))) return null;
  const elsewhere = entries.describeWhereAdded(currentRecords(), draft, id, currentMoment());
  return { text: joinDetails(draft.title, elsewhere ?? 'Saved on Today'), inSight: !elsewhere };
}

async function addExpense(
  { kind, repeat, ...expense }: TransactionDetails,
  receipts?: Attached,
): Promise<Added | null> {
  const { categoryId, ...income } = expense;
  const saved = await (kind === 'income'
    ? saveIncome(income, undefined, receipts)
    : (kind === 'refund' ? saveRefund : saveExpense)(expense, undefined, receipts));
  if (!saved) return null;
  const records = currentRecords();
  const amount = alertWording(records).money(expense.amountMinor);
  if (kind !== 'expense') return { text: joinDetails(`${amount} ${kind}`, 'Saved in Money') };
  const category = describeLimitAfter(expense) ?? categoryOf(records.categories, categoryId).name;
  return { text: joinDetails(amount, 'Saved in Money', category) };
}

/** Gives null when nothing was saved. Only an expense takes the `receipts`. */
export async function addEntry(entry: CheckedEntry, receipts?: Attached): Promise<Added | null> {
  if (entry.type === 'expense') return addExpense(entry.details, receipts);
  if (entry.type === 'reading') {
    const figure = formatReading(entry.details, currentRegion().decimalMark);
    return (await saveVital(entry.details))
      ? { text: joinDetails(figure, 'Saved in Health, under More') }
      : null;
  }
  if (entry.type !== 'note') return addPlan(entry);
  const saved = await commit((records, context) =>
    writeNote(
      records,
      { ...blankNote(context.newId(), 'text', context), ...entry.details },
      context.now,
    ),
  );
  return saved ? { text: 'Saved in Notes, under More' } : null;
}

export function entryContext(): EntryContext {
  const { local, today, dayEnd, instant, zone } = currentMoment();
  const records = currentRecords();
  const { decimalMark } = currentRegion();
  return {
    now: local,
    today,
    dayEnd,
    moment: { instant, zone },
    records,
    currencySymbol: records.settings.currencySymbol,
    decimalMark,
  };
}
