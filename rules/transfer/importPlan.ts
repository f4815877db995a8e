import type { CollectionName, RowOf } from '@/rules/records/collections';

/** Something in a file, and what became of it. */
export interface Remark {
  /** "Row 12", or an event's title and date. */
  about: string;
  reason: string;
}

/** What importing a file would do. Nothing changes until the user has seen it and agreed. */
export interface ImportPlan {
  /** Only what is not in the app yet. */
  rows: { [Name in CollectionName]?: RowOf<Name>[] };
  /** How many things in the file the app already has. */
  alreadyHere: number;
  /** What comes in, but not quite as the file has it. */
  adjusted: Remark[];
  leftOut: Remark[];
}
