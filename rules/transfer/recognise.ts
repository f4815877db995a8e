import { plainWords } from '@/rules/money/expenses';
import { eachInSteps, type Steps } from '@/rules/steps';
import { fingerprint } from './fingerprint';

/** Gives the id for the next thing in a file that has this content, and whether the app has it. */
export type Recognise = (content: string) => { id: string; known: boolean };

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
