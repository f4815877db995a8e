import { useNavigation } from '@react-navigation/native';
import Cog from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';

export function SettingsMenuRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={Cog}
      title="Settings"
      detail="No backup yet"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
