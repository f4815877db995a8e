import { create } from 'zustand';
import type { AlertSubject } from '@/rules/alerts/alert';

/** The occurrence whose alert was tapped, or whose Done has a question, until navigation has opened it. */
export const useTappedAlert = create<{ occurrence: AlertSubject | null; isDone: boolean }>(() => ({
  occurrence: null,
  isDone: false,
}));
