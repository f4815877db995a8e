import { create } from 'zustand';
import type { AlertSubject } from '@/rules/alerts/alert';

/** The occurrence whose alert was tapped, until navigation has opened it. */
export const useTappedAlert = create<{ occurrence: AlertSubject | null }>(() => ({
  occurrence: null,
}));
