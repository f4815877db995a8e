import { useNavigation } from '@react-navigation/native';
import Cog from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { describeLastBackup } from '@/rules/settings/lastBackup';
import { useDayMoment } from '@/stores/clock';
import { useRecords } from '@/stores/records';

export function SettingsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const device = useRecords((records) => records.device);
  return (
    <MenuRow
      icon={Cog}
      title="Settings"
      detail={describeLastBackup(device, useDayMoment())}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
