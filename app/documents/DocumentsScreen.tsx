import Files from 'lucide-react-native/icons/files';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchAndAdd } from '@/components/ui/SearchBox';
import { SPACE } from '@/constants/sizes';
import { describeDocuments, newestDocuments } from '@/rules/documents/overview';
import type { StoredDocument } from '@/rules/documents/schema';
import { filterByQuery } from '@/rules/search/filter';
import { addDocument } from '@/stores/documents';
import { notify } from '@/stores/notices';
import { useRecords } from '@/stores/records';
import { DocumentTile } from './DocumentTile';

const MIN_TILE_WIDTH = 150;

function textOf({ name }: StoredDocument): string {
  return name;
}

function DocumentGrid({ documents }: { documents: readonly StoredDocument[] }): ReactNode {
  const { textScale } = useTheme();
  const [{ width }, onLayout] = useSize();
  const columns = Math.max(1, Math.floor(width / (MIN_TILE_WIDTH * textScale)));
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {width > 0 && (
        <List
          key={columns}
          data={documents}
          numColumns={columns}
          ItemSeparatorComponent={null}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <DocumentTile stored={item} />
            </View>
          )}
        />
      )}
    </View>
  );
}

export function DocumentsScreen(): ReactNode {
  const { decimalMark } = useFormat();
  const documents = useRecords((records) => records.documents);
  const [query, setQuery] = useState('');
  const [lastAdded, setLastAdded] = useState<string>();
  const found = useMemo(
    () => filterByQuery(newestDocuments(documents), query, textOf),
    [documents, query],
  );

  async function add(): Promise<void> {
    const added = await addDocument();
    if (!added) return;
    // The grid starts afresh, with the new document in sight at its top.
    setQuery('');
    setLastAdded(added.id);
    notify({ text: 'Document added', tone: 'good' });
  }

  return (
    <Screen
      eyebrow={
        documents.size > 0 ? describeDocuments(documents, decimalMark) : 'Kept only on this phone'
      }
      title="Documents"
      dock={
        <>
          <BackButton />
          <SearchAndAdd
            label="Search files"
            value={query}
            onChange={setQuery}
            count={documents.size}
            add={{ label: 'Add document', onPress: add }}
          />
        </>
      }
    >
      {documents.size === 0 ? (
        <EmptyState
          icon={Files}
          title="No documents yet"
          text="Keep a copy of a prescription, a ticket or any other file."
          action={{ label: 'Add a document', onPress: add }}
        />
      ) : found.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <DocumentGrid key={lastAdded} documents={found} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginRight: -SPACE.tight },
  cell: { flexGrow: 1, paddingRight: SPACE.tight, paddingBottom: SPACE.tight },
});
