import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';

export function HealthMenuRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={HeartPulse}
      title="Health"
      detail="No readings yet"
      onPress={() => navigation.navigate('Health')}
    />
  );
}
