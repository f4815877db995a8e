import { create } from 'zustand';

export interface Notice {
  text: string;
  tone?: 'plain' | 'good' | 'bad';
  undo?: () => Promise<unknown>;
}

interface Notices {
  /** Waits here until it is shown. */
  latest: Notice | null;
  /** The latest notice's Undo, for as long as it is on offer. */
  undo?: Notice['undo'];
}

export const useNotices = create<Notices>(() => ({ latest: null }));

/** Shows a toast and announces it to a screen reader. */
export function notify(notice: Notice): void {
  useNotices.setState({ latest: notice, undo: notice.undo });
}

export function withdrawUndo(withdrawn: Notice['undo']): void {
  const { latest, undo } = useNotices.getState();
  if (undo === withdrawn)
    useNotices.setState({ latest: latest && { ...latest, undo: undefined }, undo: undefined });
}
