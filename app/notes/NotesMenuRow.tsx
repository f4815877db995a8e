import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { describeNotes } from '@/rules/notes/overview';
import { useRecords } from '@/stores/records';

export function NotesMenuRow(): ReactNode {
  const navigation = useNavigation();
  const counts = useRecords((records) => describeNotes(records.notes));
  return (
    <MenuRow
      icon={NotebookPen}
      title="Notes & Lists"
      detail={counts || 'No notes yet'}
      onPress={() => navigation.navigate('Notes')}
    />
  );
}
