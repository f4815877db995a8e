import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/ui/Hint';
import { needsSearch, SearchBox } from '@/components/ui/SearchBox';
import { filterByQuery } from '@/rules/search/filter';

const MOST_ROWS = 20;

interface ShortlistProps<Item> {
  searchLabel: string;
  items: readonly Item[];
  textOf(item: Item): string;
  /** Gives an element with a key. */
  renderItem(item: Item): ReactNode;
}

/** Choices in a sheet, which draws all its rows: it shows the first few, and a search finds the rest. */
export function Shortlist<Item extends object>({
  searchLabel,
  items,
  textOf,
  renderItem,
}: ShortlistProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const found = filterByQuery(items, query, textOf);
  return (
    <>
      {needsSearch(items.length, query) && (
        <View style={styles.search}>
          <SearchBox label={searchLabel} value={query} onChange={setQuery} />
        </View>
      )}
      {found.slice(0, MOST_ROWS).map(renderItem)}
      {found.length > MOST_ROWS && (
        <Hint>Search to find the other {found.length - MOST_ROWS}.</Hint>
      )}
      {found.length === 0 && <Hint>Nothing matches. Try fewer or other words.</Hint>}
    </>
  );
}

const styles = StyleSheet.create({ search: { flexDirection: 'row' } });
