import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';

export function BillsMenuRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={Receipt}
      title="Bills & Memberships"
      detail="No bills yet"
      onPress={() => navigation.navigate('Bills')}
    />
  );
}
