import type { AgendaSource } from '@/rules/agenda/entry';

/** Bills cannot be entered yet, so they contribute nothing. */
export const billSource: AgendaSource = {
  entriesBetween: () => [],
  setState: (records) => records,
  alertTimes: () => [],
  alertText: () => null,
};
