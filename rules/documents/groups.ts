import { linksTo } from '@/rules/attachments/links';
import type { OwnerKind } from '@/rules/attachments/schema';
import type { Records } from '@/rules/records/records';
import { newestDocuments } from './overview';
import type { StoredDocument } from './schema';

/** What a document belongs to. */
export type DocumentGroup = 'unattached' | 'receipts' | 'planner' | 'bills' | 'health';

const GROUP_OF_OWNER: Record<OwnerKind, DocumentGroup> = {
  expenses: 'receipts',
  refunds: 'receipts',
  incomes: 'receipts',
  plannerItems: 'planner',
  bills: 'bills',
  reminders: 'health',
  labSummaries: 'health',
};

/** Newest first. A document with several owners can be in several groups. */
export function groupDocuments(records: Records): Record<DocumentGroup, StoredDocument[]> {
  const groups: Record<DocumentGroup, StoredDocument[]> = {
    unattached: [],
    receipts: [],
    planner: [],
    bills: [],
    health: [],
  };
  for (const stored of newestDocuments(records.documents)) {
    const links = linksTo(records, { kind: 'documents', id: stored.id });
    if (links.length === 0) groups.unattached.push(stored);
    for (const group of new Set(links.map(({ ownerKind }) => GROUP_OF_OWNER[ownerKind])))
      groups[group].push(stored);
  }
  return groups;
}

export function isOnlyReceipt(records: Records, { id }: StoredDocument): boolean {
  const links = linksTo(records, { kind: 'documents', id });
  return links.length > 0 && links.every((link) => GROUP_OF_OWNER[link.ownerKind] === 'receipts');
}
