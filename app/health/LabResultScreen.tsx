import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteProps } from '@/app/navigation/routes';
import { LineChart } from '@/components/charts/LineChart';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { ChevronRight, FlaskConical } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import {
  chartsOfResults,
  type ResultChart,
  resultKey,
  resultsByName,
} from '@/rules/health/results';
import { formatResult } from '@/rules/health/wording';
import { formatDay } from '@/rules/time/wording';
import { countOf, joinDetails } from '@/rules/words';
import { useRecords } from '@/stores/records';
import { ChartCaption } from './ChartCaption';
import { Disclaimer } from './Disclaimer';

function Chart({ name, unit, period, results, line }: ResultChart): ReactNode {
  const format = useFormat();
  const [touched, setTouched] = useState<number>();
  const picked = results[line.points.findIndex(({ x }) => x === touched)];
  const [inUnit, count] = [unit ? `In ${unit}` : 'No unit', countOf(results.length, 'result')];
  const caption = picked
    ? { headline: formatResult(picked, format.decimalMark), detail: format.day(picked.lab.date) }
    : { headline: inUnit, detail: count };
  return (
    <View>
      <ChartCaption captions={[caption]} />
      <LineChart
        label={`${name} chart. ${inUnit}, ${count}. Its figures follow.`}
        lines={[line]}
        axisLabels={[period.from, period.to].map((day) => formatDay(day, 'short'))}
        touched={picked && touched}
        onTouch={setTouched}
      />
    </View>
  );
}

/** Every result of one name. */
export function LabResultScreen({ route, navigation }: RouteProps<'LabResult'>): ReactNode {
  const { name } = route.params;
  const format = useFormat();
  const labs = useRecords(({ labSummaries }) => labSummaries);
  const results = resultsByName(labs).get(resultKey(name)) ?? [];
  const [latest] = results;
  const charts = chartsOfResults(results);
  return (
    <Screen
      eyebrow={latest ? joinDetails(name, format.day(latest.lab.date, 'short')) : 'Lab result'}
      title={latest ? formatResult(latest, format.decimalMark) : name}
      footer={<Disclaimer />}
      dock={
        <>
          <BackButton />
          <Button label="New lab summary" grow onPress={() => navigation.navigate('LabForm')} />
        </>
      }
    >
      {latest ? (
        <List
          data={results}
          keyExtractor={(result) => `${result.lab.id} ${results.indexOf(result)}`}
          renderItem={({ item }) => (
            <Row
              title={formatResult(item, format.decimalMark)}
              detail={joinDetails(format.nearDay(item.lab.date, 'short'), item.lab.title)}
              endIcon={<Icon glyph={ChevronRight} size={18} tone="muted" />}
              onPress={() => navigation.navigate('LabForm', { id: item.lab.id })}
            />
          )}
          ListHeaderComponent={
            <View style={styles.charts}>
              {charts.map((chart) => (
                <Chart key={chart.unit} {...chart} />
              ))}
              {charts.length === 0 && (
                <Hint>A chart needs numbers from two days, in the same unit.</Hint>
              )}
              <SectionTitle title="Results" note={`${results.length}`} />
            </View>
          }
        />
      ) : (
        <EmptyState
          icon={FlaskConical}
          title="No results"
          text="No lab summary holds this name any more."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ charts: { gap: SPACE.medium, paddingBottom: SPACE.small } });
