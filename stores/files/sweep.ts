import { ports } from '@/stores/ports';

/** Removes what picking and sharing left behind. Runs at launch, when no other app needs it. */
export async function sweepLeftovers(): Promise<void> {
  await ports().files.remove('cache/picked');
  await ports().files.remove('cache/outgoing');
}
