import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { Pill } from '@/components/icons/glyphs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fold } from '@/components/ui/Fold';
import { OrderedList } from '@/components/ui/lists/OrderedList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Medicine } from '@/rules/medicines/dose';
import { medicinesByStatus } from '@/rules/medicines/overview';
import { useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { MedicineCard } from './MedicineCard';

export function MedicinesTab({ onAdd }: { onAdd(): void }): ReactNode {
  const navigation = useNavigation();
  const records = useAllRecords();
  const today = useToday();
  const [showsStopped, setShowsStopped] = useState(false);
  const { scheduled, asNeeded, stopped } = useMemo(
    () => medicinesByStatus(records, today),
    [records, today],
  );
  if (scheduled.length + asNeeded.length + stopped.length === 0) {
    return (
      <EmptyState
        icon={Pill}
        title="No medicines yet"
        text="Get an alert for each dose, and a word before the pack runs out."
        action={{ label: 'Add a medicine', onPress: onAdd }}
      />
    );
  }
  const card = (medicine: Medicine): ReactElement => (
    <MedicineCard
      key={medicine.id}
      medicine={medicine}
      onPress={() => navigation.navigate('ReminderHistory', { id: medicine.id })}
    />
  );
  const rows = scheduled.map(card);
  if (asNeeded.length > 0)
    rows.push(<SectionTitle key="asNeeded" title="As needed" />, ...asNeeded.map(card));
  if (stopped.length > 0)
    rows.push(
      <Fold
        key="stopped"
        title="No longer taken"
        count={stopped.length}
        open={showsStopped}
        onChange={setShowsStopped}
      />,
    );
  return (
    <OrderedList
      header={<PermissionBanner always={scheduled.length > 0} />}
      firstRows={5}
      rows={showsStopped ? rows.concat(stopped.map(card)) : rows}
      scrollTo={showsStopped ? 'stopped' : undefined}
    />
  );
}
