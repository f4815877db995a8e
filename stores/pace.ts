import type { Steps } from '@/rules/steps';
import { yieldToUi } from './yieldToUi';

/** Called between the steps of a long job with the fraction done. It throws to cancel the job. */
export type Pace = (fraction: number) => Promise<void>;

/** Half a frame, since the step under way and a garbage collection can come on top. */
const YIELD_EVERY_MS = 8;

/** Quick steps run together. Progress is in whole percents, as each new figure redraws a screen. */
export function createPace(signal?: AbortSignal, onProgress?: (fraction: number) => void): Pace {
  let lastYield = -Infinity;
  return async (fraction) => {
    if (performance.now() - lastYield >= YIELD_EVERY_MS) {
      onProgress?.(Math.floor(fraction * 100) / 100);
      await yieldToUi();
      lastYield = performance.now();
    }
    if (signal?.aborted) throw new Error('The job was cancelled.');
  };
}

export async function runSteps<Result>(steps: Steps<Result>, pace: Pace): Promise<Result> {
  for (let fraction = 0; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    fraction = step.value ?? fraction;
    await pace(fraction);
  }
}
