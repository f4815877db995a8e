import { useEffect, useRef, useState } from 'react';
import { type Activity, explainError } from '@/stores/errors/report';
import { createPace, type Pace } from '@/stores/pace';

interface Job {
  /** Null while nothing runs. */
  fraction: number | null;
  error: string | null;
  /** Gives nothing when the task fails or is cancelled, or while another runs. */
  run<Result>(task: (pace: Pace) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
}

/** One long task at a time, with progress. Leaving the screen cancels it. */
export function useJob(activity: Activity, failure: string): Job {
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const run: Job['run'] = async (task) => {
    if (running.current) return undefined;
    const { signal } = (running.current = new AbortController());
    setError(null);
    try {
      return await task(createPace(signal, setFraction));
    } catch (cause) {
      if (!signal.aborted) setError(explainError(activity, cause, failure));
      return undefined;
    } finally {
      running.current = null;
      setFraction(null);
    }
  };
  return { fraction, error, run, cancel: () => running.current?.abort() };
}
