/** Long work that pauses often, giving how far along it is, from 0 to 1, whenever it knows. */
export type Steps<Result> = Generator<number | void, Result, void>;

/** A few milliseconds of the heaviest work, which is reading the rows of a CSV file. */
const ITEMS_PER_STEP = 50;
const FEW_CHUNKS = 6;

/** Runs steps without a pause. */
export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export function* eachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  perStep = ITEMS_PER_STEP,
): Steps<void> {
  for (let i = 0; i < items.length; i++) {
    if (i % perStep === 0) yield i / items.length;
    visit(items[i]!);
  }
}

/** For work that is cheaper on many items at once. */
export function* eachChunk<Item>(
  items: readonly Item[],
  size: number,
  visit: (chunk: Item[]) => void,
): Steps<void> {
  for (let i = 0; i < items.length; i += size) {
    yield i / items.length;
    visit(items.slice(i, i + size));
  }
}

/** For work that looks through a whole table each time, where more chunks would cost too much. */
export function inFewChunks<Item>(
  items: readonly Item[],
  visit: (chunk: Item[]) => void,
): Steps<void> {
  return eachChunk(items, Math.max(ITEMS_PER_STEP, Math.ceil(items.length / FEW_CHUNKS)), visit);
}

/** Runs steps as the part of a longer job that lies between two fractions. */
export function* within<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield typeof step.value === 'number' ? from + step.value * (to - from) : undefined;
  }
}

/** Runs one long job for each item, each with an equal share of the progress. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [i, item] of items.entries()) {
    results.push(yield* within(i / items.length, (i + 1) / items.length, work(item)));
  }
  return results;
}

/** For a few items, each of which is work enough for a step of its own. */
export function oneAStep<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
): Steps<Result[]> {
  return mapInSteps(items, function* (item) {
    yield;
    const result = work(item);
    yield;
    return result;
  });
}
