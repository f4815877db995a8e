/** Fills in the rows of some parts, or rejects. */
export type ReadParts = (parts: StoredPart<unknown>[]) => Promise<void>;

/** A part of a table that was found in storage. Its rows arrive once, and then never change. */
export class StoredPart<Row> {
  rows?: readonly Row[];

  constructor(
    readonly checksum: string | undefined,
    readonly readWith: ReadParts,
  ) {}
}

/**
 * Thrown in place of an answer that needs unread parts, so that no answer comes from some of the
 * rows. Awaiting it reads them, which is also how React holds back a render that meets one.
 */
export class Unread extends Error implements PromiseLike<void> {
  constructor(readonly parts: StoredPart<unknown>[]) {
    super('These records have not been read yet.');
  }

  then: PromiseLike<void>['then'] = (onRead, onFailure) =>
    this.parts[0]!.readWith(this.parts).then(onRead, onFailure);
}

/** `flatMap`, for items that may each need a different old part: it asks for them all in one go. */
export function flatMapReading<Item, Result>(
  items: readonly Item[],
  derive: (item: Item) => Result[],
): Result[] {
  const missing: StoredPart<unknown>[] = [];
  const results = items.flatMap((item) => {
    try {
      return derive(item);
    } catch (error) {
      if (!(error instanceof Unread)) throw error;
      missing.push(...error.parts);
      return [];
    }
  });
  if (missing.length > 0) throw new Unread([...new Set(missing)]);
  return results;
}

/** Runs work again until it has all the parts that it asks for. It must do nothing before it asks. */
export async function whenRead<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof Unread)) throw error;
      await error;
    }
  }
}
