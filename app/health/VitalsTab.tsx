import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/sizes';
import type { Vital } from '@/rules/health/schema';
import { VITAL_NAMES } from '@/rules/health/units';
import { viewedTrend, type VitalsView } from '@/rules/health/view';
import { formatReading } from '@/rules/health/wording';
import { joinDetails } from '@/rules/words';
import { useCalendarDay } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { showVitals } from '@/stores/viewState/health';
import { describePulse } from './describeTrend';
import { SpreadTable } from './SpreadTable';
import { TrendChart } from './TrendChart';
import { VitalPicker } from './VitalPicker';

const ICONS = { bp: HeartPulse, sugar: Droplet, weight: Weight, sleep: Moon };

const SPAN_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: '3 months' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

function ReadingRow({ vital }: { vital: Vital }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Row
      title={formatReading(vital, format.decimalMark)}
      detail={joinDetails(format.time(vital.at), describePulse(vital), vital.context)}
      endIcon={<Icon glyph={ChevronRight} size={18} tone="muted" />}
      onPress={() => navigation.navigate('VitalForm', { id: vital.id })}
    />
  );
}

export function VitalsTab({ view, onAdd }: { view: VitalsView; onAdd(): void }): ReactNode {
  const records = useAllRecords();
  const today = useCalendarDay();
  const { largeText } = useTheme();
  const trend = useMemo(() => viewedTrend(records, view, today), [records, view, today]);
  const newestFirst = useMemo(() => [...(trend?.readings ?? [])].reverse(), [trend]);
  const picker = <VitalPicker value={view.type} onChange={(type) => showVitals({ type })} />;
  // With large text there is no room to keep the picker in place above the list.
  const pickerScrolls = largeText && trend !== undefined;

  return (
    <>
      {!pickerScrolls && <View style={styles.stack}>{picker}</View>}
      {trend ? (
        <List
          key={view.type}
          data={newestFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ReadingRow vital={item} />}
          ListHeaderComponent={
            <View style={styles.stack}>
              {pickerScrolls && picker}
              <TrendChart trend={trend} view={view} />
              <Segmented
                label="Period"
                options={SPAN_OPTIONS}
                value={view.span}
                onChange={(span) => showVitals({ span, back: 0 })}
              />
              {newestFirst.length > 0 && (
                <>
                  <SpreadTable trend={trend} />
                  <SectionTitle title="Readings" note={`${newestFirst.length}`} />
                </>
              )}
            </View>
          }
        />
      ) : (
        <EmptyState
          icon={ICONS[view.type]}
          title="No readings yet"
          text={`Record your ${VITAL_NAMES[view.type].toLowerCase()} to see it on a chart.`}
          action={{ label: 'Add a reading', onPress: onAdd }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.small, paddingBottom: SPACE.small } });
