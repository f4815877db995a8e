import type { DecimalMark } from '@/rules/decimals';
import { memoize } from '@/rules/memoize';
import type { Table } from '@/rules/records/table';
import { compareText, type Day, daysBetween } from '@/rules/time/days';
import { countOf, joinDetails } from '@/rules/words';
import type { Expiry, StoredDocument } from './schema';
import { formatBytes } from './size';

export const newestDocuments = memoize(
  (documents: Table<StoredDocument>): readonly StoredDocument[] =>
    [...documents.all()].sort((a, b) => compareText(b.addedAt, a.addedAt)),
);

/** "8 files · 14 MB". */
export function describeDocuments(documents: Table<StoredDocument>, mark: DecimalMark): string {
  const bytes = documents.all().reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return joinDetails(countOf(documents.size, 'file'), formatBytes(bytes, mark));
}

export function isWithinNotice({ on, noticeDays }: Expiry, today: Day): boolean {
  return daysBetween(today, on) <= noticeDays;
}
