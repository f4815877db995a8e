import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CopyingBanner } from '@/app/attachments/sources';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { Camera, Files, ListFilter } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchAndAdd } from '@/components/ui/SearchBox';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { SPACE } from '@/constants/sizes';
import { type DocumentGroup, groupDocuments, isOnlyReceipt } from '@/rules/documents/groups';
import { describeDocuments, newestDocuments } from '@/rules/documents/overview';
import type { StoredDocument } from '@/rules/documents/schema';
import { groupBy } from '@/rules/groupBy';
import { filterByQuery } from '@/rules/search/filter';
import { countOf } from '@/rules/words';
import { useAllRecords } from '@/stores/records';
import { DocumentGrid } from './DocumentGrid';
import { useAddDocument } from './useAddDocument';

type Filter = DocumentGroup | 'all';

const FILTER_NAMES: Record<Filter, string> = {
  all: 'Everything',
  unattached: 'Not attached',
  receipts: 'Receipts',
  planner: 'Planner',
  bills: 'Bills',
  health: 'Health',
};

function textOf({ name }: StoredDocument): string {
  return name;
}

export function DocumentsScreen(): ReactNode {
  const { decimalMark } = useFormat();
  const { largeText } = useTheme();
  const records = useAllRecords();
  const { documents } = records;
  const { copying, addFile, addPhoto } = useAddDocument();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Filter>('all');
  const groups = useMemo(
    () => ({ all: newestDocuments(records.documents), ...groupDocuments(records) }),
    [records],
  );
  const filters = (Object.keys(groups) as Filter[]).filter((name) => groups[name].length > 0);
  const filter = filters.includes(chosen) ? chosen : 'all';
  const found = useMemo(
    () =>
      groupBy(filterByQuery(groups[filter], query, textOf), (stored) =>
        filter === 'all' && isOnlyReceipt(records, stored) ? 'receipts' : 'others',
      ),
    [records, groups, filter, query],
  );

  // After an addition the grid starts afresh, with the new document in sight at its top.
  const newest = groups.unattached[0]?.addedAt ?? '';
  const [lastAdded, setLastAdded] = useState(newest);
  if (newest > lastAdded) {
    setLastAdded(newest);
    setQuery('');
    setChosen('all');
  }

  async function chooseFilter(): Promise<void> {
    const options = filters.map((value) => ({
      value,
      label: FILTER_NAMES[value],
      detail: countOf(groups[value].length, 'file'),
    }));
    setChosen((await chooseOption('Show', options, filter)) ?? filter);
  }

  const canFilter = filter !== 'all' || groups.unattached.length < documents.size;
  return (
    <Screen
      eyebrow={
        documents.size > 0 ? describeDocuments(documents, decimalMark) : 'Kept only on this phone'
      }
      title="Documents"
      footer={
        copying ? (
          <CopyingBanner />
        ) : (
          <View style={styles.buttons}>
            {canFilter && (
              <Button
                label={FILTER_NAMES[filter]}
                spokenLabel={`Show: ${FILTER_NAMES[filter]}`}
                icon={ListFilter}
                small
                grow
                onPress={chooseFilter}
              />
            )}
            <Button
              label="Add a photo"
              icon={Camera}
              iconOnly={largeText && canFilter}
              small
              grow
              onPress={addPhoto}
            />
          </View>
        )
      }
      dock={
        <>
          <BackButton />
          <SearchAndAdd
            label="Search files"
            value={query}
            onChange={setQuery}
            count={documents.size}
            add={{ label: 'Add document', onPress: addFile }}
          />
        </>
      }
    >
      {documents.size === 0 ? (
        <EmptyState
          icon={Files}
          title="No documents yet"
          text="Keep a copy of a passport, a prescription or any other file. What you attach to other records is here too."
        />
      ) : found.size === 0 ? (
        <NoMatches query={query} />
      ) : (
        <DocumentGrid
          key={filter + lastAdded}
          query={query}
          documents={found.get('others') ?? []}
          receipts={found.get('receipts') ?? []}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.small, paddingVertical: SPACE.tight },
});
