import { useState } from 'react';

type WhileBusy = (action: () => Promise<void>) => Promise<void>;

/** Whether an action is running, so that the buttons that start it can be disabled meanwhile. */
export function useBusy(): [busy: boolean, whileBusy: WhileBusy] {
  const [busy, setBusy] = useState(false);
  const whileBusy: WhileBusy = (action) => {
    setBusy(true);
    return action().finally(() => setBusy(false));
  };
  return [busy, whileBusy];
}
