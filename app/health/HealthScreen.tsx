import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { AddButton, BackButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { lastUnit } from '@/rules/health/readings';
import { VITAL_NAMES } from '@/rules/health/units';
import { settleView } from '@/rules/health/view';
import { unitName } from '@/rules/health/wording';
import { countOf, joinDetails } from '@/rules/words';
import { useToday } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { showVitals, useChosenVitals } from '@/stores/viewState/health';
import { Disclaimer } from './Disclaimer';
import { LabsTab } from './LabsTab';
import { VitalsTab } from './VitalsTab';

export function HealthScreen({ navigation }: RouteProps<'Health'>): ReactNode {
  const { largeText } = useTheme();
  const records = useAllRecords();
  const today = useToday();
  const chosen = useChosenVitals();
  const view = useMemo(() => settleView(records, chosen, today), [records, chosen, today]);
  const [showsLabs, setShowsLabs] = useState(false);
  const { type } = view;
  const labCount = records.labSummaries.size;
  const aboutLabs =
    labCount > 0 ? countOf(labCount, 'lab summary', 'lab summaries') : 'Lab summaries';
  const unit = unitName(lastUnit(records, type));
  const aboutVitals = largeText ? `In ${unit}` : joinDetails(VITAL_NAMES[type], unit);

  // The next visit opens on the present again.
  useEffect(() => () => showVitals({ back: 0 }), []);

  function add(): void {
    if (showsLabs) navigation.navigate('LabForm');
    else navigation.navigate('VitalForm', { prefill: { type } });
  }

  return (
    <Screen
      eyebrow={showsLabs ? aboutLabs : aboutVitals}
      title="Health"
      aside={
        <Button
          label="Report"
          icon={Share}
          iconOnly={largeText}
          small
          onPress={() => navigation.navigate('HealthReport')}
        />
      }
      footer={<Disclaimer />}
      dock={
        <>
          <BackButton />
          <Segmented
            label="Health notes"
            options={[
              { value: false, label: 'Vitals' },
              { value: true, label: largeText ? 'Labs' : 'Lab Summaries' },
            ]}
            value={showsLabs}
            onChange={setShowsLabs}
            grow
          />
          <AddButton label={showsLabs ? 'New lab summary' : 'New reading'} onPress={add} />
        </>
      }
    >
      {showsLabs ? <LabsTab onAdd={add} /> : <VitalsTab view={view} onAdd={add} />}
    </Screen>
  );
}
