function isPlain(value: unknown): value is Record<string, unknown> {
  return Array.isArray(value) || (value as object | null)?.constructor === Object;
}

/** Compares plain objects and arrays by what they hold, and anything else by identity. */
export function isSameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isPlain(a) || !isPlain(b) || a.constructor !== b.constructor) return false;
  // A field that is undefined equals one that is absent, as it will be once it is stored.
  return (
    Object.keys(a).every((key) => isSameData(a[key], b[key])) &&
    Object.keys(b).every((key) => Object.hasOwn(a, key) || b[key] === undefined)
  );
}

/** `next`, with every part that has not changed being the very part that `previous` has. */
export function shareUnchanged<Data>(previous: unknown, next: Data): Data {
  if (isSameData(previous, next)) return previous as Data;
  if (!isPlain(previous) || !isPlain(next)) return next;
  if (Array.isArray(next)) return next.map((part, i) => shareUnchanged(previous[i], part)) as Data;
  const parts = Object.entries(next).map(([key, part]) => [
    key,
    shareUnchanged(previous[key], part),
  ]);
  return Object.fromEntries(parts) as Data;
}
