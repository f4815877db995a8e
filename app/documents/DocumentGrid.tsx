import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/components/common/theme';
import { useSize } from '@/components/common/useSize';
import { List } from '@/components/ui/lists/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACE } from '@/constants/sizes';
import type { StoredDocument } from '@/rules/documents/schema';
import { DocumentTile } from './DocumentTile';

const MIN_TILE_WIDTH = 150;
const RECEIPTS = 'Receipts';

interface DocumentGridProps {
  documents: readonly StoredDocument[];
  /** These follow the others, under a title. */
  receipts: readonly StoredDocument[];
  query: string;
}

export function DocumentGrid({ documents, receipts, query }: DocumentGridProps): ReactNode {
  const { textScale } = useTheme();
  const [{ width }, onLayout] = useSize();
  const columns = Math.max(1, Math.floor(width / (MIN_TILE_WIDTH * textScale)));
  const cells = useMemo(
    (): readonly (StoredDocument | typeof RECEIPTS)[] =>
      receipts.length > 0 ? [...documents, RECEIPTS, ...receipts] : documents,
    [documents, receipts],
  );
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {width > 0 && (
        <List
          firstRows={0}
          key={columns}
          data={cells}
          subject={query}
          numColumns={columns}
          ItemSeparatorComponent={null}
          keyExtractor={(cell) => (cell === RECEIPTS ? cell : cell.id)}
          getItemType={(cell) => typeof cell}
          overrideItemLayout={(layout, cell) => {
            layout.span = cell === RECEIPTS ? columns : 1;
          }}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              {item === RECEIPTS ? (
                <SectionTitle title={item} note={`${receipts.length}`} />
              ) : (
                <DocumentTile stored={item} />
              )}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginRight: -SPACE.tight },
  cell: { flexGrow: 1, paddingRight: SPACE.tight, paddingBottom: SPACE.tight },
});
