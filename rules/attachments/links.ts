import type { StoredDocument } from '@/rules/documents/schema';
import { groupBy } from '@/rules/groupBy';
import type { LabSummary } from '@/rules/health/schema';
import { memoize } from '@/rules/memoize';
import { collectionOf } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import type { Table } from '@/rules/records/table';
import { type Attachment, attachmentKey, keyOf, type Owner, type Target } from './schema';

function ownerOf({ ownerKind, ownerId }: Attachment): Owner {
  return { kind: ownerKind, id: ownerId };
}

function targetOf({ targetKind, targetId }: Attachment): Target {
  return { kind: targetKind, id: targetId };
}

export function linkBetween(owner: Owner, target: Target): Attachment {
  return { ownerKind: owner.kind, ownerId: owner.id, targetKind: target.kind, targetId: target.id };
}

/** A lab summary holds its first document itself, as the backup format has always had it. */
function ownLink({ id, documentId }: LabSummary): Attachment[] {
  if (!documentId) return [];
  return [linkBetween({ kind: 'labSummaries', id }, { kind: 'documents', id: documentId })];
}

const indexes = memoize((attachments: Table<Attachment>) =>
  memoize((labs: Table<LabSummary>) => {
    const all = labs.all().flatMap(ownLink).concat(attachments.all());
    const links = [...new Map(all.map((link) => [attachmentKey(link), link])).values()];
    return {
      byOwner: groupBy(links, (link) => keyOf(ownerOf(link))),
      byTarget: groupBy(links, (link) => keyOf(targetOf(link))),
    };
  }),
);

/** What is attached to a record, in the order in which it was attached. */
export function targetsOf(records: Records, owner: Owner): Target[] {
  const links = indexes(records.attachments)(records.labSummaries).byOwner.get(keyOf(owner));
  return (links ?? []).map(targetOf).filter(({ kind, id }) => records[kind].get(id));
}

export function documentsOf(records: Records, owner: Owner): StoredDocument[] {
  return targetsOf(records, owner).flatMap(
    ({ kind, id }) => (kind === 'documents' && records.documents.get(id)) || [],
  );
}

export function linksTo(records: Records, target: Target): Attachment[] {
  return indexes(records.attachments)(records.labSummaries).byTarget.get(keyOf(target)) ?? [];
}

/** The records that something is attached to. A repeating item counts once, by its newest row. */
export function ownersOf(records: Records, target: Target): Owner[] {
  const families = linksTo(records, target).flatMap((link): [string, Owner][] => {
    const { kind, id } = ownerOf(link);
    const row = tableOf(records, kind).get(id);
    if (!row) return [];
    return [[keyOf({ kind, id: collectionOf(kind).familyOf?.(row) ?? id }), { kind, id }]];
  });
  return [...new Map(families).values()];
}

/** Gives new planner rows the attachments of the record that they come from. */
export function inheritAttachments(records: Records, from: Owner, itemIds: string[]): Records {
  const links = targetsOf(records, from).flatMap((target) =>
    itemIds.map((id) => linkBetween({ kind: 'plannerItems', id }, target)),
  );
  return links.length > 0 ? { ...records, attachments: records.attachments.put(links) } : records;
}
