import { memoizeForGood } from '@/rules/memoize';
import { plainWords } from '@/rules/money/expenses';
import { importedId } from '@/rules/records/importedIds';
import { eachInSteps, type Steps, within } from '@/rules/steps';

/** Something in a file, with the id that it has here or would get. */
export interface Recognised<Thing> {
  thing: Thing;
  id: string;
  known: boolean;
  /** How many identical ones the file has before it. */
  earlier: number;
}

export function comparable(text: string): string {
  return plainWords(text).normalize();
}

/** Where a file has more twins than the app, each imported one keeps its place, so the right one is missing. */
function idsOfTwins(key: string, count: number, here: string[]): string[] {
  const others = new Set(here);
  const own = Array.from({ length: count }, (_, earlier) => importedId(key, earlier));
  const isHere = own.map((id) => others.delete(id));
  const spare = [...others].reverse();
  return own.map((id, i) => (isHere[i] ? id : (spare.pop() ?? id)));
}

/**
 * A file's second identical coffee is known only if the app has two. An imported record's id comes
 * from its content, so that it is still recognised after the user has edited it.
 */
export function* recognise<Thing, Row extends { id: string }>(
  things: readonly Thing[],
  contentOf: (thing: Thing) => string,
  rows: readonly Row[],
  contentOfRow: (row: Row) => string,
): Steps<Recognised<Thing>[]> {
  const ids = new Set<string>();
  const twinsOf = memoizeForGood((key: string) => ({ key, inFile: 0, ids: [] as string[] }));
  const indexing = eachInSteps(rows, (row) => {
    ids.add(row.id);
    twinsOf(comparable(contentOfRow(row))).ids.push(row.id);
  });
  yield* within(0, 0.4, indexing);

  const counted: { thing: Thing; twins: ReturnType<typeof twinsOf>; earlier: number }[] = [];
  const counting = eachInSteps(things, (thing) => {
    const twins = twinsOf(comparable(contentOf(thing)));
    counted.push({ thing, twins, earlier: twins.inFile++ });
  });
  yield* within(0.4, 0.7, counting);

  const recognised: Recognised<Thing>[] = [];
  const naming = eachInSteps(counted, ({ thing, twins, earlier }) => {
    const { key, inFile, ids: here } = twins;
    if (here.length > 0 && here.length < inFile) twins.ids = idsOfTwins(key, inFile, here);
    const id = twins.ids[earlier] ?? importedId(key, earlier);
    recognised.push({ thing, id, known: ids.has(id), earlier });
  });
  yield* within(0.7, 1, naming);
  return recognised;
}
