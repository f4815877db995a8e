import type { FilePath } from '@/ports/files';
import { ports } from '@/stores/ports';

const LEFTOVERS: FilePath[] = [
  'cache/picked',
  'cache/outgoing',
  // A photo stays here if Android ends the app while the camera is open.
  'cache/ImagePicker',
  // expo-print writes here on both systems, and never clears up.
  'cache/Print',
];

/** Removes what picking, sharing and printing left. Runs at launch, when no other app needs it. */
export async function sweepLeftovers(): Promise<void> {
  await Promise.all(LEFTOVERS.map((folder) => ports().files.remove(folder)));
}
