import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';

export function NotesMenuRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={NotebookPen}
      title="Notes & Lists"
      detail="No notes yet"
      onPress={() => navigation.navigate('Notes')}
    />
  );
}
