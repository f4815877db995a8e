import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { ChevronRight, FlaskConical, PaperclipGlyph } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { Fold } from '@/components/ui/Fold';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { needsSearch, SearchBox } from '@/components/ui/SearchBox';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import { documentsOf } from '@/rules/attachments/links';
import { labsNewestFirst } from '@/rules/health/readings';
import { type DatedResult, latestResults } from '@/rules/health/results';
import type { LabSummary } from '@/rules/health/schema';
import { formatResult, labText } from '@/rules/health/wording';
import { filterByQuery } from '@/rules/search/filter';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { useAttachmentCount } from '@/stores/attachments';
import { useRecords } from '@/stores/records';

/** More than a row can show, even on a tablet. */
const EXCERPT_LENGTH = 280;

function textOf(lab: LabSummary): string {
  return `${lab.title} ${labText(lab)} ${formatDay(lab.date, 'long')}`;
}

function nameOf({ name }: DatedResult): string {
  return name;
}

function LatestResults({ results }: { results: readonly DatedResult[] }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const [open, setOpen] = useState(true);
  if (results.length === 0) return null;
  return (
    <View style={styles.results}>
      <Fold title="Latest results" count={results.length} open={open} onChange={setOpen} />
      {open &&
        results.map((result) => (
          <Row
            key={result.name}
            title={result.name}
            detail={format.nearDay(result.lab.date, 'short')}
            figure={formatResult(result, format.decimalMark)}
            endIcon={<Icon glyph={ChevronRight} size={18} tone="muted" />}
            onPress={() => navigation.navigate('LabResult', { name: result.name })}
          />
        ))}
      <SectionTitle title="Summaries" />
    </View>
  );
}

function LabRow({ lab }: { lab: LabSummary }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const owner = { kind: 'labSummaries', id: lab.id } as const;
  const count = useAttachmentCount(owner);
  const attached = useRecords((records) => count === 1 && documentsOf(records, owner)[0]);
  const excerpt = labText(lab, format.decimalMark)
    .slice(0, EXCERPT_LENGTH)
    .split(/\s*\n\s*/);
  return (
    <Row
      title={lab.title}
      detail={joinDetails(format.nearDay(lab.date, 'short'), ...excerpt)}
      attached={attached ? 0 : count}
      onPress={() => navigation.navigate('LabForm', { id: lab.id })}
      endIcon={!attached && <Icon glyph={ChevronRight} size={18} tone="muted" />}
      actions={
        attached && (
          <Button
            label={`Open ${attached.name}`}
            icon={PaperclipGlyph}
            iconOnly
            small
            onPress={() => navigation.navigate('DocumentView', { id: attached.id })}
          />
        )
      }
    />
  );
}

export function LabsTab({ onAdd }: { onAdd(): void }): ReactNode {
  const table = useRecords(({ labSummaries }) => labSummaries);
  const labs = labsNewestFirst(table);
  const [query, setQuery] = useState('');
  if (labs.length === 0) {
    return (
      <EmptyState
        icon={FlaskConical}
        title="No lab summaries yet"
        text="Note what a test showed, and attach the report to keep them together."
        action={{ label: 'Add a lab summary', onPress: onAdd }}
      />
    );
  }
  const found = filterByQuery(labs, query, textOf);
  return (
    <>
      {needsSearch(labs.length, query) && (
        <View style={styles.filter}>
          <SearchBox label="Search lab summaries" value={query} onChange={setQuery} />
        </View>
      )}
      {found.length > 0 ? (
        <List
          data={found}
          subject={query}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LabRow lab={item} />}
          ListHeaderComponent={
            <LatestResults results={filterByQuery(latestResults(table), query, nameOf)} />
          }
        />
      ) : (
        <NoMatches query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACE.tight, paddingBottom: SPACE.tight },
  filter: { flexDirection: 'row', paddingBottom: SPACE.tight },
});
