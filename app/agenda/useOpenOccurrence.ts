import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Occurrence } from '@/rules/agenda/schema';

/** A screen that is open further down is gone back to, since a native stack cannot be reordered. */
export const OR_GO_BACK = { pop: true };

/** Opens the record behind an occurrence. */
export function useOpenOccurrence(): (occurrence: Occurrence) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ source, id, slot }) => {
      if (source === 'item') navigation.navigate('ItemEditor', { id, slot }, OR_GO_BACK);
      else if (source === 'reminder') navigation.navigate('ReminderEditor', { id }, OR_GO_BACK);
      else if (source === 'habit') navigation.navigate('HabitDetail', { id }, OR_GO_BACK);
      else navigation.navigate('BillDetail', { id }, OR_GO_BACK);
    },
    [navigation],
  );
}
