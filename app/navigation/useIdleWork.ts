import { useEffect } from 'react';
import { yieldToUi } from '@/stores/yieldToUi';

/** The first taps after a launch come first. */
const FIRST_PAUSE_MS = 600;

/** Does small jobs one by one in idle moments, so that neither the launch nor a tap waits for them. */
export function useIdleWork(jobs: (() => unknown)[]): void {
  useEffect(() => {
    const waiting = [...jobs];
    const timer = setTimeout(async () => {
      while (waiting.length > 0) {
        await yieldToUi();
        waiting.shift()?.();
      }
    }, FIRST_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      waiting.length = 0;
    };
  }, [jobs]);
}
