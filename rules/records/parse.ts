import * as v from 'valibot';
import { Refusal } from '@/rules/refusal';

/** Parsed JSON that has not been validated. */
export type Loose = Record<string, unknown>;

export function isLoose(value: unknown): value is Loose {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function describeIssue({ received }: v.BaseIssue<unknown>): string {
  return received === 'undefined' ? 'It is missing.' : `It cannot be ${received.slice(0, 40)}.`;
}

const CHECKING = { abortEarly: true, message: describeIssue };

/** Validates one record of a backup, and refuses with its place and the first thing that is wrong. */
export function parseRecord<Row>(
  schema: v.GenericSchema<unknown, Row>,
  row: unknown,
  label: string,
  index?: number,
): Row {
  const result = v.safeParse(schema, row, CHECKING);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  const place = [label, index !== undefined && `number ${index + 1}`, field && `“${field}”`];
  // The schemas word their messages for forms.
  const reason = issue.message.replace(/^Enter /, 'It needs ');
  throw new Refusal(
    `This backup has an invalid record (${place.filter(Boolean).join(', ')}). ${reason}`,
  );
}
