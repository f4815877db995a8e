import { create } from 'zustand';
import type { Occurrence } from '@/rules/agenda/schema';

/** The occurrence whose alert was tapped, until navigation has opened it. */
export const useTappedAlert = create<{ occurrence: Occurrence | null }>(() => ({
  occurrence: null,
}));
