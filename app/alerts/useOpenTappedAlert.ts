import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { OR_GO_BACK, useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { currentRecords } from '@/stores/records';
import { useTappedAlert } from '@/stores/viewState/tappedAlert';

const COLLECTION_OF = {
  item: 'plannerItems',
  reminder: 'reminders',
  habit: 'habits',
  bill: 'bills',
} as const;

export function useOpenTappedAlert(): void {
  const navigation = useNavigation();
  const open = useOpenOccurrence();
  const occurrence = useTappedAlert((state) => state.occurrence);
  useEffect(() => {
    if (!occurrence) return;
    useTappedAlert.setState({ occurrence: null });
    const { source, id } = occurrence;
    if (!currentRecords()[COLLECTION_OF[source]].get(id)) return;
    // Whoever taps a reminder wants to tick it off, which its history offers and its editor does not.
    if (source === 'reminder') navigation.navigate('ReminderHistory', { id }, OR_GO_BACK);
    else open(occurrence);
  }, [occurrence, navigation, open]);
}
