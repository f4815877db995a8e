import * as v from 'valibot';
import { idField } from '@/rules/records/fields';

/** The collections whose records can have attachments. */
export const OWNER_KINDS = [
  'expenses',
  'refunds',
  'incomes',
  'plannerItems',
  'bills',
  'reminders',
  'labSummaries',
] as const;

export const TARGET_KINDS = ['documents', 'notes'] as const;

/** A link from a record to a document or a note. It goes when either of them does. */
export const attachmentSchema = v.object({
  ownerKind: v.picklist(OWNER_KINDS),
  ownerId: idField,
  targetKind: v.picklist(TARGET_KINDS),
  targetId: idField,
});

export type Attachment = v.InferOutput<typeof attachmentSchema>;
export type OwnerKind = Attachment['ownerKind'];

export interface Owner {
  kind: OwnerKind;
  id: string;
}

export interface Target {
  kind: Attachment['targetKind'];
  id: string;
}

export function keyOf({ kind, id }: Owner | Target): string {
  return `${kind}|${id}`;
}

export function attachmentKey({ ownerKind, ownerId, targetKind, targetId }: Attachment): string {
  return `${ownerKind}|${ownerId}|${targetKind}|${targetId}`;
}
