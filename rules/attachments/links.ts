import type { StoredDocument } from '@/rules/documents/schema';
import { groupBy } from '@/rules/groupBy';
import type { LabSummary } from '@/rules/health/schema';
import { memoize } from '@/rules/memoize';
import { type CollectionName, collectionOf } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import type { Table } from '@/rules/records/table';
import {
  type Attachment,
  attachmentKey,
  keyOf,
  type Owner,
  OWNER_KINDS,
  type Target,
} from './schema';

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

function distinct(links: Attachment[]): Attachment[] {
  return [...new Map(links.map((link) => [attachmentKey(link), link])).values()];
}

const linksByOwner = memoize((attachments: Table<Attachment>) =>
  groupBy(attachments.all(), (link) => keyOf(ownerOf(link))),
);

const linksByTarget = memoize((attachments: Table<Attachment>) =>
  memoize((labs: Table<LabSummary>) => {
    const links = distinct(labs.all().flatMap(ownLink).concat(attachments.all()));
    return groupBy(links, (link) => keyOf(targetOf(link)));
  }),
);

/** What is attached to a record, in the order in which it was attached. */
export function targetsOf(records: Records, owner: Owner): Target[] {
  const lab = owner.kind === 'labSummaries' && records.labSummaries.get(owner.id);
  const links = linksByOwner(records.attachments).get(keyOf(owner)) ?? [];
  return (lab ? distinct([...ownLink(lab), ...links]) : links)
    .map(targetOf)
    .filter(({ kind, id }) => records[kind].get(id));
}

/** A kind of record that cannot have attachments has none. */
export function countAttached(records: Records, name: CollectionName, id: string): number {
  const kind = OWNER_KINDS.find((each) => each === name);
  return kind ? targetsOf(records, { kind, id }).length : 0;
}

export function documentsOf(records: Records, owner: Owner): StoredDocument[] {
  return targetsOf(records, owner).flatMap(
    ({ kind, id }) => (kind === 'documents' && records.documents.get(id)) || [],
  );
}

export function linksTo(records: Records, target: Target): Attachment[] {
  return linksByTarget(records.attachments)(records.labSummaries).get(keyOf(target)) ?? [];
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
