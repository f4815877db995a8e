import { ports } from './ports';

/** Lets the screen paint and take touches between the steps of a long job. */
export function yieldToUi(): Promise<void> {
  return ports().system.whenIdle();
}

const PARTS_BETWEEN_PAUSES = 12;
const ROWS_BETWEEN_PAUSES = 5000;

/** Called before each part of the records, with its size. A usual change has too few to be held up. */
export type PartPause = (rows: number) => Promise<void> | undefined;

export function createPartPause(): PartPause {
  let [parts, rowsSince] = [0, 0];
  return (rows) => {
    const isDue = ++parts === PARTS_BETWEEN_PAUSES || rowsSince >= ROWS_BETWEEN_PAUSES;
    if (isDue) [parts, rowsSince] = [0, 0];
    rowsSince += rows;
    return isDue ? yieldToUi() : undefined;
  };
}
