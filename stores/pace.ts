import type { Steps } from '@/rules/steps';
import { breathe } from './breathe';

/** Called between the steps of a long job with the fraction done. It throws to cancel the job. */
export type Pace = (fraction: number) => Promise<void>;

const BREATH_EVERY_MS = 50;

/** A breath costs a phone a whole frame, so quick steps share one. */
export function createPace(signal: AbortSignal, onProgress: (fraction: number) => void): Pace {
  let lastBreath = -Infinity;
  return async (fraction) => {
    if (performance.now() - lastBreath >= BREATH_EVERY_MS) {
      onProgress(fraction);
      await breathe();
      lastBreath = performance.now();
    }
    if (signal.aborted) throw new Error('The job was cancelled.');
  };
}

export async function runSteps<Result>(steps: Steps<Result>, pace: Pace): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await pace(step.value);
  }
}
