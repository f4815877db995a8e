import { plainWords } from '@/rules/money/expenses';
import type { Steps } from './importPlan';
import { eachInSteps } from './steps';

/** Gives the id for the next thing in a file that has this content, and whether the app has it. */
export type Recognise = (content: string) => { id: string; known: boolean };

/** Two 32-bit hashes side by side, since one alone would collide within a large file. */
function fingerprint(text: string): string {
  let a = 0x811c9dc5;
  let b = text.length;
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    a = Math.imul(a ^ code, 0x01000193);
    b = Math.imul(b ^ code ^ (b >>> 15), 0x5bd1e995);
  }
  return `${(a >>> 0).toString(36)}-${(b >>> 0).toString(36)}`;
}

export function comparable(text: string): string {
  return plainWords(text).normalize();
}

/**
 * A file's second identical coffee is known only if the app has two. An imported record's id comes
 * from its content, so that it is still recognised after the user has edited it.
 */
export function* recogniserOf<Row extends { id: string }>(
  rows: readonly Row[],
  contentOf: (row: Row) => string,
): Steps<Recognise> {
  const ids = new Set<string>();
  const idsByContent = new Map<string, string[]>();
  yield* eachInSteps(rows, (row) => {
    const key = comparable(contentOf(row));
    ids.add(row.id);
    if (!idsByContent.has(key)) idsByContent.set(key, []);
    idsByContent.get(key)!.push(row.id);
  });
  const seen = new Map<string, number>();
  return (content) => {
    const key = comparable(content);
    const earlier = seen.get(key) ?? 0;
    seen.set(key, earlier + 1);
    const id = idsByContent.get(key)?.[earlier] ?? `${fingerprint(key)}-${earlier}`;
    return { id, known: ids.has(id) };
  };
}
