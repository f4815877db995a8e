import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { ports } from '@/stores/ports';

const CHECKSUM_LENGTH = 16;
const OPENING = '{"checksum":"';
const BODY_START = OPENING.length + CHECKSUM_LENGTH;

/** A value with its format version and a checksum of both. */
export interface Unsealed<Value = unknown> {
  checksum: string;
  version: number;
  value: Value;
}

const knownChecksums = new WeakMap<object, string>();

export async function checksumOf(data: string | Uint8Array): Promise<string> {
  return (await ports().cryptography.sha256(data)).slice(0, CHECKSUM_LENGTH);
}

/** The JSON in which storage and snapshots hold a value, so that each can be checked on its own. */
export async function seal(value: object): Promise<{ text: string; checksum: string }> {
  const body = `","version":${SCHEMA_VERSION},"value":${JSON.stringify(value)}}`;
  const checksum = await checksumOf(body);
  knownChecksums.set(value, checksum);
  return { text: OPENING + checksum + body, checksum };
}

export function looksSealed(text: string): boolean {
  return text.startsWith(OPENING);
}

/** Whether the text is exactly as it was sealed. */
export async function isIntact(text: string): Promise<boolean> {
  return text.startsWith(OPENING + (await checksumOf(text.slice(BODY_START))));
}

export async function unseal<Value extends object>(
  text: string,
): Promise<Unsealed<Value> | undefined> {
  if (!(await isIntact(text))) return undefined;
  const unsealed = JSON.parse(text) as Unsealed<Value>;
  if (unsealed.version === SCHEMA_VERSION) knownChecksums.set(unsealed.value, unsealed.checksum);
  return unsealed;
}

/** Costs nothing for a value that has been loaded or saved. */
export function knownChecksum(value: object): string | undefined {
  return knownChecksums.get(value);
}
