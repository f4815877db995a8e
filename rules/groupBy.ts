import { eachChunk, type Steps } from './steps';

const ITEMS_PER_STEP = 5000;

/** `Map.groupBy`, which Hermes lacks. It can add to earlier `groups`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
  groups = new Map<Key, Item[]>(),
): Map<Key, Item[]> {
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function* groupInSteps<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Steps<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  yield* eachChunk(items, ITEMS_PER_STEP, (chunk) => groupBy(chunk, keyOf, groups));
  return groups;
}
