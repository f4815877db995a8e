import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Occurrence } from '@/rules/agenda/schema';

/** Opens the record behind an occurrence. */
export function useOpenOccurrence(): (occurrence: Occurrence) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ source, id, slot }) => {
      if (source === 'item') navigation.navigate('ItemEditor', { id, slot });
      else if (source === 'reminder') navigation.navigate('ReminderEditor', { id });
      else if (source === 'habit') navigation.navigate('HabitDetail', { id });
      else navigation.navigate('BillDetail', { id });
    },
    [navigation],
  );
}
