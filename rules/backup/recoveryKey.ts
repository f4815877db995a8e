import * as v from 'valibot';

const KEY_LENGTH = 32;

/** A key as it is shown: eight groups of four. Capitals would make D look like 0, and B like 8. */
export function keyGroups(key: string): string[] {
  return key.match(/.{4}/g) ?? [];
}

/** Takes a key as people copy one: in any case and spacing, with O for 0 and I or l for 1. */
export const typedKeySchema = v.object({
  key: v.pipe(
    v.string(),
    v.toLowerCase(),
    v.transform((typed) =>
      typed
        .replace(/[\s.,_\u2010-\u2015-]/g, '')
        .replaceAll('o', '0')
        .replace(/[il]/g, '1'),
    ),
    v.regex(/^[\da-f]*$/, 'A key has only digits and the letters a to f.'),
    v.length(
      KEY_LENGTH,
      ({ received }) => `A key has ${KEY_LENGTH} characters, and this has ${received}.`,
    ),
  ),
});
