import { zipSync } from 'fflate';
import { checkChange } from '@/rules/records/records';
import { finish } from '@/rules/steps';
import { addImported } from '@/rules/transfer/changes';
import { reviewSource } from '@/rules/transfer/review';
import { openSource } from '@/rules/transfer/source';
import { contextAt, recordsWith } from './builders';

export const bytesOf = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);

export const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, bytesOf(text)])));

export function review(
  file,
  { records = recordsWith(), answers = {}, zone = undefined, encoding = undefined } = {},
) {
  const source = finish(openSource(bytesOf(file), encoding));
  return finish(reviewSource(source, { answers }, records, contextAt(undefined, zone)));
}

/** A file's plan, and the records after it. */
export function imported(file, { records = recordsWith(), ...options } = {}) {
  const { plan, next, question } = review(file, { records, ...options });
  if (!plan) throw new Error(`The import stopped at: ${question?.text ?? next}`);
  const after = finish(addImported(records, plan.rows, records, contextAt().now.today));
  checkChange(records, after);
  return { ...plan, reasons: plan.leftOut.map(({ reason }) => reason), records: after };
}
