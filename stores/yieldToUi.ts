import { ports } from './ports';

/** Lets the screen paint and take touches between the steps of a long job. */
export function yieldToUi(): Promise<void> {
  return ports().system.whenIdle();
}
