import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Receipt from 'lucide-react-native/icons/receipt';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import type { Routes } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { chooseOption } from '@/components/ui/sheets/chooseOption';

/** The buttons beside Money's title. Large text folds them into a menu, where their names fit. */
export function MoneyLinks({ trend }: { trend: Routes['SpendingTrend'] }): ReactNode {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const links = [
    {
      label: 'Trend',
      icon: ChartColumn,
      iconOnly: true,
      onPress: () => navigation.navigate('SpendingTrend', trend),
    },
    {
      label: 'Categories and limits',
      icon: Tags,
      iconOnly: true,
      onPress: () => navigation.navigate('Categories'),
    },
    { label: 'Bills', icon: Receipt, onPress: () => navigation.navigate('Bills') },
  ];

  async function openMenu(): Promise<void> {
    const options = links.map((link) => ({ value: link, label: link.label }));
    (await chooseOption('Money', options))?.onPress();
  }

  if (largeText) return <Button label="Menu" small onPress={openMenu} />;
  return links.map((link) => <Button key={link.label} small {...link} />);
}
