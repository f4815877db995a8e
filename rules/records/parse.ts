import * as v from 'valibot';
import { Refusal } from '@/rules/refusal';

/** Parsed JSON that has not been validated. */
export type Loose = Record<string, unknown>;

export function isLoose(value: unknown): value is Loose {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function describeValue({ input, received }: v.BaseIssue<unknown>): string {
  return input === undefined ? 'It is missing.' : `It cannot be ${received.slice(0, 40)}.`;
}

/** The checks on numbers and empty text have messages for a form, which ask the user to type. */
function describeIssue(issue: v.BaseIssue<unknown>): string {
  switch (issue.type) {
    case 'non_empty':
      return 'It is empty.';
    case 'min_value':
      return `It cannot be less than ${issue.requirement}.`;
    case 'max_value':
      return `It cannot be more than ${issue.requirement}.`;
    case 'integer':
      return 'It needs a whole number.';
    case 'number':
      return describeValue(issue);
    default:
      return issue.message;
  }
}

const CHECKING = { abortEarly: true, message: describeValue };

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
  const reason = describeIssue(issue);
  throw new Refusal(
    `This backup has an invalid record (${place.filter(Boolean).join(', ')}). ${reason}`,
  );
}
