import { type ReactNode, useDeferredValue } from 'react';

/** For what lies beyond the first screenful: it is drawn once the rest is on the screen. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
