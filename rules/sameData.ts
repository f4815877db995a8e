type Fields = Record<string, unknown>;

function isPlain(value: unknown): value is Fields {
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

/** What an element of a list is about: the record, occurrence or value in its first field. */
function subjectOf(element: unknown): unknown {
  if (!isPlain(element)) return element;
  const { id, slot = '' } = element;
  return typeof id === 'string' ? id + slot : subjectOf(Object.values(element)[0]);
}

function shareElements(previous: unknown[], next: unknown[]): unknown[] {
  let bySubject: Map<unknown, unknown> | undefined;
  const shared = next.map((element, i) => {
    if (element === previous[i] || !isPlain(element)) return element;
    const subject = subjectOf(element);
    if (subject === subjectOf(previous[i])) return shareUnchanged(previous[i], element);
    bySubject ??= new Map(previous.map((old) => [subjectOf(old), old]));
    return shareUnchanged(bySubject.get(subject), element);
  });
  const isLike = (other: unknown[]): boolean =>
    other.length === shared.length && shared.every((element, i) => element === other[i]);
  return [previous, next].find(isLike) ?? shared;
}

function shareFields(previous: Fields, next: Fields): Fields {
  let shared = next;
  let isSame = true;
  for (const key in next) {
    if (next[key] === previous[key]) continue;
    const field = shareUnchanged(previous[key], next[key]);
    if (field !== previous[key]) isSame = false;
    if (field !== next[key]) shared = { ...shared, [key]: field };
  }
  for (const key in previous) isSame &&= shared[key] === previous[key];
  return isSame ? previous : shared;
}

/**
 * `next`, with every part that has not changed being the very part that `previous` has. An element
 * of a list is followed wherever in the list it has moved.
 */
export function shareUnchanged<Data>(previous: unknown, next: Data): Data {
  if (previous === next || !isPlain(previous) || !isPlain(next)) return next;
  if (Array.isArray(previous) && Array.isArray(next)) return shareElements(previous, next) as Data;
  return previous.constructor === next.constructor ? (shareFields(previous, next) as Data) : next;
}
