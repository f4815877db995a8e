import { create } from 'zustand';

export interface Notice {
  text: string;
  tone?: 'plain' | 'good' | 'bad';
  undo?: () => Promise<unknown>;
}

export const useNotices = create<{ latest: Notice | null }>(() => ({ latest: null }));

/** Shows a toast and announces it to a screen reader. */
export function notify(notice: Notice): void {
  useNotices.setState({ latest: notice });
}
