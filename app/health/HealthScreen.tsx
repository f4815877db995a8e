import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MedicinesTab } from '@/app/medicines/MedicinesTab';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Share } from '@/components/icons/glyphs';
import { AddButton, BackButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { VITAL_NAMES } from '@/rules/health/units';
import { settleView } from '@/rules/health/view';
import { currentMedicines } from '@/rules/medicines/overview';
import { countOf, joinDetails } from '@/rules/words';
import { useCalendarDay, useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { showVitals, useChosenVitals } from '@/stores/viewState/health';
import { describeLatest } from './describeTrend';
import { Disclaimer } from './Disclaimer';
import { LabsTab } from './LabsTab';
import { VitalsTab } from './VitalsTab';

/** At the usual text size. Any narrower, and the dock would take two rows. */
const WIDTH_FOR_FULL_NAMES = 340;

export function HealthScreen({ navigation }: RouteProps<'Health'>): ReactNode {
  const { largeText, textScale } = useTheme();
  const isCramped = useWindowDimensions().width < WIDTH_FOR_FULL_NAMES * textScale || largeText;
  const format = useFormat();
  const records = useAllRecords();
  const today = useCalendarDay();
  const chosen = useChosenVitals();
  const view = useMemo(() => settleView(records, chosen, today), [records, chosen, today]);
  const medicineCount = currentMedicines(records, useToday()).length;
  const [shown, setShown] = useState<'vitals' | 'labs' | 'medicines'>(
    medicineCount > 0 && records.vitals.size === 0 ? 'medicines' : 'vitals',
  );
  const { type } = view;
  const labCount = records.labSummaries.size;
  const canReport = records.vitals.size + labCount + records.reminders.size > 0;
  const aboutLabs =
    labCount > 0 ? countOf(labCount, 'lab summary', 'lab summaries') : 'Lab summaries';
  const latest = describeLatest(records, type, format);
  // With large text, the picker just below names the vital.
  const aboutVitals = joinDetails(!(largeText && latest) && VITAL_NAMES[type], latest?.detail);

  // The next visit opens on the present again.
  useEffect(() => () => showVitals({ back: 0 }), []);

  const tab = {
    vitals: {
      about: aboutVitals,
      addLabel: 'New reading',
      add: () => navigation.navigate('VitalForm', { prefill: { type } }),
    },
    labs: {
      about: aboutLabs,
      addLabel: 'New lab summary',
      add: () => navigation.navigate('LabForm'),
    },
    medicines: {
      about: medicineCount > 0 ? countOf(medicineCount, 'medicine') : 'Medicines',
      addLabel: 'New medicine',
      add: () => navigation.navigate('ReminderEditor', { medicine: true }),
    },
  }[shown];

  return (
    <Screen
      eyebrow={tab.about}
      title={(shown === 'vitals' && latest?.headline) || 'Health'}
      aside={
        canReport && (
          <Button
            label="Report"
            icon={Share}
            iconOnly={largeText}
            small
            onPress={() => navigation.navigate('HealthReport')}
          />
        )
      }
      footer={<Disclaimer />}
      dock={
        <>
          <BackButton />
          <Segmented<typeof shown>
            label="Health notes"
            options={[
              { value: 'vitals', label: 'Vitals' },
              { value: 'labs', label: isCramped ? 'Labs' : 'Lab\nSummaries' },
              { value: 'medicines', label: 'Medicines' },
            ]}
            value={shown}
            onChange={setShown}
            grow
          />
          <AddButton label={tab.addLabel} onPress={tab.add} />
        </>
      }
    >
      {shown === 'vitals' && <VitalsTab view={view} onAdd={tab.add} />}
      {shown === 'labs' && <LabsTab onAdd={tab.add} />}
      {shown === 'medicines' && <MedicinesTab onAdd={tab.add} />}
    </Screen>
  );
}
