import { Refusal } from '@/rules/refusal';
import { logError, notifyError } from '@/stores/errors/report';
import { askForOwner } from '@/stores/lock';
import { ports } from '@/stores/ports';
import { changeDevice, currentRecords } from '@/stores/records';
import { checksumOf } from '@/stores/saving/checksums';

export const KEY_MISSING =
  'This phone does not have your recovery key, so it cannot make a protected backup.';

/** Whether this is the key with which protection was turned on. */
export async function isOwnKey(key: string): Promise<boolean> {
  return (await checksumOf(key)) === currentRecords().device.backupKeyChecksum;
}

/** The key stays while protection is off, so that older files still open. No transfer carries it. */
export async function storedKey(): Promise<string | undefined> {
  const reading = ports().keyStore.read();
  return (await reading.catch((error) => logError('backing up', error))) ?? undefined;
}

export async function hasOwnKey(): Promise<boolean> {
  return isOwnKey((await storedKey()) ?? '');
}

/** Nothing while protection is off. A missing key never leads to a plain file. */
export async function keyForBackups(): Promise<string | undefined> {
  if (!currentRecords().device.backupKeyChecksum) return undefined;
  const key = await storedKey();
  if (!key || !(await isOwnKey(key))) throw new Refusal(KEY_MISSING);
  return key;
}

/** Gives false, after telling the user, when the key could not be kept. */
export async function protectBackups(key: string): Promise<boolean> {
  try {
    await ports().keyStore.write(key);
    return await changeDevice({ backupKeyChecksum: await checksumOf(key) });
  } catch (error) {
    notifyError('backing up', error, 'Could not keep the recovery key on this phone.');
    return false;
  }
}

/** The daily copy ends too, as it is never plain. */
export function stopProtectingBackups(): Promise<boolean> {
  return changeDevice({ backupKeyChecksum: undefined, dailyCopy: undefined });
}

/** Gives the key once the phone has recognised its owner. */
export async function revealKey(): Promise<string | undefined> {
  return (await askForOwner('Show the recovery key')) === 'refused' ? undefined : storedKey();
}

export function newKey(): Promise<string | undefined> {
  const making = ports().cryptography.newKey();
  return making.catch((error) => notifyError('backing up', error, 'Could not make a key.'));
}
