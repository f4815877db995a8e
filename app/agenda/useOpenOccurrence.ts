import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Occurrence } from '@/rules/agenda/schema';
import { dayOf } from '@/rules/time/localTime';

/** A screen that is open further down is gone back to, since a native stack cannot be reordered. */
export const OR_GO_BACK = { pop: true };

/** Opens the record behind an occurrence. */
export function useOpenOccurrence(): (occurrence: Occurrence) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ source, id, slot }) => {
      const open: Record<Occurrence['source'], () => void> = {
        item: () => navigation.navigate('ItemEditor', { id, slot: dayOf(slot) }, OR_GO_BACK),
        reminder: () => navigation.navigate('ReminderEditor', { id }, OR_GO_BACK),
        refill: () => navigation.navigate('ReminderHistory', { id }, OR_GO_BACK),
        habit: () => navigation.navigate('HabitDetail', { id }, OR_GO_BACK),
        cancelBy: () => open.bill(),
        expiry: () => navigation.navigate('DocumentView', { id }, OR_GO_BACK),
        bill: () => navigation.navigate('BillDetail', { id }, OR_GO_BACK),
      };
      open[source]();
    },
    [navigation],
  );
}
