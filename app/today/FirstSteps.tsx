import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KINDS } from '@/app/agenda/kinds';
import { useTheme } from '@/components/common/theme';
import { ChevronRight, Import, Pill } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { chooseOption } from '@/components/ui/sheets/chooseOption';

const WAYS_IN = [
  { value: 'Restore', label: 'A Daykeep backup', detail: 'From this phone or another' },
  {
    value: 'Transfer',
    label: 'Another app’s file',
    detail: 'A calendar, habits, expenses or readings',
  },
] as const;

/** What a first run offers besides Quick Entry. */
export function FirstSteps(): ReactNode {
  const navigation = useNavigation();
  const { largeText } = useTheme();

  async function bringIn(): Promise<void> {
    const route = await chooseOption('Bring in', WAYS_IN);
    if (route) navigation.navigate(route);
  }

  const steps = [
    {
      icon: Pill,
      title: 'A medicine',
      detail: 'Alerts, history and refills',
      onPress: () => navigation.navigate('ReminderEditor', { medicine: true }),
    },
    {
      icon: KINDS.habit.icon,
      title: 'A habit',
      detail: 'Build a streak',
      onPress: () => navigation.navigate('HabitEditor'),
    },
    {
      icon: KINDS.bill.icon,
      title: 'A bill',
      detail: 'Know before it is due',
      onPress: () => navigation.navigate('BillForm'),
    },
    {
      icon: Import,
      title: 'What you already have',
      detail: 'A calendar, another app or a backup',
      onPress: bringIn,
    },
  ];
  return (
    <>
      <SectionTitle title="Or start with" />
      {steps.map(({ icon, ...step }) => (
        <Row
          key={step.title}
          {...step}
          startIcon={!largeText && <Icon glyph={icon} tone="ink" size={24} />}
          endIcon={<Icon glyph={ChevronRight} tone="muted" />}
        />
      ))}
    </>
  );
}
