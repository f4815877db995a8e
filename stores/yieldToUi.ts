import { ports } from './ports';

/** Lets the screen paint and take touches between the steps of a long job. */
export function yieldToUi(): Promise<void> {
  return ports().system.whenIdle();
}

const PARTS_BETWEEN_PAUSES = 12;

/** Called before each part of the records. A usual change has too few to be held up. */
export type PartPause = () => Promise<void> | undefined;

export function createPartPause(): PartPause {
  let parts = 0;
  return () => (++parts % PARTS_BETWEEN_PAUSES === 0 ? yieldToUi() : undefined);
}
