import type { Steps } from '@/rules/steps';

/** A part of long work: it pauses often, but does not know how far along the whole is. */
export type Work<Result> = Generator<void, Result, void>;

export function* reporting<Result>(progress: number, work: Work<Result>): Steps<Result> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    yield progress;
  }
}
