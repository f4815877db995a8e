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

/** The same whenever a file is read. `earlier` counts the rows before it that have the same `key`. */
export function importedId(key: string, earlier = 0, prefix: '' | `${string}-` = ''): string {
  return `${prefix}${fingerprint(key)}-${earlier}`;
}

/** Whether `importedId` made it. The app's own ids are UUIDs. */
export function isImportedId(id: string): boolean {
  return /^([a-z]+-)?\w{1,7}-\w{1,7}-\d+$/.test(id);
}
