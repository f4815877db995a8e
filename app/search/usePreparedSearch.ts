import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Records } from '@/rules/records/records';
import { searchPreparations } from '@/rules/search/search';

/** Lets the screen arrive before any work begins. */
const FIRST_PAUSE_MS = 150;
/** Half a frame. */
const SLICE_MS = 8;

/** Folds the records' texts while the keyboard rises, without holding up a frame. */
export function usePreparedSearch(records: Records): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    let steps: (() => unknown)[] | undefined;
    let timer = setTimeout(function work() {
      steps ??= searchPreparations(records);
      const deadline = performance.now() + SLICE_MS;
      while (steps.length > 0 && performance.now() < deadline) steps.shift()!();
      if (steps.length > 0) timer = setTimeout(work, 0);
    }, FIRST_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [records, focused]);
}
