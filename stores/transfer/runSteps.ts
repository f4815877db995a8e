import type { Steps } from '@/rules/transfer/importPlan';
import type { Pace } from '@/stores/pace';

export async function runSteps<Result>(steps: Steps<Result>, pace: Pace): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await pace(step.value);
  }
}
