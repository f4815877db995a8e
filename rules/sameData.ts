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
