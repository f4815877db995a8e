import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';

export function DocumentsMenuRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={Files}
      title="Documents"
      detail="No files yet"
      onPress={() => navigation.navigate('Documents')}
    />
  );
}
