import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { ChevronRight, Droplet, HeartPulse, Moon, Weight } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { SPACE } from '@/constants/sizes';
import { averagesOf } from '@/rules/health/averages';
import type { Vital } from '@/rules/health/schema';
import type { Trend } from '@/rules/health/trend';
import { VITAL_NAMES } from '@/rules/health/units';
import { viewedTrend, type VitalsView } from '@/rules/health/view';
import { describeGrain, formatReading } from '@/rules/health/wording';
import { joinDetails } from '@/rules/words';
import { useCalendarDay } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { showVitals } from '@/stores/viewState/health';
import { describePulse } from './describeTrend';
import { TrendChart } from './TrendChart';
import { VitalPicker } from './VitalPicker';

const ICONS = { bp: HeartPulse, sugar: Droplet, weight: Weight, sleep: Moon };

function Averages({ trend }: { trend: Trend }): ReactNode {
  const { decimalMark } = useFormat();
  const averages = useMemo(() => averagesOf(trend), [trend]);
  const overall = trend.type === 'sleep' ? 'Average a day' : 'Average';
  // Without an overall average to lead, each tile has to say what it is.
  const suffix = averages[0]?.of ? ', average' : '';
  const note = describeGrain(trend);
  return (
    <>
      <StatTiles>
        {averages.map(({ of = overall, average }, i) => (
          <StatTile key={i} label={of + suffix} value={formatReading(average, decimalMark)} />
        ))}
      </StatTiles>
      {note !== undefined && <Hint>{note}</Hint>}
    </>
  );
}

export const ReadingRow = memo(function ReadingRow({ vital }: { vital: Vital }): ReactNode {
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
});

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
          firstRows={4}
          key={view.type}
          data={newestFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ReadingRow vital={item} />}
          ListHeaderComponent={
            <View style={styles.stack}>
              {pickerScrolls && picker}
              <TrendChart trend={trend} view={view} />
              {newestFirst.length > 0 && (
                <>
                  <Averages trend={trend} />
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
